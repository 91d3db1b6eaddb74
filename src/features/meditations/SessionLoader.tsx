import type { ReactNode } from 'react';

import { listMeditations, type MeditationSession } from '@/api';
import { FailureMessage, Screen } from '@/design-system';
import { SubscriptionGate } from '@/features/subscription';
import { useCachedQuery } from '@/sync';
import { HOUR_MS } from '@/time/localDate';

const SESSIONS_STALE_TIME_MS = 24 * HOUR_MS;

interface SessionLoaderProps {
  title: string;
  skeleton: ReactNode;
  children: (sessions: MeditationSession[]) => ReactNode;
}

function UnlockedSessionLoader({ title, skeleton, children }: SessionLoaderProps) {
  const query = useCachedQuery({
    key: 'meditations',
    fetchData: async () => (await listMeditations()).data.items,
    staleTimeMs: SESSIONS_STALE_TIME_MS,
  });
  if (query.data) return children(query.data);
  if (query.isLoading) return <Screen title={title}>{skeleton}</Screen>;
  return (
    <Screen title={title}>
      <FailureMessage
        isOffline={query.isOffline}
        offlineMessage="Connect to see the sessions. Those you download then play anywhere."
        onRetry={query.refetch}
      />
    </Screen>
  );
}

/** Shows the paywall, a skeleton or a failure in place of a screen that needs the sessions. */
export function SessionLoader(props: SessionLoaderProps) {
  return (
    <SubscriptionGate feature="meditations">
      <UnlockedSessionLoader {...props} />
    </SubscriptionGate>
  );
}
