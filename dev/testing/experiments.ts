import type { ExperimentDay } from '@/api';
import { getPhase } from '@/features/experiments/schedule';
import { addCalendarDays, getLocalDate } from '@/time/localDate';

import { buildRecord, type TestRecord } from './records';

export const TRIGGER_SEVERITIES = [2, 2, 2, 5, 5, 4, 4];

export interface ExperimentOptions {
  triggerName?: string;
  timeZone?: string;
  /** The day that the experiment is on today. */
  dayIndex: number;
  /** From day 1. Null is a day with no check-in. */
  severities?: (number | null)[];
  /** Further fields of a check-in, by day index. */
  checkInFields?: Record<number, Partial<ExperimentDay>>;
}

export function buildCheckIn(
  experimentId: string,
  dayIndex: number,
  fields: Partial<ExperimentDay>,
): TestRecord<'experiment-days'> {
  return buildRecord('experiment-days', {
    experimentId,
    dayIndex,
    phase: getPhase(dayIndex),
    ...fields,
  });
}

/** Builds a trigger, its experiment and the check-ins, with the path of the experiment's screen. */
export function buildExperiment(options: ExperimentOptions) {
  const { triggerName = 'garlic', timeZone = 'UTC', severities = [], checkInFields } = options;
  const trigger = buildRecord('triggers', { name: triggerName });
  const startDate = addCalendarDays(getLocalDate(new Date()), 1 - options.dayIndex);
  const experiment = buildRecord('experiments', { triggerId: trigger.id, startDate, timeZone });
  const checkIns = severities.flatMap((severity, index) =>
    severity === null
      ? []
      : buildCheckIn(experiment.id, index + 1, { severity, ...checkInFields?.[index + 1] }),
  );
  const records: TestRecord[] = [trigger, experiment, ...checkIns];
  return { records, path: `/experiments/${experiment.id}` };
}
