import { router, useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { navigateBack } from '@/design-system';

import { PAID_FEATURES, type PaidFeature } from './paidFeatures';
import { Paywall } from './Paywall';
import { useSubscription } from './useSubscription';

/** For a locked control on a free screen. The paywall returns to that screen after a purchase. */
export function openPaywall(feature: PaidFeature): void {
  router.push({ pathname: '/paywall', params: { feature } });
}

export function PaywallScreen() {
  const { feature } = useLocalSearchParams<{ feature: PaidFeature }>();
  const { status } = useSubscription();
  useEffect(() => {
    if (status === 'active') navigateBack();
  }, [status]);
  return <Paywall feature={Object.hasOwn(PAID_FEATURES, feature) ? feature : 'experiments'} />;
}
