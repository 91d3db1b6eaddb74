import { capitalizeText } from '@/design-system';

import type { Outcome } from '../outcome';

// Matches "beans" and "fructans", but not "hummus", "watercress" or "GOS".
const PLURAL_ENDING = /[^su]s$/;

/** `food` is the trigger's name as it is written inside a sentence. */
export function getHeadline({ state, verdict }: Outcome, food: string): string {
  const subject = `${capitalizeText(food)} ${PLURAL_ENDING.test(food) ? 'look' : 'looks'}`;
  if (verdict === 'trigger') return `${subject} like a trigger`;
  if (verdict === 'tolerated') return `${subject} well tolerated`;
  if (verdict === 'unclear') return `The result for ${food} is unclear`;
  return `Your ${food} experiment ${state === 'abandoned' ? 'ended early' : 'was inconclusive'}`;
}
