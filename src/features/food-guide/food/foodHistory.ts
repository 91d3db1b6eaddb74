import type { Meal } from '@/api';
import { containsTrigger, type FoodIndex, type MealText, resolveContents } from '@/features/foods';
import type { RecordStore } from '@/sync';
import { addCalendarDays, HOUR_MS, type LocalDate } from '@/time/localDate';

export const FLARE_WINDOW_HOURS = 24;
const PAGE_DAY_COUNT = 30;
const RECENT_MEAL_COUNT = 3;

export interface MealCounts {
  mealCount: number;
  /** How many of them a flare followed within FLARE_WINDOW_HOURS. */
  followedCount: number;
}

export interface FoodHistory {
  withFood: MealCounts;
  withoutFood: MealCounts;
  /** The latest meals with the food, newest first. */
  recentMeals: Meal[];
}

/** The returned function resolves each distinct meal once, since most meals are repeats. */
export function createFoodMatcher(index: FoodIndex, foodName: string): (meal: MealText) => boolean {
  const resultByKey = new Map<string, boolean>();
  return (meal) => {
    const key = JSON.stringify([meal.name, meal.ingredients, meal.excludedIngredients]);
    const hasFood =
      resultByKey.get(key) ?? containsTrigger(index, resolveContents(index, meal), foodName);
    resultByKey.set(key, hasFood);
    return hasFood;
  };
}

/** Keeps the flare times between the first of `meals` and the end of the last one's window. */
function filterFlareTimes(flareTimesMs: number[], meals: Meal[]): number[] {
  const mealTimesMs = meals.map((meal) => Date.parse(meal.eatenAt));
  const startMs = Math.min(...mealTimesMs);
  const endMs = Math.max(...mealTimesMs) + FLARE_WINDOW_HOURS * HOUR_MS;
  return flareTimesMs.filter((timeMs) => startMs < timeMs && timeMs <= endMs);
}

/**
 * Counts the meals with and without a food. Without `fromDate` it starts at the first meal.
 *
 * Meals are read a page at a time, so that matching years of them never blocks the screen.
 */
export async function readFoodHistory(
  records: Pick<RecordStore, 'listRecords' | 'listDates'>,
  hasFood: (meal: Meal) => boolean,
  range: { fromDate?: LocalDate; toDate: LocalDate },
): Promise<FoodHistory> {
  const firstDate = range.fromDate ?? (await records.listDates('meals', 1))[0] ?? range.toDate;
  const flares = await records.listRecords('flares', { fromDate: firstDate });
  const flareTimesMs = flares.map((flare) => Date.parse(flare.startedAt));
  const withFood = { mealCount: 0, followedCount: 0 };
  const withoutFood = { mealCount: 0, followedCount: 0 };
  const matchingMeals: Meal[] = [];

  let fromDate = firstDate;
  while (fromDate <= range.toDate) {
    const toDate = addCalendarDays(fromDate, PAGE_DAY_COUNT - 1);
    const meals = await records.listRecords('meals', { fromDate, toDate });
    const pageFlareTimesMs = filterFlareTimes(flareTimesMs, meals);
    for (const meal of meals) {
      const isMatch = hasFood(meal);
      const counts = isMatch ? withFood : withoutFood;
      counts.mealCount += 1;
      if (filterFlareTimes(pageFlareTimesMs, [meal]).length > 0) counts.followedCount += 1;
      if (isMatch) matchingMeals.push(meal);
    }
    fromDate = addCalendarDays(toDate, 1);
  }
  return { withFood, withoutFood, recentMeals: matchingMeals.slice(-RECENT_MEAL_COUNT).reverse() };
}
