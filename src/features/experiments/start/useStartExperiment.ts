import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { router } from 'expo-router';
import { useState } from 'react';

import { playSaveHaptic } from '@/design-system';
import { useCatalog } from '@/features/foods';
import { buildTriggerDraft, findTrigger } from '@/features/triggers';
import { useServices } from '@/services';
import { useUserData } from '@/sync';
import type { LocalDate } from '@/time/localDate';

interface ExperimentPlan {
  triggerName: string;
  startDate: LocalDate;
}

/** Starts an experiment and opens it. A food that the playbook lacks is added as suspected. */
export function useStartExperiment(): UseMutationResult<void, Error, ExperimentPlan> {
  const { records } = useUserData();
  const { index } = useCatalog();
  const [{ timeZone }] = useCalendars();
  // One id for as long as the flow is open, so that a double tap starts one experiment.
  const [id] = useState(useServices().createUuid);
  return useMutation({
    mutationFn: async ({ triggerName, startDate }) => {
      const triggerId =
        findTrigger(index, await records.listRecords('triggers'), triggerName)?.id ??
        (await records.saveRecord('triggers', buildTriggerDraft(index, triggerName, 'suspected')));
      await records.saveRecord('experiments', {
        id,
        triggerId,
        startDate,
        timeZone: timeZone ?? 'UTC',
        state: 'active',
        verdict: null,
        summary: null,
        completedAt: null,
        addedToPlaybookAt: null,
      });
    },
    onSuccess: () => {
      playSaveHaptic();
      router.replace(`/experiments/${id}`);
    },
  });
}
