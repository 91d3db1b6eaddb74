import { useMemo } from 'react';

import { useActiveExperiment } from '@/features/experiments';
import { useRecords } from '@/sync';

import { buildTriggerFlags, type TriggerFlag } from './triggerFlags';

/** Returns undefined while loading. */
export function useTriggerFlags(): TriggerFlag[] | undefined {
  const triggers = useRecords('triggers');
  const activeExperiment = useActiveExperiment();
  const isLoading = activeExperiment === undefined;
  const testedTriggerId = activeExperiment?.trigger.id;
  return useMemo(
    () => (triggers && !isLoading ? buildTriggerFlags(triggers, testedTriggerId) : undefined),
    [triggers, isLoading, testedTriggerId],
  );
}
