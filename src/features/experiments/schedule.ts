// The days and phases of an experiment. schedule.py has the same rules.
import { addMinutes } from 'date-fns';

import type { Experiment, ExperimentDay } from '@/api';
import {
  addCalendarDays,
  combineDateAndTime,
  countDaysBetween,
  getLocalDate,
  type LocalDate,
} from '@/time/localDate';

export type Phase = ExperimentDay['phase'];

type Schedule = Pick<Experiment, 'startDate' | 'timeZone'>;

// Every time zone's offset is a multiple of the step, up to the maximum.
const MAX_UTC_OFFSET_MINUTES = 14 * 60;
const UTC_OFFSET_STEP_MINUTES = 15;

export const DAY_COUNT = 7;
export const DAY_INDEXES = [1, 2, 3, 4, 5, 6, 7];

export const PHASE_RANGES = [
  { phase: 'eliminate', firstDay: 1, lastDay: 3 },
  { phase: 'reintroduce', firstDay: 4, lastDay: 5 },
  { phase: 'observe', firstDay: 6, lastDay: 7 },
] as const;

export function getPhase(dayIndex: number): Phase {
  return PHASE_RANGES.find(({ lastDay }) => dayIndex <= lastDay)?.phase ?? 'observe';
}

// Constructing a formatter costs far more than using one.
const formatterByTimeZone: Record<string, Intl.DateTimeFormat> = {};

/** Formats numeric fields only: Hermes does not reliably support `timeZoneName: 'longOffset'`. */
function getDateInTimeZone(time: Date, timeZone: string): LocalDate {
  try {
    formatterByTimeZone[timeZone] ??= new Intl.DateTimeFormat('en-US', {
      timeZone,
      year: 'numeric',
      month: '2-digit',
      day: '2-digit',
    });
  } catch {
    // Another phone may have used a zone name that this phone's system does not list.
    return getLocalDate(time);
  }
  const [month, day, year] = formatterByTimeZone[timeZone].format(time).split('/');
  return `${year}-${month}-${day}`;
}

/** Counts in the experiment's time zone: below 1 before it starts, and above 7 after it ends. */
export function getDayIndex({ startDate, timeZone }: Schedule, now: Date): number {
  return countDaysBetween(startDate, getDateInTimeZone(now, timeZone)) + 1;
}

/** Returns the midnight that ends day `dayIndex` in the experiment's time zone. */
export function getDayEndTime(schedule: Schedule, dayIndex: number): Date {
  const nextDate = addCalendarDays(schedule.startDate, dayIndex);
  let time = combineDateAndTime(nextDate, '00:00', MAX_UTC_OFFSET_MINUTES);
  while (getDayIndex(schedule, time) <= dayIndex) time = addMinutes(time, UTC_OFFSET_STEP_MINUTES);
  return time;
}
