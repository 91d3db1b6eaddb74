import type { Experiment, ExperimentDay, Trigger } from '@/api';
import type { RecordStore } from '@/sync';
import { addCalendarDays, type LocalDate } from '@/time/localDate';

import {
  computeMeans,
  computeOutcome,
  countNonAdherentDays,
  type Outcome,
  type SeverityMeans,
} from './outcome';
import { DAY_COUNT, getDayIndex } from './schedule';

/** An experiment with its state and verdict as computed on this phone. */
export interface ExperimentDetails extends Outcome {
  id: string;
  /** The stored record, whose state and verdict may be outdated. */
  record: Experiment;
  trigger: Trigger;
  /** Ordered by `dayIndex`. */
  checkIns: ExperimentDay[];
  startDate: LocalDate;
  /** The date of day 7. */
  endDate: LocalDate;
  /** The current day in the experiment's time zone: below 1 before it starts, above 7 after. */
  dayIndex: number;
  todayCheckIn: ExperimentDay | null;
  means: SeverityMeans | null;
  nonAdherentDayCount: number;
  /** The server's summary, or null if it has none for this state and verdict. */
  summary: string | null;
}

export interface ExperimentRecords {
  experiments: Experiment[];
  checkIns: ExperimentDay[];
  triggers: Trigger[];
}

/** The collections that `readExperiments` reads, for `useLocalQuery`. */
export const EXPERIMENT_COLLECTIONS = ['experiments', 'experiment-days', 'triggers'] as const;

/** A finished experiment stays finished once another has started, even if a check-in arrives. */
function isSuperseded(experiment: Experiment, experiments: Experiment[]): boolean {
  if (experiment.state === 'active') return false;
  return experiments
    .filter((other) => other.state !== 'abandoned')
    .some((other) => other.state === 'active' || other.startDate > experiment.startDate);
}

function buildDetails(
  record: Experiment,
  trigger: Trigger,
  stored: ExperimentRecords,
  now: Date,
): ExperimentDetails {
  const checkIns = stored.checkIns
    .filter((day) => day.experimentId === record.id)
    .sort((first, second) => first.dayIndex - second.dayIndex);
  const dayIndex = getDayIndex(record, now);
  const outcome = computeOutcome(
    checkIns,
    isSuperseded(record, stored.experiments) ? DAY_COUNT + 1 : dayIndex,
    record.state === 'abandoned',
  );
  const isRecordCurrent = record.state === outcome.state && record.verdict === outcome.verdict;
  return {
    ...outcome,
    id: record.id,
    record,
    trigger,
    checkIns,
    startDate: record.startDate,
    endDate: addCalendarDays(record.startDate, DAY_COUNT - 1),
    dayIndex,
    todayCheckIn: checkIns.find((day) => day.dayIndex === dayIndex) ?? null,
    means: computeMeans(checkIns),
    nonAdherentDayCount: countNonAdherentDays(checkIns),
    summary: isRecordCurrent ? record.summary : null,
  };
}

function compareNewestFirst(first: Experiment, second: Experiment): number {
  return (
    Date.parse(second.startDate) - Date.parse(first.startDate) ||
    Date.parse(second.updatedAt) - Date.parse(first.updatedAt)
  );
}

/** Returns every experiment as of `now`, newest first. */
export function buildExperiments(stored: ExperimentRecords, now: Date): ExperimentDetails[] {
  return [...stored.experiments].sort(compareNewestFirst).flatMap((record) => {
    // A pull can deliver an experiment one page before its trigger.
    const trigger = stored.triggers.find(({ id }) => id === record.triggerId);
    return trigger ? [buildDetails(record, trigger, stored, now)] : [];
  });
}

export async function readExperimentRecords(records: RecordStore): Promise<ExperimentRecords> {
  const [experiments, checkIns, triggers] = await Promise.all([
    records.listRecords('experiments'),
    records.listRecords('experiment-days'),
    records.listRecords('triggers'),
  ]);
  return { experiments, checkIns, triggers };
}

/** Reads every experiment as of `now`, newest first. */
export async function readExperiments(
  records: RecordStore,
  now: Date,
): Promise<ExperimentDetails[]> {
  return buildExperiments(await readExperimentRecords(records), now);
}
