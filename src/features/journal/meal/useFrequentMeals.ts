import { useLocalQuery } from '@/sync';

import { type MealTemplate, rankFrequentMeals } from './repeatedMeals';

const RECENT_MEAL_COUNT = 90;
const FREQUENT_MEAL_COUNT = 6;

/** Returns the distinct meals among the latest `mealCount`, the most frequent first. */
export function useRankedMeals(mealCount: number): MealTemplate[] | undefined {
  return useLocalQuery({
    key: ['ranked-meals', mealCount],
    collections: ['meals'],
    read: async (records) =>
      rankFrequentMeals(
        await records.listRecords('meals', { isNewestFirst: true, limit: mealCount }),
      ),
  }).data;
}

export function useFrequentMeals(): MealTemplate[] | undefined {
  return useRankedMeals(RECENT_MEAL_COUNT)?.slice(0, FREQUENT_MEAL_COUNT);
}
