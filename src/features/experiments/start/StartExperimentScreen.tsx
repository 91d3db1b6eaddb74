import { useLocalSearchParams } from 'expo-router';

import { FailureMessage, ListSkeleton, Screen } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { SubscriptionGate } from '@/features/subscription';
import { useRecords } from '@/sync';

import { StartFlow } from './StartFlow';
import { useActiveExperiment } from '../useExperiments';

function StartFlowLoader() {
  const { triggerId } = useLocalSearchParams<{ triggerId?: string }>();
  const catalog = useCatalog();
  const triggers = useRecords('triggers');
  const activeExperiment = useActiveExperiment();

  // The safety questions need the catalog to know which foods have gluten.
  if (catalog.data && triggers && activeExperiment !== undefined) {
    return (
      <StartFlow
        triggers={triggers}
        initialTrigger={triggers.find(({ id }) => id === triggerId)}
        activeId={activeExperiment?.id}
      />
    );
  }
  return (
    <Screen title="New experiment">
      {catalog.data || catalog.isLoading ? (
        <ListSkeleton />
      ) : (
        <FailureMessage
          isOffline={catalog.isOffline}
          offlineMessage="Connect once to download the food list. After that, experiments work offline."
          onRetry={catalog.refetch}
        />
      )}
    </Screen>
  );
}

/** Its `triggerId` parameter preselects a trigger. */
export function StartExperimentScreen() {
  return (
    <SubscriptionGate feature="experiments">
      <StartFlowLoader />
    </SubscriptionGate>
  );
}
