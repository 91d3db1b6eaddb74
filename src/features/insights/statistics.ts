import type { Flare, Meal, StressEntry } from '@/api';
import { computeMean, type Symptom } from '@/features/symptoms';
import type { RecordStore } from '@/sync';
import { getLocalDate, listDates, type LocalDate, shiftToWallClock } from '@/time/localDate';

import type { Period } from './period';

export const DAY_PART_HOURS = 6;
const DAY_PARTS = [
  { label: 'Morning', startHour: 6 },
  { label: 'Afternoon', startHour: 12 },
  { label: 'Evening', startHour: 18 },
  { label: 'Night', startHour: 0 },
];

export interface PeriodLogs {
  meals: Pick<Meal, 'eatenAt' | 'utcOffsetMinutes'>[];
  flares: Pick<Flare, 'startedAt' | 'utcOffsetMinutes' | 'severity' | 'symptoms'>[];
  stressEntries: Pick<StressEntry, 'at' | 'utcOffsetMinutes' | 'level'>[];
}

export interface DaySummary {
  date: LocalDate;
  /** Whether the day has any entry. Without one, zero flares means unknown. */
  isLogged: boolean;
  flareCount: number;
  maxSeverity: number | null;
  maxStress: number | null;
}

export interface PeriodSummary {
  period: Period;
  days: DaySummary[];
  loggedDayCount: number;
  flareFreeDayCount: number;
  flareCount: number;
  meanSeverity: number | null;
  meanStress: number | null;
  /** Only the symptoms that occurred, most frequent first. */
  symptomCounts: { symptom: Symptom; flareCount: number }[];
  dayParts: { label: string; startHour: number; flareCount: number }[];
}

function computeMax(values: number[]): number | null {
  return values.length === 0 ? null : Math.max(...values);
}

function groupByDate<Log extends { utcOffsetMinutes: number }>(
  logs: Log[],
  getTimestamp: (log: Log) => string,
): Record<LocalDate, Log[]> {
  const logsByDate: Record<LocalDate, Log[]> = {};
  for (const log of logs) {
    const date = getLocalDate(getTimestamp(log), log.utcOffsetMinutes);
    logsByDate[date] ??= [];
    logsByDate[date].push(log);
  }
  return logsByDate;
}

function summarizeDays(period: Period, logs: PeriodLogs): DaySummary[] {
  const mealsByDate = groupByDate(logs.meals, (meal) => meal.eatenAt);
  const flaresByDate = groupByDate(logs.flares, (flare) => flare.startedAt);
  const stressByDate = groupByDate(logs.stressEntries, (entry) => entry.at);
  return listDates(period.fromDate, period.toDate).map((date) => {
    const meals = mealsByDate[date] ?? [];
    const flares = flaresByDate[date] ?? [];
    const stressEntries = stressByDate[date] ?? [];
    return {
      date,
      isLogged: meals.length + flares.length + stressEntries.length > 0,
      flareCount: flares.length,
      maxSeverity: computeMax(flares.map((flare) => flare.severity)),
      maxStress: computeMax(stressEntries.map((entry) => entry.level)),
    };
  });
}

function countSymptoms(flares: PeriodLogs['flares']): PeriodSummary['symptomCounts'] {
  return [...new Set(flares.flatMap((flare) => flare.symptoms))]
    .map((symptom) => ({
      symptom,
      flareCount: flares.filter((flare) => flare.symptoms.includes(symptom)).length,
    }))
    .sort((first, second) => second.flareCount - first.flareCount);
}

function countDayParts(flares: PeriodLogs['flares']): PeriodSummary['dayParts'] {
  const startHours = flares.map((flare) => {
    const hour = shiftToWallClock(flare.startedAt, flare.utcOffsetMinutes).getUTCHours();
    return hour - (hour % DAY_PART_HOURS);
  });
  return DAY_PARTS.map((part) => ({
    ...part,
    flareCount: startHours.filter((startHour) => startHour === part.startHour).length,
  }));
}

/** `logs` must hold only entries whose local date is within `period`. */
export function summarizePeriod(period: Period, logs: PeriodLogs): PeriodSummary {
  const days = summarizeDays(period, logs);
  const loggedDays = days.filter((day) => day.isLogged);
  return {
    period,
    days,
    loggedDayCount: loggedDays.length,
    flareFreeDayCount: loggedDays.filter((day) => day.flareCount === 0).length,
    flareCount: logs.flares.length,
    meanSeverity: computeMean(logs.flares.map((flare) => flare.severity)),
    meanStress: computeMean(logs.stressEntries.map((entry) => entry.level)),
    symptomCounts: countSymptoms(logs.flares),
    dayParts: countDayParts(logs.flares),
  };
}

/** Reads through the date index, so the cost depends on `period` and not on the journal's size. */
export async function readPeriodSummary(
  records: Pick<RecordStore, 'listRecords'>,
  period: Period,
): Promise<PeriodSummary> {
  const [meals, flares, stressEntries] = await Promise.all([
    records.listRecords('meals', period),
    records.listRecords('flares', period),
    records.listRecords('stress-entries', period),
  ]);
  return summarizePeriod(period, { meals, flares, stressEntries });
}
