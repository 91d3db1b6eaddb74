import { v5 as createUuidV5 } from 'uuid';

import type { Recipe } from '@/api';
import type { LocalDate } from '@/time/localDate';

const MEAL_TYPES: Recipe['mealType'][] = ['breakfast', 'lunch', 'dinner'];
export const DAILY_IDEA_COUNT = MEAL_TYPES.length;

/** The date on which each recipe was last shown, by recipe id. */
export type ShownDates = Record<string, LocalDate>;

/** Orders recipes: those already shown on `date`, those never shown, then the longest ago. */
function rankRecipes(
  recipes: readonly Recipe[],
  shownDates: ShownDates,
  date: LocalDate,
): Recipe[] {
  const entries = recipes.map((recipe) => {
    const shownDate = shownDates[recipe.id] ?? '0000-00-00';
    // A hash breaks ties, so that the order is neither alphabetical nor different at each call.
    const hash = createUuidV5(`${date}/${recipe.id}`, createUuidV5.URL);
    return { recipe, sortKey: [shownDate === date ? 0 : 1, shownDate, hash].join() };
  });
  return entries
    .sort((first, second) => (first.sortKey < second.sortKey ? -1 : 1))
    .map(({ recipe }) => recipe);
}

/** Picks a breakfast, a lunch and a dinner. Another meal type fills in for one that has none. */
export function pickDailyRecipes(
  recipes: readonly Recipe[],
  shownDates: ShownDates,
  date: LocalDate,
): Recipe[] {
  const rankedRecipes = rankRecipes(recipes, shownDates, date);
  const firstOfEachType = MEAL_TYPES.flatMap(
    (mealType) => rankedRecipes.find((recipe) => recipe.mealType === mealType) ?? [],
  );
  const pickedRecipes = [...new Set([...firstOfEachType, ...rankedRecipes])].slice(
    0,
    DAILY_IDEA_COUNT,
  );
  return MEAL_TYPES.flatMap((mealType) =>
    recipes.filter((recipe) => recipe.mealType === mealType && pickedRecipes.includes(recipe)),
  );
}

export function markShown(
  shownDates: ShownDates,
  recipes: readonly Recipe[],
  date: LocalDate,
): ShownDates {
  return { ...shownDates, ...Object.fromEntries(recipes.map(({ id }) => [id, date])) };
}
