import type { Trigger } from '@/api';
import {
  findFood,
  findTriggerClass,
  FODMAP_GROUP_IDS,
  type FoodIndex,
  normalizePhrase,
} from '@/features/foods';
import type { Draft } from '@/sync';

export function isAvoided({ status }: Pick<Trigger, 'status'>): boolean {
  return status === 'confirmed' || status === 'suspected';
}

export function isGroupTrigger(trigger: Pick<Trigger, 'name' | 'fodmapGroup'>): boolean {
  return trigger.name === trigger.fodmapGroup;
}

function getCanonicalName(index: FoodIndex, name: string): string {
  const catalogName = findTriggerClass(index, name)?.id ?? findFood(index, name)?.name;
  return catalogName ?? (normalizePhrase(name) || name.trim());
}

/** Finds the trigger that `name` refers to, ignoring case, accents, plurals and aliases. */
export function findTrigger<Item extends Pick<Trigger, 'name'>>(
  index: FoodIndex,
  triggers: readonly Item[],
  name: string,
): Item | undefined {
  const canonicalName = getCanonicalName(index, name);
  return triggers.find((trigger) => getCanonicalName(index, trigger.name) === canonicalName);
}

/** A group's name becomes its id. A food keeps the user's wording and takes its main group. */
export function buildTriggerDraft(
  index: FoodIndex,
  name: string,
  status: Trigger['status'],
): Draft<'triggers'> {
  const group = FODMAP_GROUP_IDS.find((id) => id === getCanonicalName(index, name));
  return {
    name: group ?? name.trim(),
    fodmapGroup: group ?? findFood(index, name)?.groups[0] ?? null,
    status,
    evidence: '',
    patternEvidence: null,
  };
}
