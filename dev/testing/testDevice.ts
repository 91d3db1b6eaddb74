import { randomUUID } from 'node:crypto';

import { openUserData, type UserData, type UserSession } from '@/sync/userData';

import { createMemorySqlite } from './memorySqlite';
import { createFakeFiles } from '../fakes/fakeFiles';

/** The phone's storage and sync without its screens. Each `launchApp` opens the same data. */
export function createTestDevice(apiUrl: string, session: UserSession, clockErrorMs = 0) {
  const services = {
    apiUrl,
    createUuid: randomUUID,
    files: createFakeFiles(new Map()),
    sqlite: createMemorySqlite(),
  };
  const options = { onRecordsChange: () => undefined, getTimeMs: () => Date.now() + clockErrorMs };
  return { services, launchApp: (): Promise<UserData> => openUserData(services, session, options) };
}
