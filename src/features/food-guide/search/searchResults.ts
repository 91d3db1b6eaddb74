import type { Food } from '@/api';
import {
  type FoodIndex,
  listFoods,
  type MealText,
  normalizePhrase,
  resolveContents,
  searchFoods,
} from '@/features/foods';

const RECENT_FOOD_COUNT = 6;

function listStatedFoods(index: FoodIndex, meals: readonly MealText[]): Food[] {
  const foods = meals.flatMap((meal) => resolveContents(index, meal).statedFoods);
  return listFoods(index, [...new Set(foods.map((food) => food.name))]);
}

/** If no single food matches `query`, returns the foods that it names: "salmon with leeks". */
export function listSearchResults(index: FoodIndex, query: string): Food[] {
  const foods = searchFoods(index, query);
  return foods.length > 0 ? foods : listStatedFoods(index, [{ name: query }]);
}

export function listRecentFoods(index: FoodIndex, mealsNewestFirst: readonly MealText[]): Food[] {
  return listStatedFoods(index, mealsNewestFirst).slice(0, RECENT_FOOD_COUNT);
}

/** Returns the alias that explains a result when no word of its own name starts with `query`. */
export function findMatchingAlias(
  food: Pick<Food, 'name' | 'aliases'>,
  query: string,
): string | undefined {
  const phrase = normalizePhrase(query);
  const isMatch = (name: string) => ` ${normalizePhrase(name)}`.includes(` ${phrase}`);
  return isMatch(food.name) ? undefined : food.aliases.find(isMatch);
}
