import { Image } from 'expo-image';
import { useMemo } from 'react';

import { listRecipes, type Recipe } from '@/api';
import { type FoodIndex, useCatalog } from '@/features/foods';
import { useTriggerFlags } from '@/features/journal';
import { useServices } from '@/services';
import { useCachedQuery } from '@/sync';
import { HOUR_MS } from '@/time/localDate';

const RECIPES_STALE_TIME_MS = 24 * HOUR_MS;

export interface RecipeLibrary {
  recipes: Recipe[];
  index: FoodIndex;
  /** The confirmed and suspected triggers, and the one under test. */
  triggerNames: string[];
}

interface RecipeLibraryQuery {
  /** Undefined without the catalog too, since a group trigger would then exclude nothing. */
  library: RecipeLibrary | undefined;
  isLoading: boolean;
  isOffline: boolean;
  refetch: () => void;
}

async function fetchRecipes(apiUrl: string): Promise<Recipe[]> {
  const { items } = (await listRecipes()).data;
  // Later days' ideas then have their images offline.
  void Image.prefetch(
    items.map((recipe) => apiUrl + recipe.imageUrl),
    'disk',
  );
  return items;
}

export function useRecipeLibrary(): RecipeLibraryQuery {
  const { apiUrl } = useServices();
  const catalog = useCatalog();
  const flags = useTriggerFlags();
  const recipes = useCachedQuery({
    key: 'recipes',
    fetchData: () => fetchRecipes(apiUrl),
    staleTimeMs: RECIPES_STALE_TIME_MS,
  });
  const library = useMemo(() => {
    if (!recipes.data || !catalog.data || !flags) return undefined;
    const triggerNames = flags.map(({ trigger }) => trigger.name);
    return { recipes: recipes.data, index: catalog.index, triggerNames };
  }, [recipes.data, catalog.data, catalog.index, flags]);

  return {
    library,
    isLoading: recipes.isLoading || catalog.isLoading || !flags,
    isOffline: recipes.isOffline || (!catalog.data && catalog.isOffline),
    refetch() {
      recipes.refetch();
      catalog.refetch();
    },
  };
}
