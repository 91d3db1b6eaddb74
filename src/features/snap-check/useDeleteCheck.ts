import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/design-system';
import { type DeletedRecords, useUserData } from '@/sync';

/** Returns a function that deletes a check and offers to undo it. Linked meals stay. */
export function useDeleteCheck(): (checkId: string) => void {
  const { records } = useUserData();
  const { mutate: restoreCheck } = useMutation({
    mutationFn: (deleted: DeletedRecords) => records.restoreRecords(deleted),
  });
  return useMutation({
    mutationFn: (checkId: string) => records.deleteRecord('fodmap-checks', checkId),
    onSuccess: (deleted) =>
      showToast('Check deleted', { label: 'Undo', onPress: () => restoreCheck(deleted) }),
  }).mutate;
}
