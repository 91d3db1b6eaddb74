import { useMutation, useQueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { type StoreApi, useStore } from 'zustand';

import { useServices } from '@/services';

import { createSessionStore, type SessionState } from './sessionStore';

const SessionContext = createContext<StoreApi<SessionState> | null>(null);

export function SessionProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const queryClient = useQueryClient();
  const [store] = useState(() => createSessionStore(services, queryClient));
  const { mutate: restoreSession } = useMutation({
    mutationFn: () => store.getState().restoreSession(),
    throwOnError: true,
  });

  useEffect(() => {
    restoreSession();
    return () => void store.getState().userData?.close();
  }, [restoreSession, store]);

  return <SessionContext value={store}>{children}</SessionContext>;
}

export function useSession(): SessionState {
  const store = use(SessionContext);
  if (!store) throw new Error('useSession must be called inside SessionProvider');
  return useStore(store);
}
