import { useMutation } from '@tanstack/react-query';

import { confirmAction } from '@/design-system';
import { useUserData } from '@/sync';

import type { ExperimentDetails } from './experimentDetails';

/** Returns a function that asks, and then abandons an experiment. It needs no subscription. */
export function useEndExperiment(onEnded?: () => void): (experiment: ExperimentDetails) => void {
  const { records } = useUserData();
  return useMutation({
    mutationFn: async ({ record }: ExperimentDetails) => {
      const isConfirmed = await confirmAction({
        title: 'End this experiment?',
        message:
          "Your check-ins are kept, but there won't be a result. You can test it again later.",
        confirmLabel: 'End it',
        cancelLabel: 'Keep going',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await records.saveRecord('experiments', { ...record, state: 'abandoned' });
      onEnded?.();
    },
  }).mutate;
}
