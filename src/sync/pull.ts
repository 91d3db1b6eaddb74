import { type Change, getChanges } from '@/api';

import { COLLECTIONS, type Version } from './collections';
import { clearConflicts, listQueueItems, setServerVersion } from './queueTable';
import { writeVersions } from './recordTable';
import { readPullState, type SyncContext, writePullState } from './syncContext';

function parseChange({ collection, id, updatedAt, record }: Change): Version {
  const { schema } = COLLECTIONS[collection];
  return { collection, id, updatedAt, record: record && schema.parse(record) };
}

/** Stores the next page of the server's changes, and returns whether there are more. */
export async function pullPage(context: SyncContext): Promise<boolean> {
  const { database, client } = context;
  const state = await readPullState(database);
  const { data: page } = await getChanges({ client, query: { cursor: state.cursor } });
  const clockOffsetMs = Date.parse(page.serverTime) - context.getTimeMs();
  const versions = page.changes.map(parseChange);
  const collections = [...new Set(versions.map((version) => version.collection))];

  await database.runTransaction(async (sql) => {
    const queuedKeys = new Set(
      (await listQueueItems(sql))
        .filter((item) => item.kind === 'record')
        .map((item) => `${item.collection}/${item.recordId}`),
    );
    const isQueued = (version: Version) => queuedKeys.has(`${version.collection}/${version.id}`);

    // A record with an unsent edit stays as it is: the server picks the winner when it is pushed.
    for (const version of versions.filter(isQueued)) await setServerVersion(sql, version);
    const unqueuedVersions = versions.filter((version) => !isQueued(version));
    await writeVersions(sql, unqueuedVersions);
    for (const collection of collections) await clearConflicts(sql, collection);
    const completedAt = page.hasMore ? state.completedAt : page.serverTime;
    await writePullState(sql, { cursor: page.cursor, clockOffsetMs, completedAt });
  });
  context.onRecordsChange(collections);
  return page.hasMore;
}
