import { type ApiError, configureClient, createClient } from '@/api';
import { Database } from '@/database/Database';
import type { Services } from '@/services';

import { loadAttachmentUri, pruneAttachments } from './attachments';
import type { CollectionName, Records } from './collections';
import { MediaFiles } from './MediaFiles';
import { RecordStore } from './RecordStore';
import type { SyncContext } from './syncContext';
import { SyncEngine } from './SyncEngine';

export interface UserSession {
  token: string;
  user: { id: string; email: string };
}

/** Everything that the phone stores for one signed-in user. */
export interface UserData {
  session: UserSession;
  database: Database;
  records: RecordStore;
  sync: SyncEngine;
  /** The FileService directory of this user's files, which `eraseUserData` deletes. */
  directoryPath: string;
  /** Copies of the photos and PDFs of records. Unreferenced ones are deleted at launch. */
  attachments: MediaFiles;
  /** Files that stay until the user removes them, such as meditation audio. */
  downloads: MediaFiles;
  /** Returns a local URI for a record's file, downloading it if needed, or null if it has none. */
  loadAttachmentUri<Name extends CollectionName>(
    collection: Name,
    record: Partial<Records[Name]>,
  ): Promise<string | null>;
  close(): Promise<void>;
}

type StorageServices = Pick<Services, 'apiUrl' | 'createUuid' | 'files' | 'sqlite'>;

interface UserDataOptions {
  onRecordsChange: (collections: CollectionName[]) => void;
  onUnauthorized?: (error: ApiError) => void;
  getTimeMs?: () => number;
}

const getDatabaseName = (userId: string) => `${userId}.db`;
const getDirectoryPath = (userId: string) => `users/${userId}`;

export async function openUserData(
  { apiUrl, createUuid, files, sqlite }: StorageServices,
  session: UserSession,
  { onRecordsChange, onUnauthorized, getTimeMs = () => Date.now() }: UserDataOptions,
): Promise<UserData> {
  const { token } = session;
  const userId = session.user.id;
  const database = await Database.open(await sqlite.openDatabase(getDatabaseName(userId)));
  // A client of its own, so that this user's queue can never be sent with another user's token.
  const client = configureClient(createClient(), { baseUrl: apiUrl, token, onUnauthorized });
  const mediaAccess = { files, client, apiUrl, token };
  const directoryPath = getDirectoryPath(userId);
  const attachments = new MediaFiles(`${directoryPath}/attachments`, mediaAccess);
  const downloads = new MediaFiles(`${directoryPath}/downloads`, mediaAccess);

  const context: SyncContext = {
    userId,
    database,
    client,
    attachments,
    createUuid,
    getTimeMs,
    onRecordsChange,
  };
  const sync = new SyncEngine(context);
  const records = new RecordStore(context, async (collections) => {
    onRecordsChange(collections);
    await sync.refreshState();
    sync.requestSync();
  });
  await pruneAttachments(context);
  await sync.refreshState();

  return {
    session,
    database,
    records,
    sync,
    directoryPath,
    attachments,
    downloads,
    loadAttachmentUri: (collection, record) => loadAttachmentUri(context, collection, record),
    close() {
      sync.stop();
      return database.close();
    },
  };
}

/** Deletes the user's database and files. Their UserData must be closed first. */
export async function eraseUserData({ files, sqlite }: StorageServices, userId: string) {
  await sqlite.deleteDatabase(getDatabaseName(userId));
  await files.deleteDirectory(getDirectoryPath(userId));
}
