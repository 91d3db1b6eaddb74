import type { Flare, Meal, StressEntry } from '@/api';
import { type RecordStore, useLocalQuery } from '@/sync';
import type { LocalDate } from '@/time/localDate';

export type LogEntry = { timestamp: string } & (
  | { collection: 'meals'; record: Meal }
  | { collection: 'flares'; record: Flare }
  | { collection: 'stress-entries'; record: StressEntry }
);

export type LogCollection = LogEntry['collection'];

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

export function useLogEntries(fromDate: LocalDate, toDate: LocalDate): LogEntry[] | undefined {
  return useLocalQuery({
    key: ['log-entries', fromDate, toDate],
    collections: ['meals', 'flares', 'stress-entries'],
    read: (records) => readLogEntries(records, { fromDate, toDate }),
  }).data;
}
