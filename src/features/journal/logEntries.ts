import type { Flare, Meal, StressEntry } from '@/api';
import { type RecordStore, useLocalQuery } from '@/sync';
import type { LocalDate } from '@/time/localDate';

export type LogEntry = { timestamp: string } & (
  | { collection: 'meals'; record: Meal }
  | { collection: 'flares'; record: Flare }
  | { collection: 'stress-entries'; record: StressEntry }
);

export type LogCollection = LogEntry['collection'];

export const LOG_COLLECTIONS = ['meals', 'flares', 'stress-entries'] as const;

export const LOG_KINDS: Record<LogCollection, { label: string; artwork: string }> = {
  meals: { label: 'Meal', artwork: 'fork-and-knife-with-plate' },
  flares: { label: 'Flare', artwork: 'fire' },
  'stress-entries': { label: 'Stress', artwork: 'cyclone' },
};

/** Reads the meals, flares and stress entries between two local dates, oldest first. */
export async function readLogEntries(
  records: RecordStore,
  range: { fromDate?: LocalDate; toDate?: LocalDate },
): Promise<LogEntry[]> {
  const entries: LogEntry[] = [];
  for (const record of await records.listRecords('meals', range)) {
    entries.push({ collection: 'meals', record, timestamp: record.eatenAt });
  }
  for (const record of await records.listRecords('flares', range)) {
    entries.push({ collection: 'flares', record, timestamp: record.startedAt });
  }
  for (const record of await records.listRecords('stress-entries', range)) {
    entries.push({ collection: 'stress-entries', record, timestamp: record.at });
  }
  return entries.sort((left, right) => Date.parse(left.timestamp) - Date.parse(right.timestamp));
}

/** Reads the first `limit` distinct dates that have a log, oldest first. */
export async function readLogDates(records: RecordStore, limit: number): Promise<LocalDate[]> {
  const dates = await Promise.all(LOG_COLLECTIONS.map((name) => records.listDates(name, limit)));
  return [...new Set(dates.flat())].sort().slice(0, limit);
}

export function useLogEntries(fromDate: LocalDate, toDate: LocalDate): LogEntry[] | undefined {
  return useLocalQuery({
    key: ['log-entries', fromDate, toDate],
    collections: LOG_COLLECTIONS,
    read: (records) => readLogEntries(records, { fromDate, toDate }),
  }).data;
}
