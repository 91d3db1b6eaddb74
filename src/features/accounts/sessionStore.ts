import type { QueryClient } from '@tanstack/react-query';
import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand';

import { type ApiError, configureClient, defaultClient } from '@/api';
import { closeDialog, hideToast } from '@/design-system';
import type { Services } from '@/services';
import {
  eraseUserData,
  invalidateLocalQueries,
  openUserData,
  type UserData,
  type UserSession,
} from '@/sync';

export const SESSION_KEY = 'session';

/** Only `expired` keeps the user's local data, so that their unsent queue can replay. */
export type EndReason = 'expired' | 'signedOut' | 'accountDeleted';

export interface SessionState {
  isRestored: boolean;
  /** Null while signed out. */
  userData: UserData | null;
  endReason: EndReason | null;
  restoreSession(): Promise<void>;
  startSession(session: UserSession): Promise<void>;
  endSession(reason: EndReason): Promise<void>;
}

export function createSessionStore(
  services: Services,
  queryClient: QueryClient,
): StoreApi<SessionState> {
  const { apiUrl, secureStore } = services;
  // Stops a session from opening the files that the previous one is still erasing.
  const storageMutex = new Mutex();

  async function closeSession(userData: UserData, endReason: EndReason) {
    try {
      await userData.close();
      if (endReason !== 'expired') await eraseUserData(services, userData.session.user.id);
    } finally {
      // The token goes last: if the app ends midway, it must not look signed out yet hold a journal.
      await Promise.all([
        secureStore.deleteItem(SESSION_KEY),
        services.photos.deleteCachedPhotos(),
        services.reminders.replaceReminders([]),
      ]);
    }
  }

  return createStore<SessionState>((set, get) => {
    async function openSession(session: UserSession) {
      function onUnauthorized(error: ApiError) {
        // A late response to an earlier session must not end the current one.
        if (get().userData?.session !== session) return;
        void get().endSession(error.code === 'account_deleted' ? 'accountDeleted' : 'expired');
      }
      const userData = await openUserData(services, session, {
        onUnauthorized,
        onRecordsChange: (collections) => void invalidateLocalQueries(queryClient, collections),
      });
      configureClient(defaultClient, { baseUrl: apiUrl, token: session.token, onUnauthorized });
      queryClient.clear();
      set({ userData, endReason: null });
    }

    return {
      isRestored: false,
      userData: null,
      endReason: null,

      async restoreSession() {
        configureClient(defaultClient, { baseUrl: apiUrl });
        const storedSession = await secureStore.getItem(SESSION_KEY);
        if (storedSession) await openSession(JSON.parse(storedSession));
        set({ isRestored: true });
      },

      startSession: (session) =>
        storageMutex.runExclusive(async () => {
          await secureStore.setItem(SESSION_KEY, JSON.stringify(session));
          await openSession(session);
        }),

      async endSession(endReason) {
        const { userData } = get();
        if (!userData) return;
        set({ userData: null, endReason });
        configureClient(defaultClient, { baseUrl: apiUrl });
        hideToast();
        closeDialog();
        await storageMutex.runExclusive(() => closeSession(userData, endReason));
      },
    };
  });
}
