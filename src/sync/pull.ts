import { type Change, type ChangePage, getChanges } from '@/api';

import { COLLECTIONS, type Version } from './collections';
import { clearConflicts, listQueueItems, setServerVersion } from './queueTable';
import { writeVersions } from './recordTable';
import { readPullState, type SyncContext, writePullState } from './syncContext';

interface FetchedPage extends ChangePage {
  clockOffsetMs: number;
}

function parseChange({ collection, id, updatedAt, record }: Change): Version {
  const { schema } = COLLECTIONS[collection];
  return { collection, id, updatedAt, record: record && schema.parse(record) };
}

async function fetchPage(context: SyncContext, cursor: number): Promise<FetchedPage> {
  const { data: page } = await getChanges({ client: context.client, query: { cursor } });
  return { ...page, clockOffsetMs: Date.parse(page.serverTime) - context.getTimeMs() };
}

async function storePage(context: SyncContext, page: FetchedPage): Promise<void> {
  const versions = page.changes.map(parseChange);
  const collections = [...new Set(versions.map((version) => version.collection))];

  await context.database.runTransaction(async (sql) => {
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
    const completedAt = page.hasMore ? (await readPullState(sql)).completedAt : page.serverTime;
    await writePullState(sql, {
      cursor: page.cursor,
      clockOffsetMs: page.clockOffsetMs,
      completedAt,
    });
  });
  context.onRecordsChange(collections);
}

/** Stores the server's changes. Each page downloads while the previous one is being written. */
export async function pullChanges(context: SyncContext): Promise<void> {
  const { cursor } = await readPullState(context.database);
  let page = await fetchPage(context, cursor);
  while (page.hasMore) {
    [page] = await Promise.all([fetchPage(context, page.cursor), storePage(context, page)]);
  }
  await storePage(context, page);
}
