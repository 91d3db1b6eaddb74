import { analyzeFoods, type FodmapCheckItem } from '@/api';

import type { CheckKind } from '../checkKinds';
import type { ItemText } from './itemText';

// The most items that POST /analysis/foods accepts.
const BATCH_SIZE = 50;

async function rateBatch(texts: ItemText[], kind: CheckKind): Promise<FodmapCheckItem[]> {
  const items = texts.map(({ name, description }) => ({ name, description }));
  const { data } = await analyzeFoods({ body: { items, kind } });
  return data.items.map((rating, index) => ({
    ...rating,
    description: items[index]?.description ?? null,
    isConfirmed: true,
  }));
}

/** Rates `texts` against the triggers that the server has, and returns them in the same order. */
export async function rateItems(texts: ItemText[], kind: CheckKind): Promise<FodmapCheckItem[]> {
  const requests = [];
  for (let start = 0; start < texts.length; start += BATCH_SIZE) {
    requests.push(rateBatch(texts.slice(start, start + BATCH_SIZE), kind));
  }
  return (await Promise.all(requests)).flat();
}
