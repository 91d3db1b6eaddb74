import type { Trigger } from '@/api';
import { FODMAP_GROUP_IDS, type FoodIndex, normalizePhrase, searchFoods } from '@/features/foods';
import { findTrigger } from '@/features/triggers';

const MAX_SUGGESTION_COUNT = 6;
const COMMON_FOODS = ['onion', 'garlic'];

function listCandidateNames(index: FoodIndex, query: string): string[] {
  const phrase = normalizePhrase(query);
  const tagNames = [...index.tags.values()].map((tag) => tag.label.toLowerCase());
  const commonNames = [...COMMON_FOODS, ...tagNames, ...FODMAP_GROUP_IDS];
  return [
    ...commonNames.filter((name) => name.startsWith(phrase)),
    ...searchFoods(index, query).map((food) => food.name),
  ];
}

/** Suggests names that match `query` and are not among `triggers`, with common triggers first. */
export function suggestTriggerNames(
  index: FoodIndex,
  triggers: readonly Pick<Trigger, 'name'>[],
  query: string,
): string[] {
  return [...new Set(listCandidateNames(index, query))]
    .filter((name) => !findTrigger(index, triggers, name))
    .slice(0, MAX_SUGGESTION_COUNT);
}
