import type { SqlRunner } from '@/database/Database';

import { type CollectionName, COLLECTIONS, type Records, type Version } from './collections';
import { enqueueMutation } from './queueTable';
import { readVersion, writeVersions } from './recordTable';
import { readPullState, type SyncContext } from './syncContext';

/**
 * Stores and queues a new version of a record, inside the caller's transaction.
 * `fields` is the whole record, or null to delete it.
 */
export async function writeLocalEdit<Name extends CollectionName>(
  context: SyncContext,
  sql: SqlRunner,
  { collection, id, fields }: { collection: Name; id: string; fields: object | null },
): Promise<void> {
  const previous = await readVersion(sql, collection, id);
  const { clockOffsetMs } = await readPullState(sql);
  const updatedAt = new Date(
    Math.max(context.getTimeMs() + clockOffsetMs, Date.parse(previous.updatedAt) + 1),
  ).toISOString();
  const record: Records[Name] | null =
    fields &&
    COLLECTIONS[collection].schema.parse({ ...fields, id, updatedAt, userId: context.userId });
  const version: Version = { collection, id, updatedAt, record };

  await writeVersions(sql, [version]);
  const key = { kind: 'record', collection, recordId: id } as const;
  await enqueueMutation(sql, key, context.createUuid(), previous);
}
