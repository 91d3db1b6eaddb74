import { router } from 'expo-router';

import { Button, Screen, showToast, StateMessage } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { openPaywall, useRestorePurchase, useSubscription } from '@/features/subscription';
import { describeTrigger } from '@/features/triggers';

import type { ExperimentDetails } from '../experimentDetails';
import { useEndExperiment } from '../useEndExperiment';

const LAPSED_TEXT = {
  title: 'Check-ins need Lovage Plus',
  message: 'Your check-ins so far are kept. You can subscribe to carry on, or end the experiment.',
};
const CACHE_EXPIRED_TEXT = {
  title: 'Connect to continue',
  message: 'Lovage Plus needs a connection every three days. Your check-ins so far are kept.',
};

/** An active experiment whose subscription has lapsed or cannot be checked. */
export function LockedDayScreen({ experiment }: { experiment: ExperimentDetails }) {
  const { label } = describeTrigger(useCatalog().index, experiment.trigger.name);
  const { isCacheExpired } = useSubscription();
  const restore = useRestorePurchase();
  // Staying here would answer "End experiment" with the paywall.
  const endExperiment = useEndExperiment(() => {
    router.dismissTo('/');
    showToast('Experiment ended');
  });
  const footer = (
    <>
      {isCacheExpired ? (
        <Button label="Try again" isLoading={restore.isPending} onPress={restore.mutate} />
      ) : (
        <Button label="See Lovage Plus" onPress={() => openPaywall('experiments')} />
      )}
      <Button
        variant="text"
        isDestructive
        label="End experiment"
        onPress={() => endExperiment(experiment)}
      />
    </>
  );
  return (
    <Screen title={`${label} experiment`} footer={footer}>
      <StateMessage artwork="locked" {...(isCacheExpired ? CACHE_EXPIRED_TEXT : LAPSED_TEXT)} />
    </Screen>
  );
}
