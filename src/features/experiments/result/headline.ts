import { capitalizeText } from '@/design-system';
import { isPluralLabel } from '@/features/triggers';

import type { Outcome } from '../outcome';

/** `food` is the trigger's name as it is written inside a sentence. */
export function getHeadline({ state, verdict }: Outcome, food: string): string {
  const subject = `${capitalizeText(food)} ${isPluralLabel(food) ? 'look' : 'looks'}`;
  if (verdict === 'trigger') return `${subject} like a trigger`;
  if (verdict === 'tolerated') return `${subject} well tolerated`;
  if (verdict === 'unclear') return `The result for ${food} is unclear`;
  return `Your ${food} experiment ${state === 'abandoned' ? 'ended early' : 'was inconclusive'}`;
}
