import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type { Entitlement } from '@/api';
import { showToast } from '@/design-system';
import { useServices } from '@/services';
import { useCachedQuery } from '@/sync';
import { MINUTE_MS } from '@/time/localDate';
import { useClock } from '@/time/useClock';

import { hasAccess } from './access';

const ENTITLEMENT_STALE_TIME_MS = MINUTE_MS;

interface Subscription {
  status: 'loading' | 'active' | 'locked';
  entitlement: Entitlement | undefined;
  /** Locked only because the last check, which was active, is too old to rely on. */
  isCacheExpired: boolean;
  isOffline: boolean;
  storeEntitlement: (entitlement: Entitlement) => Promise<void>;
}

/** Dates the check by this phone's clock, so that a slow clock doesn't put it in the future. */
function stampEntitlement(entitlement: Entitlement): Entitlement {
  return { ...entitlement, checkedAt: new Date().toISOString() };
}

export function useSubscription(): Subscription {
  const { billing } = useServices();
  const query = useCachedQuery<Entitlement>({
    key: 'entitlement',
    fetchData: async () => stampEntitlement(await billing.getEntitlement()),
    staleTimeMs: ENTITLEMENT_STALE_TIME_MS,
  });
  const isActive = useClock((now) => hasAccess(query.data, now));
  // An expired cache is checked before it locks, or a subscriber would see the paywall flash.
  const isRenewingCache = !!query.data?.active && !isActive && !query.error;
  const renewCache = useEffectEvent(query.refetch);
  useEffect(() => {
    if (isRenewingCache) renewCache();
  }, [isRenewingCache]);

  const inactiveStatus = query.isLoading || isRenewingCache ? 'loading' : 'locked';
  return {
    status: isActive ? 'active' : inactiveStatus,
    entitlement: query.data,
    isCacheExpired: !!query.data?.active && !isActive && inactiveStatus === 'locked',
    isOffline: query.isOffline,
    storeEntitlement: (entitlement) => query.storeData(stampEntitlement(entitlement)),
  };
}

export function useRestorePurchase(): UseMutationResult<void, Error, void> {
  const { billing } = useServices();
  const { storeEntitlement } = useSubscription();
  return useMutation({
    mutationFn: async () => {
      const entitlement = await billing.restore();
      await storeEntitlement(entitlement);
      showToast(
        entitlement.active ? 'Lovage Plus is active' : 'No subscription found for this account',
      );
    },
  });
}
