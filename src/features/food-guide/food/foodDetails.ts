import type { Food, Trigger } from '@/api';
import { containsTrigger, type FoodIndex, listFoods, resolveContents } from '@/features/foods';
import { findTrigger, isAvoided } from '@/features/triggers';

const LEVEL_ORDER: Food['level'][] = ['high', 'moderate', 'unknown', 'low'];

/** Lists a dish's usual ingredients, with its sauces expanded, highest level first. */
export function listDishIngredients(index: FoodIndex, dish: Food): Food[] {
  return resolveContents(index, { name: dish.name })
    .usualFoods.filter((food) => !food.isDish)
    .sort((first, second) => LEVEL_ORDER.indexOf(first.level) - LEVEL_ORDER.indexOf(second.level));
}

interface Swap {
  food: Food;
  /** The ingredient of a dish that `food` replaces. */
  replacedName?: string;
}

/** Lists all of a food's swaps, or one for each ingredient of a dish that has any. */
export function listSwaps(index: FoodIndex, original: Food): Swap[] {
  if (!original.isDish) return listFoods(index, original.swaps).map((food) => ({ food }));
  return listDishIngredients(index, original).flatMap(({ name, swaps }) =>
    listFoods(index, swaps.slice(0, 1)).map((food) => ({ food, replacedName: name })),
  );
}

export interface RelatedTrigger {
  trigger: Trigger;
  relation: 'same' | 'contained' | 'sameGroup';
}

/** Lists the food's own trigger, those that it contains, and avoided ones that share its group. */
export function listRelatedTriggers(
  index: FoodIndex,
  food: Food,
  triggers: readonly Trigger[],
): RelatedTrigger[] {
  const contents = resolveContents(index, { name: food.name });
  const ownTrigger = findTrigger(index, triggers, food.name);

  function findRelation(trigger: Trigger): RelatedTrigger['relation'] | undefined {
    if (trigger === ownTrigger) return 'same';
    if (containsTrigger(index, contents, trigger.name)) return 'contained';
    const isSameGroup = food.groups.some((group) => group === trigger.fodmapGroup);
    return isSameGroup && isAvoided(trigger) ? 'sameGroup' : undefined;
  }

  return (['same', 'contained', 'sameGroup'] as const).flatMap((relation) =>
    triggers
      .filter((trigger) => findRelation(trigger) === relation)
      .map((trigger) => ({ trigger, relation })),
  );
}
