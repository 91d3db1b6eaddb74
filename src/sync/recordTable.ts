/** SQL for the `records` table. */

import type { SqlRunner } from '@/database/Database';
import type { SqlValue } from '@/services/sqlite';
import type { LocalDate } from '@/time/localDate';

import { type CollectionName, COLLECTIONS, type Records, type Version } from './collections';

/** Every bound is inclusive. Results are oldest first unless `isNewestFirst` is set. */
export interface RecordFilter {
  fromDate?: LocalDate;
  toDate?: LocalDate;
  fromTime?: Date;
  toTime?: Date;
  parentId?: string;
  isNewestFirst?: boolean;
  limit?: number;
}

function buildRow<Name extends CollectionName>(version: Version<Name>): SqlValue[] {
  const { collection, id, updatedAt, record } = version;
  if (!record) return [collection, id, updatedAt, null, null, null, null, null];
  const { getTime, getParentId, attachment } = COLLECTIONS[collection];
  const time = getTime?.(record);
  const mediaKey = attachment && record[attachment.keyField];
  return [
    collection,
    id,
    updatedAt,
    JSON.stringify(record),
    getParentId?.(record) ?? null,
    time?.date ?? null,
    time ? Date.parse(time.timestamp) : null,
    typeof mediaKey === 'string' ? mediaKey : null,
  ];
}

/** Writes in one statement. SQLite binds 32,766 values, so `versions` holds at most 4,095. */
export async function writeVersions(sql: SqlRunner, versions: Version[]): Promise<void> {
  if (versions.length === 0) return;
  await sql.runAsync(
    `INSERT OR REPLACE INTO records
       (collection, id, updated_at, document, parent_id, local_date, time_ms, media_key)
     VALUES ${versions.map(() => '(?, ?, ?, ?, ?, ?, ?, ?)').join()}`,
    versions.flatMap(buildRow),
  );
}

export async function readVersion<Name extends CollectionName>(
  sql: SqlRunner,
  collection: Name,
  id: string,
): Promise<Version<Name>> {
  const [row] = await sql.getAllAsync<{ updated_at: string; document: string | null }>(
    'SELECT updated_at, document FROM records WHERE collection = ? AND id = ?',
    [collection, id],
  );
  return {
    collection,
    id,
    // A record that never existed behaves as one that was deleted before any edit.
    updatedAt: row?.updated_at ?? new Date(0).toISOString(),
    record: row?.document ? JSON.parse(row.document) : null,
  };
}

export async function selectRecords<Name extends CollectionName>(
  sql: SqlRunner,
  collection: Name,
  filter: RecordFilter,
): Promise<Records[Name][]> {
  const conditions = Object.entries({
    'collection = ?': collection,
    'local_date >= ?': filter.fromDate,
    'local_date <= ?': filter.toDate,
    'time_ms >= ?': filter.fromTime?.getTime(),
    'time_ms <= ?': filter.toTime?.getTime(),
    'parent_id = ?': filter.parentId,
  }).flatMap(([clause, value]) => (value === undefined ? [] : [{ clause, value }]));
  // The unary plus stops SQLite from walking the whole time index to save sorting a date range.
  const sortKey = filter.fromDate ? '+time_ms' : 'time_ms';
  const rows = await sql.getAllAsync<{ document: string }>(
    `SELECT document FROM records
     WHERE document IS NOT NULL AND ${conditions.map(({ clause }) => clause).join(' AND ')}
     ORDER BY ${sortKey} ${filter.isNewestFirst ? 'DESC' : 'ASC'}, id LIMIT ?`,
    [...conditions.map(({ value }) => value), filter.limit ?? -1],
  );
  return rows.map((row) => JSON.parse(row.document));
}

export async function selectDates(
  sql: SqlRunner,
  collection: CollectionName,
  limit: number,
): Promise<LocalDate[]> {
  const rows = await sql.getAllAsync<{ local_date: string }>(
    `SELECT DISTINCT local_date FROM records
     WHERE collection = ? AND local_date IS NOT NULL ORDER BY local_date LIMIT ?`,
    [collection, limit],
  );
  return rows.map((row) => row.local_date);
}
