/** SQL for the `sync_queue` table. */

import type { ApiError } from '@/api';
import type { SqlRunner } from '@/database/Database';
import type { SqlValue } from '@/services/sqlite';

import type { CollectionName, Version } from './collections';

export interface QueueItem {
  kind: 'record' | 'upload';
  collection: CollectionName;
  recordId: string;
  mutationId: string;
  /** The HTTP status with which the server refused the item, or null while it is pending. */
  failureStatus: number | null;
  failureMessage: string | null;
}

export type QueueKey = Pick<QueueItem, 'kind' | 'collection' | 'recordId'>;

function selectItems(sql: SqlRunner, clauses: string, params: SqlValue[]): Promise<QueueItem[]> {
  return sql.getAllAsync<QueueItem>(
    `SELECT kind, collection, record_id AS recordId, mutation_id AS mutationId,
       failure_status AS failureStatus, failure_message AS failureMessage
     FROM sync_queue ${clauses}`,
    params,
  );
}

export function listQueueItems(sql: SqlRunner): Promise<QueueItem[]> {
  return selectItems(sql, 'ORDER BY position', []);
}

export async function findQueueItem(sql: SqlRunner, key: QueueKey): Promise<QueueItem | undefined> {
  const clauses = 'WHERE record_id = ? AND kind = ? AND collection = ?';
  return (await selectItems(sql, clauses, [key.recordId, key.kind, key.collection]))[0];
}

/** Returns the oldest pending item of `kind` whose record's parent is not itself queued. */
export async function findNextItem(
  sql: SqlRunner,
  kind: QueueItem['kind'],
): Promise<QueueItem | undefined> {
  const clauses = `
    WHERE kind = ? AND failure_status IS NULL AND NOT EXISTS (
      SELECT 1 FROM records JOIN sync_queue AS parent ON parent.record_id = records.parent_id
      WHERE records.collection = sync_queue.collection AND records.id = sync_queue.record_id
    )
    ORDER BY position LIMIT 1`;
  return (await selectItems(sql, clauses, [kind]))[0];
}

/** An item that is already queued keeps its position and its server version. */
export async function enqueueMutation(
  sql: SqlRunner,
  key: QueueKey,
  mutationId: string,
  serverVersion: Version | null,
): Promise<void> {
  await sql.runAsync(
    `INSERT INTO sync_queue (kind, collection, record_id, mutation_id, server_version)
     VALUES (?, ?, ?, ?, ?)
     ON CONFLICT (record_id, kind, collection) DO UPDATE
     SET mutation_id = excluded.mutation_id, failure_status = NULL, failure_message = NULL`,
    [key.kind, key.collection, key.recordId, mutationId, JSON.stringify(serverVersion)],
  );
}

/** Removes `item`, and returns undefined if it was edited or discarded since it was read. */
export async function dequeueMutation(
  sql: SqlRunner,
  item: QueueItem,
): Promise<{ serverVersion: Version | null } | undefined> {
  const [row] = await sql.getAllAsync<{ server_version: string }>(
    'SELECT server_version FROM sync_queue WHERE mutation_id = ?',
    [item.mutationId],
  );
  await sql.runAsync('DELETE FROM sync_queue WHERE mutation_id = ?', [item.mutationId]);
  return row && { serverVersion: JSON.parse(row.server_version) };
}

export async function setServerVersion(sql: SqlRunner, version: Version): Promise<void> {
  await sql.runAsync(
    `UPDATE sync_queue SET server_version = ?
     WHERE record_id = ? AND kind = 'record' AND collection = ?`,
    [JSON.stringify(version), version.id, version.collection],
  );
}

/** Marks `item` as failed with `error`, or as pending again when `error` is null. */
export async function setFailure(
  sql: SqlRunner,
  item: QueueItem,
  error: ApiError | null,
): Promise<void> {
  await sql.runAsync(
    'UPDATE sync_queue SET failure_status = ?, failure_message = ? WHERE mutation_id = ?',
    [error?.status ?? null, error?.message ?? null, item.mutationId],
  );
}

/** Makes the items refused with 409 pending again: a change to `collection` may have freed them. */
export async function clearConflicts(sql: SqlRunner, collection: CollectionName): Promise<void> {
  await sql.runAsync(
    `UPDATE sync_queue SET failure_status = NULL, failure_message = NULL
     WHERE collection = ? AND failure_status = 409`,
    [collection],
  );
}
