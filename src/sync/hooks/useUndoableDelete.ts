import { useMutation } from '@tanstack/react-query';

import { showToast } from '@/design-system';

import type { CollectionName } from '../collections';
import type { DeletedRecords } from '../RecordStore';
import { useUserData } from './useUserData';

/** Returns a function that deletes a record, then shows `toastMessage` with an Undo action. */
export function useUndoableDelete(
  collection: CollectionName,
  toastMessage: string,
): (id: string) => void {
  const { records } = useUserData();
  const { mutate: restoreRecords } = useMutation({
    mutationFn: (deleted: DeletedRecords) => records.restoreRecords(deleted),
  });
  return useMutation({
    mutationFn: (id: string) => records.deleteRecord(collection, id),
    onSuccess: (deleted) =>
      showToast(toastMessage, { label: 'Undo', onPress: () => restoreRecords(deleted) }),
  }).mutate;
}
