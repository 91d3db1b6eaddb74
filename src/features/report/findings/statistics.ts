import type { Flare } from '@/api';
import type { LogEntry } from '@/features/journal';
import { type Symptom, SYMPTOMS } from '@/features/symptoms';
import { addCalendarDays, getLocalDate, listDates, type LocalDate } from '@/time/localDate';

import type { ReportRecords } from '../reportRecords';

export const WEEK_DAY_COUNT = 7;

export interface Day {
  date: LocalDate;
  entries: LogEntry[];
  /** 0 on a day with no flare. */
  worstSeverity: number;
}

export interface Statistics {
  /** Every day of the range, oldest first. */
  days: Day[];
  loggedDays: Day[];
  flares: Flare[];
  flareDayCount: number;
  /** Counted from the first logged day. Null if that leaves less than a week. */
  flareDaysPerWeek: number | null;
  stressLevels: number[];
  /** Most frequent first. */
  symptomCounts: { symptom: Symptom; count: number }[];
  /** From flares and from check-ins. */
  stoolForms: number[];
}

function listFlares(entries: LogEntry[]): Flare[] {
  return entries.filter((entry) => entry.collection === 'flares').map(({ record }) => record);
}

function listDays({ range, entries }: ReportRecords): Day[] {
  const entriesByDate = new Map<LocalDate, LogEntry[]>(
    listDates(range.from, range.to).map((date) => [date, []]),
  );
  for (const entry of entries) {
    entriesByDate.get(getLocalDate(entry.timestamp, entry.record.utcOffsetMinutes))?.push(entry);
  }
  return [...entriesByDate].map(([date, dayEntries]) => ({
    date,
    entries: dayEntries,
    worstSeverity: Math.max(0, ...listFlares(dayEntries).map((flare) => flare.severity)),
  }));
}

function listCheckInStoolForms({ range, experiments }: ReportRecords): number[] {
  return experiments.flatMap(({ startDate, checkIns }) =>
    checkIns.flatMap(({ dayIndex, stoolForm }) => {
      const date = addCalendarDays(startDate, dayIndex - 1);
      return stoolForm !== null && date >= range.from && date <= range.to ? [stoolForm] : [];
    }),
  );
}

export function countFlareDays(days: Day[]): number {
  return days.filter((day) => day.worstSeverity > 0).length;
}

/** The days before the first entry are left out, since they would count as free of flares. */
function computeFlareDaysPerWeek(days: Day[]): number | null {
  const firstIndex = days.findIndex((day) => day.entries.length > 0);
  const dayCount = firstIndex < 0 ? 0 : days.length - firstIndex;
  return dayCount < WEEK_DAY_COUNT ? null : (countFlareDays(days) * WEEK_DAY_COUNT) / dayCount;
}

export function computeStatistics(records: ReportRecords): Statistics {
  const days = listDays(records);
  const flares = listFlares(records.entries);
  return {
    days,
    loggedDays: days.filter((day) => day.entries.length > 0),
    flares,
    flareDayCount: countFlareDays(days),
    flareDaysPerWeek: computeFlareDaysPerWeek(days),
    stressLevels: records.entries
      .filter((entry) => entry.collection === 'stress-entries')
      .map(({ record }) => record.level),
    symptomCounts: SYMPTOMS.map((symptom) => ({
      symptom,
      count: flares.filter((flare) => flare.symptoms.includes(symptom)).length,
    })).sort((first, second) => second.count - first.count),
    stoolForms: [
      ...flares.flatMap((flare) => flare.stoolForm ?? []),
      ...listCheckInStoolForms(records),
    ],
  };
}
