import { zTombstone } from '@/api';

import { COLLECTIONS, type Version } from './collections';
import { clearConflicts, dequeueMutation, type QueueItem, setServerVersion } from './queueTable';
import { readVersion, writeVersions } from './recordTable';
import type { SyncContext } from './syncContext';

/** Sends `version`, and returns the version that the server now stores. */
async function sendVersion(
  { client }: SyncContext,
  version: Version,
  mutationId: string,
): Promise<Version> {
  const { collection, id, updatedAt } = version;
  const request = {
    url: `/${collection}/${id}`,
    security: [{ type: 'http', scheme: 'bearer' }],
    headers: { 'Idempotency-Key': mutationId },
  } as const;
  if (!version.record) {
    // If a later edit beats this deletion, the next pull returns that record.
    await client.delete({ ...request, query: { updatedAt } });
    return version;
  }
  const { data } = await client.put({ ...request, body: version.record });
  const stored = zTombstone.required().or(COLLECTIONS[collection].schema).parse(data);
  const record = 'deleted' in stored ? null : stored;
  return { collection, id, updatedAt: stored.updatedAt, record };
}

export async function pushRecord(context: SyncContext, item: QueueItem): Promise<void> {
  const version = await readVersion(context.database, item.collection, item.recordId);
  const serverVersion = await sendVersion(context, version, item.mutationId);
  await context.database.runTransaction(async (sql) => {
    if (await dequeueMutation(sql, item)) {
      await writeVersions(sql, [serverVersion]);
    } else {
      // The record was edited during the request, and that edit is still queued.
      await setServerVersion(sql, serverVersion);
    }
    await clearConflicts(sql, item.collection);
  });
}
