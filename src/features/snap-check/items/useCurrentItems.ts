import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { FodmapCheck, FodmapCheckItem } from '@/api';
import { useCatalog } from '@/features/foods';
import { isAvoided } from '@/features/triggers';
import { useIsOnline, useRecords } from '@/sync';

import { applyCurrentTriggers } from './currentTriggers';
import { useCheckEditor } from './useCheckEditor';

/**
 * Returns the check's items for the user's current triggers, or undefined while those load.
 * The phone updates the conflicts at once. Online, the server then adds its fuller reasons.
 */
export function useCurrentItems(check: FodmapCheck): FodmapCheckItem[] | undefined {
  const { index } = useCatalog();
  const isOnline = useIsOnline();
  const triggers = useRecords('triggers');
  const { mutate: refreshItems } = useMutation({
    mutationFn: useCheckEditor(check).refreshItems,
    // Refreshes run in order, so that an older response never replaces a newer one.
    scope: { id: `refresh-check-${check.id}` },
    // After a failure the screen keeps the phone's own result.
    onError: () => undefined,
  });
  useEffect(() => {
    if (isOnline && triggers) refreshItems();
  }, [isOnline, triggers, refreshItems]);

  return useMemo(() => {
    if (!triggers) return undefined;
    const avoidedTriggers = triggers.filter(isAvoided);
    return check.items.map((item) => applyCurrentTriggers(index, item, avoidedTriggers));
  }, [index, check.items, triggers]);
}
