import type { Food } from '@/api';
import { FODMAP_GROUP_IDS, FODMAP_GROUPS, type FoodIndex } from '@/features/foods';

interface FoodCategory {
  id: string;
  label: string;
  artwork: string;
  /** The values of `Food.category` that it covers. */
  members: string[];
}

/** A dish that no entry lists is under `dishes`, and any other such food under `cupboard`. */
export const FOOD_CATEGORIES: FoodCategory[] = [
  { id: 'vegetables', label: 'Vegetables', artwork: 'broccoli', members: ['vegetables'] },
  { id: 'fruit', label: 'Fruit', artwork: 'strawberry', members: ['fruit'] },
  {
    id: 'grains',
    label: 'Grains',
    artwork: 'bread',
    members: ['bread', 'cereals', 'grains', 'pasta and noodles'],
  },
  {
    id: 'dairy',
    label: 'Dairy',
    artwork: 'cheese-wedge',
    members: ['dairy', 'cheese', 'dairy alternatives'],
  },
  {
    id: 'meat-and-fish',
    label: 'Meat, fish',
    artwork: 'poultry-leg',
    members: ['meat and eggs', 'fish and seafood'],
  },
  {
    id: 'pulses-and-nuts',
    label: 'Pulses, nuts',
    artwork: 'beans',
    members: ['pulses and soy', 'nuts and seeds'],
  },
  { id: 'drinks', label: 'Drinks', artwork: 'hot-beverage', members: ['drinks'] },
  { id: 'snacks', label: 'Snacks', artwork: 'popcorn', members: ['snacks and biscuits', 'sweets'] },
  {
    id: 'desserts',
    label: 'Desserts',
    artwork: 'shortcake',
    members: ['desserts', 'cakes and pastries'],
  },
  { id: 'sauces', label: 'Sauces', artwork: 'canned-food', members: ['sauces', 'condiments'] },
  { id: 'cupboard', label: 'Cupboard', artwork: 'honey-pot', members: [] },
  { id: 'dishes', label: 'Dishes', artwork: 'curry-rice', members: [] },
];

function getCategoryId(food: Food): string {
  const category = FOOD_CATEGORIES.find(({ members }) => members.includes(food.category));
  return category?.id ?? (food.isDish ? 'dishes' : 'cupboard');
}

/** `id` is a category's id or a FODMAP group's. */
export function findCategoryLabel(id: string): string | undefined {
  const group = FODMAP_GROUP_IDS.find((groupId) => groupId === id);
  if (group) return FODMAP_GROUPS[group].label;
  return FOOD_CATEGORIES.find((category) => category.id === id)?.label;
}

/** Lists a category's foods, or the plain foods of a FODMAP group, in alphabetical order. */
export function listCategoryFoods(index: FoodIndex, id: string): Food[] {
  const isInGroup = (food: Food) => !food.isDish && food.groups.some((group) => group === id);
  const collator = new Intl.Collator('en');
  return [...index.foods.values()]
    .filter((food) => getCategoryId(food) === id || isInGroup(food))
    .sort((first, second) => collator.compare(first.name, second.name));
}
