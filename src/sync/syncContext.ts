import type { Client } from '@/api';
import type { Database, SqlRunner } from '@/database/Database';
import { readValue, writeValue } from '@/database/keyValues';

import type { CollectionName } from './collections';
import type { MediaFiles } from './MediaFiles';

/** What the record store, push, pull and uploads share for one signed-in user. */
export interface SyncContext {
  userId: string;
  database: Database;
  client: Client;
  attachments: MediaFiles;
  createUuid: () => string;
  getTimeMs: () => number;
  /** Called after records in `collections` have changed on this phone. */
  onRecordsChange: (collections: CollectionName[]) => void;
}

export interface PullState {
  cursor: number;
  /** The server's clock minus the phone's. */
  clockOffsetMs: number;
  /** Null until a pull has reached the end of the server's changes. */
  completedAt: string | null;
}

const PULL_STATE_KEY = 'pull-state';

export async function readPullState(sql: SqlRunner): Promise<PullState> {
  const state = await readValue<PullState>(sql, PULL_STATE_KEY);
  return state ?? { cursor: 0, clockOffsetMs: 0, completedAt: null };
}

export function writePullState(sql: SqlRunner, state: PullState): Promise<void> {
  return writeValue(sql, PULL_STATE_KEY, state);
}
