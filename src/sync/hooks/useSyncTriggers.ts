import { focusManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useServices } from '@/services';

import { useIsOnline } from './useIsOnline';
import { useUserData } from './useUserData';

/** Syncs at launch, on reconnecting, on return to the foreground and on another phone's write. */
export function useSyncTriggers(): void {
  const { liveUpdates } = useServices();
  const { sync, session } = useUserData();
  const isOnline = useIsOnline();
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    sync.requestSync();
    return liveUpdates.watchRevisions(session.token, (revision) => {
      if (revision > sync.state.getState().cursor) sync.requestSync();
    });
  }, [isOnline, isForeground, liveUpdates, session, sync]);
}
