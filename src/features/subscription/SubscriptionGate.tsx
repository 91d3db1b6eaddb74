import type { ReactNode } from 'react';

import { ListSkeleton, Screen } from '@/design-system';

import { PAID_FEATURES, type PaidFeature } from './paidFeatures';
import { Paywall } from './Paywall';
import { useSubscription } from './useSubscription';

/** Shows the paywall in place of a paid screen, which appears as soon as a purchase succeeds. */
export function SubscriptionGate({
  feature,
  children,
}: {
  feature: PaidFeature;
  children: ReactNode;
}) {
  const { status } = useSubscription();
  if (status === 'active') return children;
  if (status === 'locked') return <Paywall feature={feature} />;
  return (
    <Screen title={PAID_FEATURES[feature].title}>
      <ListSkeleton />
    </Screen>
  );
}
