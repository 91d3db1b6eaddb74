import type { FlareSupportMessage, Trigger } from '@/api';
import {
  EXPERIMENT_COLLECTIONS,
  type ExperimentDetails,
  readExperiments,
} from '@/features/experiments';
import { LOG_COLLECTIONS, type LogEntry, readLogEntries } from '@/features/journal';
import type { RecordStore } from '@/sync';

import type { DateRange } from './dateRange';

export interface ReportRecords {
  range: DateRange;
  /** Oldest first. */
  entries: LogEntry[];
  /** Those that overlap `range`, newest first. */
  experiments: ExperimentDetails[];
  /** Newest first. A food that was tested outside `range` still counts as tested. */
  allExperiments: ExperimentDetails[];
  triggers: Trigger[];
  supportMessages: FlareSupportMessage[];
}

/** The collections that `readReportRecords` reads, for `useLocalQuery`. */
export const REPORT_COLLECTIONS = [
  ...LOG_COLLECTIONS,
  'flare-support-messages',
  ...EXPERIMENT_COLLECTIONS,
] as const;

export async function readReportRecords(
  records: RecordStore,
  range: DateRange,
  now: Date,
): Promise<ReportRecords> {
  const filter = { fromDate: range.from, toDate: range.to };
  const allExperiments = await readExperiments(records, now);
  return {
    range,
    entries: await readLogEntries(records, filter),
    experiments: allExperiments.filter(
      ({ startDate, endDate }) => startDate <= range.to && endDate >= range.from,
    ),
    allExperiments,
    triggers: await records.listRecords('triggers'),
    supportMessages: await records.listRecords('flare-support-messages', filter),
  };
}
