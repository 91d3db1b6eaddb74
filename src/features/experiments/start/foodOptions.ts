import type { Trigger } from '@/api';
import { FODMAP_GROUP_IDS, type FoodIndex, normalizePhrase, searchFoods } from '@/features/foods';
import { buildTriggerDraft, findTrigger } from '@/features/triggers';

const MAX_SEARCH_RESULT_COUNT = 5;
const STATUS_ORDER: Trigger['status'][] = ['suspected', 'untested', 'confirmed', 'tolerated'];

type NamedTrigger = Pick<Trigger, 'name' | 'status'>;

/** A food that can be tested. It has a `status` if it is in the playbook. */
export type FoodOption = { name: string; status?: Trigger['status'] };

function compareTriggers(first: NamedTrigger, second: NamedTrigger): number {
  return (
    STATUS_ORDER.indexOf(first.status) - STATUS_ORDER.indexOf(second.status) ||
    first.name.localeCompare(second.name)
  );
}

function listCandidates(index: FoodIndex, triggers: NamedTrigger[], query: string): FoodOption[] {
  const sorted = [...triggers].sort(compareTriggers);
  if (query === '') return [...sorted, ...FODMAP_GROUP_IDS.map((name) => ({ name }))];

  const phrase = normalizePhrase(query) || query;
  const names = [
    ...[...sorted.map(({ name }) => name), ...FODMAP_GROUP_IDS].filter((name) =>
      normalizePhrase(name).includes(phrase),
    ),
    ...[...index.tags.values()]
      .map(({ label }) => label.toLowerCase())
      .filter((label) => label.startsWith(phrase)),
    ...searchFoods(index, query, MAX_SEARCH_RESULT_COUNT).map(({ name }) => name),
    buildTriggerDraft(index, query, 'suspected').name,
  ];
  return names.map((name) => findTrigger(index, triggers, name) ?? { name });
}

/** Lists the playbook and the FODMAP groups, or the matches for `query` and then `query` itself. */
export function listFoodOptions(
  index: FoodIndex,
  triggers: NamedTrigger[],
  query: string,
): FoodOption[] {
  const candidates = [...new Set(listCandidates(index, triggers, query.trim()))];
  // Of the spellings of a food that is not in the playbook, only the first is kept.
  return candidates.filter(
    (option) =>
      option.status !== undefined || findTrigger(index, candidates, option.name) === option,
  );
}
