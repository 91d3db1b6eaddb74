import type { Trigger } from '@/api';
import type { Tone } from '@/design-system';
import { containsTrigger, type FoodIndex, type MealText, resolveContents } from '@/features/foods';
import { STATUS_TONES } from '@/features/triggers';

/** A trigger that screens point out in food: under test, confirmed or suspected. */
export interface TriggerFlag {
  trigger: Trigger;
  label: 'under test' | 'confirmed trigger' | 'suspected trigger';
  shortLabel: 'under test' | 'trigger' | 'suspected';
  tone: Tone;
}

const APPEARANCES = {
  tested: { label: 'under test', shortLabel: 'under test', tone: 'experiment' },
  confirmed: { label: 'confirmed trigger', shortLabel: 'trigger', tone: STATUS_TONES.confirmed },
  suspected: { label: 'suspected trigger', shortLabel: 'suspected', tone: STATUS_TONES.suspected },
} as const;

/** Returns the trigger under test, then the confirmed ones, then the suspected ones. */
export function buildTriggerFlags(
  triggers: readonly Trigger[],
  testedTriggerId: string | undefined,
): TriggerFlag[] {
  return Object.entries(APPEARANCES).flatMap(([kind, appearance]) =>
    triggers
      .filter(({ id, status }) => (id === testedTriggerId ? 'tested' : status) === kind)
      .map((trigger) => ({ trigger, ...appearance })),
  );
}

export function filterFlagsInMeal(
  index: FoodIndex,
  flags: readonly TriggerFlag[],
  meal: MealText,
): TriggerFlag[] {
  const contents = resolveContents(index, meal);
  return flags.filter(({ trigger }) => containsTrigger(index, contents, trigger.name));
}
