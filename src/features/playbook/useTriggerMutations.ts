import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { navigateBack, playSaveHaptic, showToast } from '@/design-system';
import { type Draft, useUserData } from '@/sync';

export function useSaveTrigger(
  onSaved: (draft: Draft<'triggers'>) => void,
): (draft: Draft<'triggers'>) => void {
  const { records } = useUserData();
  return useMutation({
    mutationFn: (draft: Draft<'triggers'>) => records.saveRecord('triggers', draft),
    onSuccess: (_id, draft) => {
      playSaveHaptic();
      onSaved(draft);
    },
  }).mutate;
}

/** Deletes a trigger with its experiments, and leaves its screen. */
export function useRemoveTrigger(id: string): UseMutationResult<unknown, Error, void> {
  const { records } = useUserData();
  return useMutation({
    mutationFn: () => records.deleteRecord('triggers', id),
    onSuccess: () => {
      showToast('Removed from your playbook');
      navigateBack();
    },
  });
}
