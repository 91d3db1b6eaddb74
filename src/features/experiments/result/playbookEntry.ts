import { type Trigger, zTrigger } from '@/api';
import { formatDate } from '@/time/format';

import type { ExperimentDetails } from '../experimentDetails';
import { formatMean } from '../labels';
import type { Verdict } from '../outcome';

const STATUS_BY_VERDICT: Record<Verdict, Trigger['status']> = {
  trigger: 'confirmed',
  tolerated: 'tolerated',
  unclear: 'suspected',
};

/** Returns the experiment's trigger with the verdict's status, and a line above its evidence. */
export function applyVerdict({ trigger, verdict, means, endDate }: ExperimentDetails): Trigger {
  if (!verdict || !means) return trigger;
  const prefix = `Experiment ending ${formatDate(endDate, 'shortWithYear')}:`;
  const line = `${prefix} symptoms averaged ${formatMean(means.baseline)} without it, then ${formatMean(means.challenge)}.`;
  const otherLines = trigger.evidence.split('\n').filter((other) => !other.startsWith(prefix));
  // Evidence with no room for the line stays as the user wrote it.
  const evidence = zTrigger.shape.evidence
    .catch(trigger.evidence)
    .parse([line, ...otherLines].join('\n').trim());
  return { ...trigger, status: STATUS_BY_VERDICT[verdict], evidence };
}
