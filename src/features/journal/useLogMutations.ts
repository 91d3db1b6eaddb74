import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { playSaveHaptic } from '@/design-system';
import { useServices } from '@/services';
import { type Draft, type SaveOptions, useUndoableDelete, useUserData } from '@/sync';

import { LOG_KINDS, type LogCollection } from './logEntries';

export function useSaveLog<Name extends LogCollection>(
  collection: Name,
  onSaved: (id: string, draft: Draft<Name>) => void,
): (log: { draft: Draft<Name> } & SaveOptions) => void {
  const { records } = useUserData();
  // One id for as long as the form is open, so that a double tap on Save stores one entry.
  const [newId] = useState(useServices().createUuid);
  return useMutation({
    mutationFn: ({ draft, ...options }: { draft: Draft<Name> } & SaveOptions) =>
      records.saveRecord(collection, { ...draft, id: draft.id ?? newId }, options),
    onSuccess: (id, { draft }) => {
      playSaveHaptic();
      onSaved(id, draft);
    },
  }).mutate;
}

/** Returns a function that deletes an entry and offers to undo it. */
export function useDeleteLog(collection: LogCollection): (id: string) => void {
  return useUndoableDelete(collection, `${LOG_KINDS[collection].label} deleted`);
}
