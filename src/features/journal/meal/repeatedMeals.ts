import type { Meal } from '@/api';

/** The part of a meal that is copied when it is logged again. */
export type MealTemplate = Pick<Meal, 'name' | 'ingredients' | 'excludedIngredients'>;

export const MEAL_DEFAULTS = {
  source: 'manual',
  photoKey: null,
  fodmapCheckId: null,
  recipeId: null,
} as const;

/** Ranks meals by how often they were logged, then by recency. Each is as it was last logged. */
export function rankFrequentMeals(mealsNewestFirst: readonly Meal[]): MealTemplate[] {
  const groups = new Map<string, { template: MealTemplate; count: number }>();
  for (const { name, ingredients, excludedIngredients } of mealsNewestFirst) {
    const key = name.toLowerCase();
    const group = groups.get(key) ?? {
      template: { name, ingredients, excludedIngredients },
      count: 0,
    };
    group.count += 1;
    groups.set(key, group);
  }
  return [...groups.values()]
    .sort((left, right) => right.count - left.count)
    .map((group) => group.template);
}
