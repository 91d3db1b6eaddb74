import type { CatalogGroup, CatalogTag, Food, FoodCatalog } from '@/api/generated';

import { normalizePhrase } from './words';

export type FoodIndex = {
  /** Every food and dish, by name. */
  foods: ReadonlyMap<string, Food>;
  groups: ReadonlyMap<string, CatalogGroup>;
  tags: ReadonlyMap<string, CatalogTag>;
  /** Normalised phrase to food name. */
  phrases: ReadonlyMap<string, string>;
  /** Normalised phrase to group or tag id. */
  classPhrases: ReadonlyMap<string, string>;
};

export function buildFoodIndex(catalog: FoodCatalog): FoodIndex {
  return {
    foods: new Map(catalog.foods.map((food) => [food.name, food])),
    groups: new Map(catalog.groups.map((group) => [group.id, group])),
    tags: new Map(catalog.tags.map((tag) => [tag.id, tag])),
    phrases: new Map(Object.entries(catalog.phrases)),
    classPhrases: new Map(Object.entries(catalog.classPhrases)),
  };
}

/** The index before the catalog is downloaded. Triggers then match by whole words alone. */
export const EMPTY_FOOD_INDEX: FoodIndex = buildFoodIndex({
  version: '',
  foods: [],
  groups: [],
  tags: [],
  phrases: {},
  classPhrases: {},
});

/** Returns the food whose name or alias is the whole of `phrase`. */
export function findFood(index: FoodIndex, phrase: string): Food | undefined {
  return index.foods.get(index.phrases.get(normalizePhrase(phrase)) ?? '');
}

/** Returns the FODMAP group or the tag that `phrase` names, such as "GOS" or "spicy food". */
export function findTriggerClass(
  index: FoodIndex,
  phrase: string,
): CatalogGroup | CatalogTag | undefined {
  const id = index.classPhrases.get(normalizePhrase(phrase)) ?? '';
  return index.groups.get(id) ?? index.tags.get(id);
}

/** Returns the foods for `names`, such as a food's `swaps` or `ingredients`. */
export function listFoods(index: FoodIndex, names: readonly string[]): Food[] {
  return names.map((name) => index.foods.get(name)).filter((food) => food !== undefined);
}
