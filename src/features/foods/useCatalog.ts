import { type FoodCatalog, getCatalog } from '@/api';
import { type CachedQuery, useCachedQuery } from '@/sync';
import { HOUR_MS } from '@/time/localDate';

import { buildFoodIndex, EMPTY_FOOD_INDEX, type FoodIndex } from './foodIndex';

const CATALOG_STALE_TIME_MS = 24 * HOUR_MS;

// One index for all components, built once for each catalog.
const indexByCatalog = new WeakMap<FoodCatalog, FoodIndex>();

function getFoodIndex(catalog: FoodCatalog): FoodIndex {
  const index = indexByCatalog.get(catalog) ?? buildFoodIndex(catalog);
  indexByCatalog.set(catalog, index);
  return index;
}

async function fetchCatalog(cachedCatalog: FoodCatalog | undefined): Promise<FoodCatalog> {
  const headers = cachedCatalog && { 'If-None-Match': `"${cachedCatalog.version}"` };
  const { data, error, response } = await getCatalog({ headers, throwOnError: false });
  if (cachedCatalog && response?.status === 304) return cachedCatalog;
  if (!data) throw error;
  return data;
}

/** `index` is empty until the catalog has been downloaded once, when `data` is undefined. */
export function useCatalog(): CachedQuery<FoodCatalog> & { index: FoodIndex } {
  const query = useCachedQuery({
    key: 'catalog',
    fetchData: fetchCatalog,
    staleTimeMs: CATALOG_STALE_TIME_MS,
  });
  return { ...query, index: query.data ? getFoodIndex(query.data) : EMPTY_FOOD_INDEX };
}
