import type { FodmapCheck, FodmapCheckItem } from '@/api';
import { useUserData } from '@/sync';

import { hasSameText, type ItemText } from './itemText';
import { rateItems } from './rateItems';

interface CheckEditor {
  /** Rates `texts` and stores them as the check's only items. */
  replaceItems(texts: ItemText[]): Promise<void>;
  /** Rates `text` and stores it in place of `previous`, or as a new item. */
  saveItem(text: ItemText, previous?: ItemText): Promise<void>;
  /** Rates the items again, for the current triggers and catalog. */
  refreshItems(): Promise<void>;
  removeItem(item: ItemText): Promise<void>;
  restoreItem(item: FodmapCheckItem, itemIndex: number): Promise<void>;
}

/** Rating needs a connection. Removing and restoring do not. */
export function useCheckEditor(check: FodmapCheck): CheckEditor {
  const { records, sync } = useUserData();

  async function requestRatings(texts: ItemText[]) {
    await sync.syncNow();
    return rateItems(texts, check.kind);
  }

  /** Reads the check again, since it may have been edited or deleted during a request. */
  async function updateItems(update: (items: FodmapCheckItem[]) => FodmapCheckItem[]) {
    const storedCheck = await records.findRecord('fodmap-checks', check.id);
    if (!storedCheck) return;
    const items = update(storedCheck.items);
    if (JSON.stringify(items) === JSON.stringify(storedCheck.items)) return;
    await records.saveRecord('fodmap-checks', { ...storedCheck, items });
  }

  return {
    async replaceItems(texts) {
      const ratedItems = await requestRatings(texts);
      await updateItems(() => ratedItems);
    },
    async saveItem(text, previous = text) {
      const ratedItems = await requestRatings([text]);
      await updateItems((items) =>
        items.some((item) => hasSameText(item, previous))
          ? items.flatMap((item) => (hasSameText(item, previous) ? ratedItems : item))
          : [...items, ...ratedItems],
      );
    },
    async refreshItems() {
      const ratedItems = await requestRatings(check.items);
      await updateItems((items) =>
        items.map((item) => ratedItems.find((rated) => hasSameText(rated, item)) ?? item),
      );
    },
    removeItem: (removed) =>
      updateItems((items) => items.filter((item) => !hasSameText(item, removed))),
    restoreItem: (item, itemIndex) =>
      updateItems((items) => [...items.slice(0, itemIndex), item, ...items.slice(itemIndex)]),
  };
}
