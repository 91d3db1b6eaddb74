import type { Tone } from '@/design-system';

import type { ExperimentState, Outcome, Verdict } from './outcome';
import { DAY_COUNT, type Phase } from './schedule';

export const ALREADY_ACTIVE_MESSAGE = 'Finish or end your current experiment';

export const STATE_LABELS: Record<ExperimentState, string> = {
  active: 'In progress',
  completed: 'Completed',
  abandoned: 'Ended early',
  inconclusive: 'Inconclusive',
};

const VERDICT_LABELS: Record<Verdict, string> = {
  trigger: 'Trigger',
  tolerated: 'Tolerated',
  unclear: 'Unclear',
};

export const VERDICT_TONES: Record<Verdict, Tone> = {
  trigger: 'high',
  tolerated: 'low',
  unclear: 'moderate',
};

export const PHASE_LABELS: Record<Phase, string> = {
  eliminate: 'Leave it out',
  reintroduce: 'Bring it back',
  observe: 'Watch',
};

/** Returns the badge for an outcome: its verdict, or its state if it has none. */
export function describeOutcome({ state, verdict }: Outcome): { label: string; tone: Tone } {
  if (verdict) return { label: VERDICT_LABELS[verdict], tone: VERDICT_TONES[verdict] };
  return { label: STATE_LABELS[state], tone: state === 'active' ? 'experiment' : 'unknown' };
}

export function formatDayIndex(dayIndex: number): string {
  return dayIndex < 1 ? 'Starts tomorrow' : `Day ${dayIndex} of ${DAY_COUNT}`;
}

export function formatMean(mean: number): string {
  return mean.toFixed(1);
}

/** Returns, for example, "+2.5", "−0.3" or "0.0". */
export function formatChange(change: number): string {
  if (change === 0) return formatMean(change);
  return `${change > 0 ? '+' : '−'}${formatMean(Math.abs(change))}`;
}
