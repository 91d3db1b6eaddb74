import { capitalizeText } from '@/design-system';
import { type FoodIndex, normalizePhrase, searchFoods } from '@/features/foods';

import type { MealTemplate } from './repeatedMeals';

const MAX_SUGGESTION_COUNT = 8;
const MAX_EARLIER_MEAL_COUNT = 3;

export interface MealSuggestion {
  meal: MealTemplate;
  isEarlierMeal: boolean;
}

/** Returns a search that lists the user's earlier meals first, then the catalog's foods. */
export function createMealSearch(
  index: FoodIndex,
  earlierMeals: readonly MealTemplate[],
): (query: string) => MealSuggestion[] {
  const entries = earlierMeals.map((meal) => ({ meal, phrase: normalizePhrase(meal.name) }));

  return (query) => {
    const queryPhrase = normalizePhrase(query);
    const prefixes = queryPhrase.split(' ');
    const earlierMatches = entries
      .filter(({ phrase }) => prefixes.every((prefix) => ` ${phrase}`.includes(` ${prefix}`)))
      .slice(0, queryPhrase === '' ? MAX_SUGGESTION_COUNT : MAX_EARLIER_MEAL_COUNT);
    const catalogMeals = searchFoods(index, query, MAX_SUGGESTION_COUNT)
      .filter((food) => !earlierMatches.some(({ phrase }) => phrase === normalizePhrase(food.name)))
      .map(({ name }) => ({
        name: capitalizeText(name),
        ingredients: [],
        excludedIngredients: [],
      }));
    return [
      ...earlierMatches.map(({ meal }) => ({ meal, isEarlierMeal: true })),
      ...catalogMeals.map((meal) => ({ meal, isEarlierMeal: false })),
    ].slice(0, MAX_SUGGESTION_COUNT);
  };
}
