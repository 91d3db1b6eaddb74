import type { Food } from '@/api';

export type FodmapGroup = Food['groups'][number];

/** How screens present each group, also before the catalog is downloaded. */
export const FODMAP_GROUPS: Record<
  FodmapGroup,
  { label: string; examples: string; artwork: string }
> = {
  fructans: { label: 'Fructans', examples: 'Onion, garlic, wheat', artwork: 'bread' },
  gos: { label: 'GOS', examples: 'Beans, lentils, chickpeas', artwork: 'beans' },
  lactose: { label: 'Lactose', examples: 'Milk, yoghurt, ice cream', artwork: 'glass-of-milk' },
  fructose: { label: 'Fructose', examples: 'Honey, mango, apples', artwork: 'honey-pot' },
  sorbitol: { label: 'Sorbitol', examples: 'Peaches, plums, blackberries', artwork: 'peach' },
  mannitol: {
    label: 'Mannitol',
    examples: 'Mushrooms, cauliflower, celery',
    artwork: 'brown-mushroom',
  },
};

export const FODMAP_GROUP_IDS = Object.keys(FODMAP_GROUPS) as FodmapGroup[];
