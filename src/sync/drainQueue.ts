import { ApiError } from '@/api';
import type { Database } from '@/database/Database';

import { findNextItem, type QueueItem, setFailure } from './queueTable';

// 401 ends the session and keeps the queue. 408 and 429 are temporary.
const RETRIED_STATUSES = [401, 408, 429];

function isRefusal(error: unknown): error is ApiError {
  return (
    error instanceof ApiError && error.status < 500 && !RETRIED_STATUSES.includes(error.status)
  );
}

/**
 * Sends the pending items of `kind` in order. An item that the server refuses is marked as failed.
 * Any other error leaves the item queued and is thrown, so that the caller retries.
 */
export async function drainQueue(
  database: Database,
  kind: QueueItem['kind'],
  sendItem: (item: QueueItem) => Promise<void>,
): Promise<void> {
  let item = await findNextItem(database, kind);
  while (item) {
    try {
      await sendItem(item);
    } catch (error) {
      if (!isRefusal(error)) throw error;
      await setFailure(database, item, error);
    }
    item = await findNextItem(database, kind);
  }
}
