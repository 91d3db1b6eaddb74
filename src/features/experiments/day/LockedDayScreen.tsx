import { router } from 'expo-router';

import { Button, Screen, showToast, StateMessage } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { openPaywall } from '@/features/subscription';
import { describeTrigger } from '@/features/triggers';

import type { ExperimentDetails } from '../experimentDetails';
import { useEndExperiment } from '../useEndExperiment';

/** An active experiment after the subscription has lapsed. */
export function LockedDayScreen({ experiment }: { experiment: ExperimentDetails }) {
  const { label } = describeTrigger(useCatalog().index, experiment.trigger.name);
  // Staying here would answer "End experiment" with the paywall.
  const endExperiment = useEndExperiment(() => {
    router.dismissTo('/');
    showToast('Experiment ended');
  });
  const footer = (
    <>
      <Button label="See Lovage Plus" onPress={() => openPaywall('experiments')} />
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
      <StateMessage
        artwork="locked"
        title="Check-ins need Lovage Plus"
        message="Your check-ins so far are kept. You can subscribe to carry on, or end the experiment."
      />
    </Screen>
  );
}
