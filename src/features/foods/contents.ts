// Resolving what a meal contains. contents.py has the same rules.
import type { Food } from '@/api/generated';

import { type FoodIndex, listFoods } from './foodIndex';
import { listStatedFoods } from './omissions';
import { parseTerms, type Term } from './terms';
import { normalizePhrase, stemPhrase } from './words';

const LINE_BREAK: Term = { text: '\n' };

export type MealText = {
  name: string;
  ingredients?: readonly string[] | null;
  /** Removed from `name` and from dishes, but not from `ingredients`. */
  excludedIngredients?: readonly string[] | null;
};

export type Contents = {
  /** The foods and dishes that the text names. */
  statedFoods: Food[];
  /** The other ingredients of those dishes, including each sauce and what it is made with. */
  usualFoods: Food[];
  /** Both of the above, and their sources. */
  foods: Food[];
  /** A source adds no group or tag: lactose-free milk is milk, but has no lactose. */
  groups: Food['groups'];
  tags: Food['tags'];
  /** The ingredients in which no catalog phrase was found, as given. */
  unknownIngredients: string[];
  /** The stems of the words that are neither negated nor excluded, for free-text triggers. */
  stemmedText: string;
};

export function resolveContents(index: FoodIndex, meal: MealText): Contents {
  const excludedPhrases = (meal.excludedIngredients ?? []).map(normalizePhrase);
  const excludedKeys = excludedPhrases.map((phrase) => index.phrases.get(phrase) ?? phrase);
  const nameTerms = parseTerms(index, meal.name).filter((term) => !isExcluded(term, excludedKeys));
  const ingredients = (meal.ingredients ?? []).map((text) => ({
    text,
    terms: parseTerms(index, text),
  }));
  const ingredientTerms = ingredients.flatMap(({ terms }) => [LINE_BREAK, ...terms]);
  const allTerms = [...nameTerms, ...ingredientTerms];

  const { statedFoods, usualFoods } = expandTerms(index, allTerms, excludedKeys);
  const presentFoods = [...statedFoods, ...usualFoods];
  const sources = presentFoods.flatMap((food) => listFoods(index, food.sources));
  const keys = new Set([
    // A group or tag id in the text counts too: "spicy chicken".
    ...allTerms.filter((term) => !term.negation).map((term) => term.text),
    ...listClassIds(presentFoods),
  ]);
  const statedNames = new Set(statedFoods.map((food) => food.name));
  return {
    statedFoods: deduplicateFoods(statedFoods),
    usualFoods: deduplicateFoods(usualFoods.filter((food) => !statedNames.has(food.name))),
    foods: deduplicateFoods([...presentFoods, ...sources]),
    groups: [...index.groups.values()].map((group) => group.id).filter((id) => keys.has(id)),
    tags: [...index.tags.values()].map((tag) => tag.id).filter((id) => keys.has(id)),
    unknownIngredients: ingredients
      .filter(({ terms }) => !terms.some((term) => term.food ?? term.negation))
      .map(({ text }) => text),
    stemmedText: stemTerms(nameTerms, excludedPhrases) + stemTerms(ingredientTerms, []),
  };
}

function expandTerms(index: FoodIndex, terms: Term[], excludedKeys: string[]) {
  const statedFoods: Food[] = [];
  const usualFoods: Food[] = [];
  for (const stated of listStatedFoods(terms)) {
    if (stated.food.isDish) {
      const removedKeys = [...excludedKeys, ...stated.omittedKeys, ...stated.freeFromKeys];
      const [dish, ...parts] = expandDish(index, stated.food, removedKeys, stated.replacedNames);
      statedFoods.push(dish);
      usualFoods.push(...parts);
    } else {
      statedFoods.push(buildFreeFromVariant(index, stated.food, stated.freeFromKeys));
    }
  }
  return { statedFoods, usualFoods };
}

/** Returns the food names, group ids and tag ids that refer to `food`. */
function listKeys(food: Food): string[] {
  return [food.name, ...food.sources, ...food.groups, ...food.tags];
}

function hasCommonKey(first: string[], second: string[]): boolean {
  return first.some((key) => second.includes(key));
}

function isExcluded(term: Term, excludedKeys: string[]): boolean {
  return excludedKeys.includes(term.food?.name ?? term.text) && !term.negation;
}

/**
 * Returns `dish`, then its remaining ingredients, depth first.
 *
 * A returned dish has only its own tags, so that a removed ingredient leaves no group behind.
 */
function expandDish(
  index: FoodIndex,
  dish: Food,
  removedKeys: string[],
  replacedNames: string[],
): [Food, ...Food[]] {
  const ingredients = listFoods(index, dish.ingredients);
  const droppedTags = [...removedKeys, ...ingredients.flatMap((food) => food.tags)];
  const ownTags = dish.tags.filter((tag) => !droppedTags.includes(tag));
  const parts = ingredients.flatMap((food) => {
    if (replacedNames.includes(food.name) || isKindOf(index, food, removedKeys)) return [];
    if (food.isDish) return expandDish(index, food, removedKeys, replacedNames);
    if (hasCommonKey(removedKeys, food.tags)) return [];
    return [buildFreeFromVariant(index, food, removedKeys)];
  });
  return [{ ...dish, groups: [], tags: ownTags }, ...parts];
}

/** Follows first sources only: a sausage is a kind of pork, and merely contains onion. */
function isKindOf(index: FoodIndex, food: Food, names: string[]): boolean {
  if (names.includes(food.name)) return true;
  const firstSource = index.foods.get(food.sources[0] ?? '');
  return firstSource !== undefined && isKindOf(index, firstSource, names);
}

/** Returns `food` without `keys`: a gluten-free bagel has no wheat, and so no fructans. */
function buildFreeFromVariant(index: FoodIndex, food: Food, keys: string[]): Food {
  if (!hasCommonKey(keys, listKeys(food))) return food;
  const sources = listFoods(index, food.sources);
  const kept = sources.filter(
    (source) => !hasCommonKey(keys, [source.name, ...source.sources, ...source.tags]),
  );
  const keptIds = listClassIds(kept);
  const removedIds = [...keys, ...listClassIds(sources).filter((id) => !keptIds.includes(id))];
  if (keys.includes('dairy')) removedIds.push('lactose');
  const groups = food.groups.filter((group) => !removedIds.includes(group));
  return {
    ...food,
    level: groups.length > 0 ? food.level : 'low',
    groups,
    tags: food.tags.filter((tag) => !removedIds.includes(tag)),
    sources: kept.map((source) => source.name),
  };
}

function listClassIds(foods: Food[]): string[] {
  return foods.flatMap((food) => [...food.groups, ...food.tags]);
}

/** Keeps one food of each name: of two variants, the one with more groups. */
function deduplicateFoods(foods: Food[]): Food[] {
  const foodByName = new Map<string, Food>();
  for (const food of foods) {
    const variant = foodByName.get(food.name);
    if (!variant || food.groups.length > variant.groups.length) foodByName.set(food.name, food);
  }
  return [...foodByName.values()];
}

/** Returns the stems of `terms` between spaces, with "|" for what is negated or excluded. */
function stemTerms(terms: Term[], excludedPhrases: string[]): string {
  const stems = terms.map((term) => (term.negation ? '|' : stemPhrase(term.text)));
  return excludedPhrases.reduce(
    (text, phrase) => text.replaceAll(` ${stemPhrase(phrase)} `, ' | '),
    ` ${stems.join(' ')} `,
  );
}
