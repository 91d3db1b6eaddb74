import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/services';
import type { LocationFix } from '@/services/location';
import { useRequestedPermission } from '@/services/usePermission';

// Android's quick settings switch location on without moving the app to the background.
const ENABLED_POLL_INTERVAL_MS = 2000;

/** `declined` is a refusal after which the system can still ask again. */
export type LocationFailure = 'declined' | 'denied' | 'disabled' | 'unavailable';

export interface DeviceLocation {
  /** With neither `fix` nor `failure`, the first fix is pending. */
  fix?: LocationFix;
  failure?: LocationFailure;
  isLastKnown?: boolean;
  isLocating: boolean;
  refreshFix: () => void;
}

/** Returns the last known fix and then the current one, again on each return to the foreground. */
export function useDeviceLocation(): DeviceLocation {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const permission = useRequestedPermission('location');
  const { data: isEnabled } = useQuery({
    queryKey: ['location', 'enabled'],
    queryFn: () => location.isEnabled(),
    refetchInterval: ({ state }) => state.data === false && ENABLED_POLL_INTERVAL_MS,
    gcTime: 0,
  });
  // With a gcTime of 0, a later visit never starts from this visit's fix.
  const fixOptions = { enabled: permission === 'granted' && isEnabled === true, gcTime: 0 };
  const { data: lastKnownFix } = useQuery({
    queryKey: ['location', 'last-known'],
    queryFn: () => location.getLastKnownFix(),
    ...fixOptions,
  });
  const { data: currentFix, isFetching: isLocating } = useQuery({
    queryKey: ['location', 'current'],
    queryFn: () => location.getCurrentFix(),
    ...fixOptions,
  });

  const state = {
    isLocating,
    refreshFix: () => void queryClient.invalidateQueries({ queryKey: ['location'] }),
  };
  // Checked first: iOS reports the permission as denied while location services are off.
  if (isEnabled === false) return { ...state, failure: 'disabled' };
  if (permission === 'denied') return { ...state, failure: 'denied' };
  if (permission === 'undetermined') return { ...state, failure: 'declined' };
  if (lastKnownFix && lastKnownFix.timestampMs > (currentFix?.timestampMs ?? 0)) {
    return { ...state, fix: lastKnownFix, isLastKnown: true };
  }
  if (currentFix) return { ...state, fix: currentFix };
  if (currentFix === null && !isLocating) return { ...state, failure: 'unavailable' };
  return state;
}
