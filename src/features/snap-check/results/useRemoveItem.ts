import { useMutation } from '@tanstack/react-query';

import type { FodmapCheck, FodmapCheckItem } from '@/api';
import { showToast } from '@/design-system';

import { hasSameText } from '../items/itemText';
import { useCheckEditor } from '../items/useCheckEditor';

/** Returns a function that removes an item from `check` and offers to undo it. */
export function useRemoveItem(check: FodmapCheck): (item: FodmapCheckItem) => void {
  const editor = useCheckEditor(check);
  const restore = useMutation({
    mutationFn: ({ item, itemIndex }: { item: FodmapCheckItem; itemIndex: number }) =>
      editor.restoreItem(item, itemIndex),
  });
  return useMutation({
    mutationFn: async (item: FodmapCheckItem) => {
      const itemIndex = check.items.findIndex((other) => hasSameText(other, item));
      await editor.removeItem(item);
      const undoAction = { label: 'Undo', onPress: () => restore.mutate({ item, itemIndex }) };
      showToast(`${item.name} removed`, undoAction);
    },
  }).mutate;
}
