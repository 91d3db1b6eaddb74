import { createStore } from 'zustand/vanilla';

import { uploadAttachment } from './attachments';
import type { CollectionName } from './collections';
import { drainQueue } from './drainQueue';
import { pullChanges } from './pull';
import { pushRecord } from './push';
import {
  dequeueMutation,
  findNextItem,
  listQueueItems,
  type QueueItem,
  setFailure,
} from './queueTable';
import { writeVersions } from './recordTable';
import { RetryingTask } from './RetryingTask';
import { readPullState, type SyncContext } from './syncContext';

export interface SyncState {
  /** Everything that the server has not acknowledged, oldest first. */
  queueItems: QueueItem[];
  /** Null until this phone has pulled all of the user's records once. */
  lastSyncedAt: string | null;
  cursor: number;
  /** Whether the last attempt to push and pull ended with an error. */
  hasError: boolean;
}

/** Decides when to push, pull and upload, and publishes the queue's state. */
export class SyncEngine {
  readonly state = createStore<SyncState>(() => ({
    queueItems: [],
    lastSyncedAt: null,
    cursor: 0,
    hasError: false,
  }));

  // Two tasks, so that a slow or failing upload never delays a record.
  private readonly recordTask = new RetryingTask(() => this.syncRecords());
  private readonly uploadTask = new RetryingTask(() => this.uploadAttachments());

  constructor(private readonly context: SyncContext) {}

  /** Pushes the queue and then pulls. Await it before and after an /analysis call. */
  syncNow(): Promise<void> {
    return this.recordTask.run();
  }

  requestSync(): void {
    this.recordTask.requestRun();
  }

  async retryItem(item: QueueItem): Promise<void> {
    await setFailure(this.context.database, item, null);
    await this.refreshState();
    this.requestSync();
  }

  /** Drops an unsent change, which returns its record to the server's version. */
  async discardItem(item: QueueItem): Promise<void> {
    await this.context.database.runTransaction(async (sql) => {
      const serverVersion = (await dequeueMutation(sql, item))?.serverVersion;
      if (serverVersion) await writeVersions(sql, [serverVersion]);
    });
    this.context.onRecordsChange([item.collection]);
    await this.refreshState();
    this.requestSync();
  }

  async refreshState(): Promise<void> {
    const queueItems = await listQueueItems(this.context.database);
    const { completedAt, cursor } = await readPullState(this.context.database);
    this.state.setState({ queueItems, cursor, lastSyncedAt: completedAt });
  }

  stop(): void {
    this.recordTask.stop();
    this.uploadTask.stop();
  }

  private async pushRecords(): Promise<void> {
    const collections = new Set<CollectionName>();
    try {
      await drainQueue(this.context.database, 'record', async (item) => {
        await pushRecord(this.context, item);
        collections.add(item.collection);
      });
    } finally {
      this.context.onRecordsChange([...collections]);
    }
  }

  private async syncRecords(): Promise<void> {
    try {
      do {
        await this.pushRecords();
        await pullChanges(this.context);
      } while (await findNextItem(this.context.database, 'record'));
      this.state.setState({ hasError: false });
    } catch (error) {
      this.state.setState({ hasError: true });
      throw error;
    } finally {
      await this.refreshState();
    }
    this.uploadTask.requestRun();
  }

  private async uploadAttachments(): Promise<void> {
    await drainQueue(this.context.database, 'upload', async (item) => {
      await uploadAttachment(this.context, item);
      this.requestSync();
    });
    await this.refreshState();
  }
}
