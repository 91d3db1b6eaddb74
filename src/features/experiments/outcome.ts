// The state and verdict of an experiment. outcome.py has the same rules.
import type { Experiment, ExperimentDay, Trigger } from '@/api';

import { DAY_COUNT, DAY_INDEXES, getPhase } from './schedule';

export type ExperimentState = Experiment['state'];
export type Verdict = NonNullable<Experiment['verdict']>;
type CheckIn = Pick<ExperimentDay, 'dayIndex' | 'severity' | 'adhered'>;

export interface Outcome {
  state: ExperimentState;
  /** Null unless `state` is "completed". */
  verdict: Verdict | null;
}

export interface SeverityMeans {
  /** The mean of the recorded days from 1 to 3. */
  baseline: number;
  /** The mean of the recorded days from 4 to 7. */
  challenge: number;
  change: number;
}

/** The status that "Add to playbook" gives the tested trigger. */
export const STATUS_BY_VERDICT: Record<Verdict, Trigger['status']> = {
  trigger: 'confirmed',
  tolerated: 'tolerated',
  unclear: 'suspected',
};

const MAX_MISSED_DAY_COUNT = 1;
export const MAX_NON_ADHERENT_DAY_COUNT = 1;
const MIN_TRIGGER_RISE = 2;
const MAX_TOLERATED_CHANGE = 1;

function sumSeverities(checkIns: readonly CheckIn[]) {
  return { sum: checkIns.reduce((sum, day) => sum + day.severity, 0), count: checkIns.length };
}

/** The change is an integer fraction: a float mean misclassifies a rise of exactly 2. */
function comparePeriods(checkIns: readonly CheckIn[]) {
  const baseline = sumSeverities(checkIns.filter((day) => getPhase(day.dayIndex) === 'eliminate'));
  const challenge = sumSeverities(checkIns.filter((day) => getPhase(day.dayIndex) !== 'eliminate'));
  const numerator = challenge.sum * baseline.count - baseline.sum * challenge.count;
  return { baseline, challenge, numerator, denominator: baseline.count * challenge.count };
}

/** Returns null until both periods have a check-in. */
export function computeMeans(checkIns: readonly CheckIn[]): SeverityMeans | null {
  const { baseline, challenge, numerator, denominator } = comparePeriods(checkIns);
  if (denominator === 0) return null;
  return {
    baseline: baseline.sum / baseline.count,
    challenge: challenge.sum / challenge.count,
    change: numerator / denominator,
  };
}

export function countNonAdherentDays(checkIns: readonly CheckIn[]): number {
  return checkIns.filter((day) => !day.adhered).length;
}

/** Lists the days before `dayIndex` that have no check-in. */
export function listMissedDays(checkIns: readonly CheckIn[], dayIndex: number): number[] {
  return DAY_INDEXES.filter(
    (index) => index < dayIndex && !checkIns.some((day) => day.dayIndex === index),
  );
}

function computeVerdict(checkIns: readonly CheckIn[]): Verdict {
  if (countNonAdherentDays(checkIns) > MAX_NON_ADHERENT_DAY_COUNT) return 'unclear';
  const { numerator, denominator } = comparePeriods(checkIns);
  if (numerator >= MIN_TRIGGER_RISE * denominator) return 'trigger';
  return Math.abs(numerator) <= MAX_TOLERATED_CHANGE * denominator ? 'tolerated' : 'unclear';
}

export function computeOutcome(
  checkIns: readonly CheckIn[],
  dayIndex: number,
  isAbandoned: boolean,
): Outcome {
  if (isAbandoned) return { state: 'abandoned', verdict: null };
  const isFinished = dayIndex > DAY_COUNT || checkIns.some((day) => day.dayIndex === DAY_COUNT);
  const missedDays = listMissedDays(checkIns, isFinished ? DAY_COUNT + 1 : dayIndex);
  if (missedDays.length > MAX_MISSED_DAY_COUNT) return { state: 'inconclusive', verdict: null };
  if (!isFinished) return { state: 'active', verdict: null };
  return { state: 'completed', verdict: computeVerdict(checkIns) };
}
