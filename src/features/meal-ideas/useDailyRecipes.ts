import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { Recipe } from '@/api';
import { readValue, writeValue } from '@/database/keyValues';
import { useUserData } from '@/sync';
import type { LocalDate } from '@/time/localDate';

import { listRecipeConflicts } from './recipeMatching';
import { markShown, pickDailyRecipes, type ShownDates } from './rotation';
import type { RecipeLibrary } from './useRecipeLibrary';

const SHOWN_DATES_KEY = 'recipe-shown-dates';

/** Picks the recipes for `date` and stores them as shown. Returns undefined while loading. */
export function useDailyRecipes(library: RecipeLibrary, date: LocalDate): Recipe[] | undefined {
  const { database } = useUserData();
  const eligibleRecipes = useMemo(() => {
    const { recipes, index, triggerNames } = library;
    return recipes.filter(
      (recipe) => listRecipeConflicts(index, recipe, triggerNames).length === 0,
    );
  }, [library]);

  return useQuery({
    queryKey: ['daily-recipes', date, eligibleRecipes.map((recipe) => recipe.id)],
    queryFn: () =>
      database.runTransaction(async (sql) => {
        const shownDates = (await readValue<ShownDates>(sql, SHOWN_DATES_KEY)) ?? {};
        const recipes = pickDailyRecipes(eligibleRecipes, shownDates, date);
        await writeValue(sql, SHOWN_DATES_KEY, markShown(shownDates, recipes, date));
        return recipes;
      }),
    throwOnError: true,
  }).data;
}
