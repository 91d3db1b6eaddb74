import { useEffect, useRef } from 'react';

import { describeError, NetworkError } from '@/api';
import { Button, Callout, Column, OfflineCallout } from '@/design-system';
import { openPaywall, useSubscription } from '@/features/subscription';
import { useIsOnline } from '@/sync';

import { useRefreshPatterns } from './usePatternAnalysis';

function RefreshFailure({ error }: { error: Error }) {
  return error instanceof NetworkError ? (
    <OfflineCallout>Refreshing patterns needs a connection.</OfflineCallout>
  ) : (
    <Callout tone="high" icon="error-outline" title="Couldn't refresh patterns">
      {describeError(error)}
    </Callout>
  );
}

/** A free user gets the paywall first, and the refresh starts once the purchase succeeds. */
export function RefreshPatternsButton() {
  const { status } = useSubscription();
  const { mutate: refreshPatterns, isPending, error, reset } = useRefreshPatterns();

  // Clears the offline notice when the connection returns.
  const isOnline = useIsOnline();
  useEffect(() => {
    if (isOnline) reset();
  }, [isOnline, reset]);

  const isAwaitingPurchaseRef = useRef(false);
  useEffect(() => {
    if (status !== 'active' || !isAwaitingPurchaseRef.current) return;
    isAwaitingPurchaseRef.current = false;
    refreshPatterns();
  }, [status, refreshPatterns]);

  function requestPurchase() {
    isAwaitingPurchaseRef.current = true;
    openPaywall('patterns');
  }

  const isLocked = status === 'locked';
  return (
    <Column gap="sm">
      {error && <RefreshFailure error={error} />}
      <Button
        label="Refresh patterns"
        icon={isLocked ? 'lock-outline' : undefined}
        isDisabled={status === 'loading'}
        isLoading={isPending}
        onPress={isLocked ? requestPurchase : refreshPatterns}
      />
    </Column>
  );
}
