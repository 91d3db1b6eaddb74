import type { FodmapCheck, FodmapCheckItem } from '@/api';
import { capitalizeText, formatList } from '@/design-system';
import { type FoodIndex, resolveContents } from '@/features/foods';
import type { Draft } from '@/sync';

import { joinItemText } from './itemText';

/** Omits a variant such as a gluten-free bagel, whose name would be read as the usual kind. */
function listLoggedIngredients(index: FoodIndex, item: FodmapCheckItem): string[] {
  const { statedFoods, usualFoods } = resolveContents(index, { name: joinItemText(item) });
  const variantNames = [...statedFoods, ...usualFoods]
    .filter((food) => food !== index.foods.get(food.name))
    .map((food) => food.name);
  return item.ingredients.filter((name) => !variantNames.includes(name));
}

/** Fills in Log Meal from `items`: one dish of a menu, or all the foods on a plate. */
export function buildMealDraft(
  index: FoodIndex,
  check: Pick<FodmapCheck, 'id' | 'kind' | 'photoKey'>,
  items: FodmapCheckItem[],
): Omit<Draft<'meals'>, 'eatenAt' | 'utcOffsetMinutes' | 'recipeId'> {
  const isPlate = check.kind === 'plate';
  const joinedNames = formatList(items.map((item) => item.name));
  const name = isPlate ? capitalizeText(joinedNames.toLowerCase()) : joinedNames;
  const ratedNames = items.flatMap((item) => item.ingredients);
  return {
    name,
    ingredients: [...new Set(items.flatMap((item) => listLoggedIngredients(index, item)))],
    // The name alone would bring back what a description leaves out, as in "no onion".
    excludedIngredients: resolveContents(index, { name })
      .usualFoods.filter((food) => !food.isDish && !ratedNames.includes(food.name))
      .map((food) => food.name),
    source: 'snap',
    fodmapCheckId: check.id,
    photoKey: isPlate ? check.photoKey : null,
  };
}
