import { LOG_COLLECTIONS, readLogDates } from '@/features/journal';
import { useLocalQuery } from '@/sync';
import type { LocalDate } from '@/time/localDate';

import type { Period } from './period';
import { type PeriodSummary, readPeriodSummary } from './statistics';

export interface Insights {
  summary: PeriodSummary;
  previousSummary: PeriodSummary;
  /** Null if the journal is empty. */
  firstLogDate: LocalDate | null;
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
      firstLogDate: (await readLogDates(records, 1))[0] ?? null,
    }),
  }).data;
}
