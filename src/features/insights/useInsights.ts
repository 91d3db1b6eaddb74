import { type RecordStore, useLocalQuery } from '@/sync';
import type { LocalDate } from '@/time/localDate';

import type { Period } from './period';
import { type PeriodSummary, readPeriodSummary } from './statistics';

const LOG_COLLECTIONS = ['meals', 'flares', 'stress-entries'] as const;

export interface Insights {
  summary: PeriodSummary;
  previousSummary: PeriodSummary;
  /** Null if the journal is empty. */
  firstLogDate: LocalDate | null;
}

async function readFirstLogDate(records: RecordStore): Promise<LocalDate | null> {
  const dates = await Promise.all(LOG_COLLECTIONS.map((name) => records.listDates(name, 1)));
  return dates.flat().sort()[0] ?? null;
}

/** Returns undefined during the first read, and the last result while another period loads. */
export function useInsights(period: Period, previousPeriod: Period): Insights | undefined {
  return useLocalQuery({
    key: ['insights', period, previousPeriod],
    collections: LOG_COLLECTIONS,
    shouldKeepPrevious: true,
    read: async (records) => ({
      summary: await readPeriodSummary(records, period),
      previousSummary: await readPeriodSummary(records, previousPeriod),
      firstLogDate: await readFirstLogDate(records),
    }),
  }).data;
}
