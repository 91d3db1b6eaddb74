import { useLocalQuery } from '@/sync';

import { type MealTemplate, rankFrequentMeals } from './repeatedMeals';

const RECENT_MEAL_COUNT = 90;
const FREQUENT_MEAL_COUNT = 6;

export function useFrequentMeals(): MealTemplate[] | undefined {
  return useLocalQuery({
    key: ['frequent-meals'],
    collections: ['meals'],
    read: async (records) => {
      const meals = await records.listRecords('meals', {
        isNewestFirst: true,
        limit: RECENT_MEAL_COUNT,
      });
      return rankFrequentMeals(meals).slice(0, FREQUENT_MEAL_COUNT);
    },
  }).data;
}
