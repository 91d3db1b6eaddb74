import type { Meal } from '@/api';
import { capitalizeText } from '@/design-system';
import { normalizePhrase } from '@/features/foods';

import { MAX_DESCRIPTION_LENGTH } from '../items/itemText';

export interface PlateFood {
  name: string;
  description: string;
}

export function buildPlateFood(name: string): PlateFood {
  return { name: capitalizeText(name.trim()), description: '' };
}

/** Describes a frequent meal as the user last logged it, including what they left out. */
export function buildMealFood(
  meal: Pick<Meal, 'name' | 'ingredients' | 'excludedIngredients'>,
): PlateFood {
  const omissions = meal.excludedIngredients.map((name) => `no ${name}`);
  const description = capitalizeText([...meal.ingredients, ...omissions].join(', '));
  return { name: meal.name, description: description.slice(0, MAX_DESCRIPTION_LENGTH) };
}

export function parseTypedFoods(text: string): PlateFood[] {
  return text
    .split(/[,;\n]/)
    .map(buildPlateFood)
    .filter((food) => food.name !== '');
}

export function hasSameName(first: PlateFood, second: PlateFood): boolean {
  // A name with no letters, such as an emoji, normalises to an empty string.
  const getKey = ({ name }: PlateFood) => normalizePhrase(name) || name;
  return getKey(first) === getKey(second);
}

/** Appends `addedFoods`, keeping the first food of each name. */
export function addFoods(foods: PlateFood[], addedFoods: PlateFood[]): PlateFood[] {
  const allFoods = [...foods, ...addedFoods];
  return allFoods.filter(
    (food, index) => allFoods.findIndex((other) => hasSameName(other, food)) === index,
  );
}
