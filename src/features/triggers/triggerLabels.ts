import type { Trigger } from '@/api';
import { capitalizeText, type Tone } from '@/design-system';
import {
  findFood,
  findTriggerClass,
  FODMAP_GROUP_IDS,
  FODMAP_GROUPS,
  type FoodIndex,
} from '@/features/foods';

export const STATUS_LABELS: Record<Trigger['status'], string> = {
  confirmed: 'Confirmed',
  suspected: 'Suspected',
  tolerated: 'Tolerated',
  untested: 'Untested',
};

export const STATUS_TONES: Record<Trigger['status'], Tone> = {
  confirmed: 'high',
  suspected: 'moderate',
  tolerated: 'low',
  untested: 'unknown',
};

interface TriggerDescription {
  label: string;
  /** The name as it is written inside a sentence. */
  inlineLabel: string;
  artwork: string;
  /** The foods that explain a FODMAP group. */
  examples?: string;
}

export function describeTrigger(index: FoodIndex, name: string): TriggerDescription {
  const group = FODMAP_GROUP_IDS.find((id) => id === name);
  if (group) return { ...FODMAP_GROUPS[group], inlineLabel: group === 'gos' ? 'GOS' : group };
  const food = findFood(index, findTriggerClass(index, name)?.examples[0] ?? name);
  return {
    label: capitalizeText(name),
    inlineLabel: name.toLowerCase(),
    artwork: food?.artwork ?? 'fork-and-knife-with-plate',
  };
}

/** Returns true for "beans" and "Fructans", but not for "hummus", "watercress" or "GOS". */
export function isPluralLabel(label: string): boolean {
  return /[^su]s$/.test(label);
}
