import type { Food } from '@/api';
import {
  containsTrigger,
  findFood,
  type FoodIndex,
  type MealText,
  resolveContents,
} from '@/features/foods';

import type { MealTemplate } from './repeatedMeals';

const SEPARATOR_PATTERN = /[,;\n]/;

/** Appends the ingredients in `text`, split at commas, semicolons and line breaks, without repeats. */
export function addIngredients(ingredients: readonly string[], text: string): string[] {
  const result = [...ingredients];
  for (const part of text.split(SEPARATOR_PATTERN)) {
    const name = part.trim();
    const isRepeat = result.some((existing) => existing.toLowerCase() === name.toLowerCase());
    if (name && !isRepeat) result.push(name);
  }
  return result;
}

/** Splits "rice, tofu, gar" into "rice, tofu" and the ingredient that is still being typed. */
export function splitLastIngredient(text: string): { completeText: string; partialText: string } {
  const parts = text.split(SEPARATOR_PATTERN);
  return { completeText: parts.slice(0, -1).join(), partialText: parts.at(-1) ?? '' };
}

/** Lists the usual ingredients of the dishes in the name that aren't listed, removed or replaced. */
function listUsualIngredients(index: FoodIndex, meal: MealText): Food[] {
  const namesInDishes = resolveContents(index, { name: meal.name }).usualFoods.map(
    (food) => food.name,
  );
  return resolveContents(index, meal).usualFoods.filter(
    (food) => !food.isDish && namesInDishes.includes(food.name),
  );
}

export function listUsualNames(index: FoodIndex, meal: MealText): string[] {
  return listUsualIngredients(index, meal).map((food) => food.name);
}

/** Removes one ingredient, and excludes it if the name or a listed sauce would bring it back. */
export function removeIngredient(
  index: FoodIndex,
  meal: MealTemplate,
  removedName: string,
): MealTemplate {
  const ingredients = meal.ingredients.filter((name) => name !== removedName);
  const isInName = containsTrigger(index, resolveContents(index, { name: meal.name }), removedName);
  const removedFood = findFood(index, removedName);
  const isInListedDish = resolveContents(index, { name: '', ingredients }).usualFoods.some(
    (food) => food.name === removedFood?.name,
  );
  if (!isInName && !isInListedDish) return { ...meal, ingredients };

  const excludedIngredients = addIngredients(meal.excludedIngredients, removedName);
  if (removedFood?.isDish) return { ...meal, ingredients, excludedIngredients };

  // Excluding "onion" also drops a usual "spring onion", which is listed so that it stays.
  const remainingNames = listUsualNames(index, { ...meal, excludedIngredients });
  const droppedNames = listUsualNames(index, meal).filter(
    (name) => name !== removedName && !remainingNames.includes(name),
  );
  return { ...meal, ingredients: [...droppedNames, ...ingredients], excludedIngredients };
}

/** Returns `meal` as it is stored, with the usual ingredients that the form showed. */
export function includeUsualIngredients(index: FoodIndex, meal: MealTemplate): MealTemplate {
  // A variant, such as stock without onion, would be read back from its name as the usual kind.
  const usualNames = listUsualIngredients(index, meal)
    .filter((food) => food === index.foods.get(food.name))
    .map((food) => food.name);
  const getKey = (name: string) => findFood(index, name)?.name ?? name.toLowerCase();
  const listedKeys = meal.ingredients.map(getKey);
  return {
    name: meal.name,
    ingredients: [...usualNames, ...meal.ingredients],
    excludedIngredients: meal.excludedIngredients.filter(
      (name) => !listedKeys.includes(getKey(name)),
    ),
  };
}
