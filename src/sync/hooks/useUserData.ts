import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SyncState } from '../SyncEngine';
import type { UserData } from '../userData';

export const UserDataContext = createContext<UserData | null>(null);

export function useUserData(): UserData {
  const userData = use(UserDataContext);
  if (!userData) throw new Error('useUserData must be called inside UserDataContext');
  return userData;
}

export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  return useStore(useUserData().sync.state, select);
}
