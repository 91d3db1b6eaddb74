import { addDays, differenceInCalendarDays, format, parseISO } from 'date-fns';

import { readChangedWallClockMs } from './timeZone';

/** A calendar date as `YYYY-MM-DD`. These sort and compare as strings. */
export type LocalDate = string;
/** A wall-clock time as `HH:mm`. */
export type TimeOfDay = string;

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;

/** Returns the device's UTC offset at `time`, positive east of Greenwich. */
export function getUtcOffsetMinutes(time: Date): number {
  const wallClockMs = readChangedWallClockMs(time);
  // Subtracting from 0 avoids -0 in UTC.
  if (wallClockMs === null) return 0 - time.getTimezoneOffset();
  return wallClockMs / MINUTE_MS - Math.floor(time.getTime() / MINUTE_MS);
}

/** A wall-clock time that a clock change skips or repeats takes the offset before the change. */
function findUtcOffsetMinutes(wallClockMs: number): number {
  const earlierOffset = getUtcOffsetMinutes(new Date(wallClockMs - 24 * HOUR_MS));
  const laterOffset = getUtcOffsetMinutes(new Date(wallClockMs + 24 * HOUR_MS));
  const isInEffect = (offset: number) =>
    getUtcOffsetMinutes(new Date(wallClockMs - offset * MINUTE_MS)) === offset;
  return [earlierOffset, laterOffset].find(isInEffect) ?? earlierOffset;
}

/** Returns a Date whose UTC fields are the wall-clock time at `utcOffsetMinutes`. */
export function shiftToWallClock(time: Date | string, utcOffsetMinutes?: number): Date {
  const instant = new Date(time);
  const offsetMinutes = utcOffsetMinutes ?? getUtcOffsetMinutes(instant);
  return new Date(instant.getTime() + offsetMinutes * MINUTE_MS);
}

/** Returns the date of `time` at `utcOffsetMinutes`, or in the device's zone without it. */
export function getLocalDate(time: Date | string, utcOffsetMinutes?: number): LocalDate {
  return shiftToWallClock(time, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function getTimeOfDay(time: Date | string, utcOffsetMinutes?: number): TimeOfDay {
  return shiftToWallClock(time, utcOffsetMinutes).toISOString().slice(11, 16);
}

/** Returns the instant of a wall-clock time at `utcOffsetMinutes`, or in the device's zone. */
export function combineDateAndTime(
  date: LocalDate,
  timeOfDay: TimeOfDay,
  utcOffsetMinutes?: number,
): Date {
  const wallClockMs = Date.parse(`${date}T${timeOfDay}:00Z`);
  const offsetMinutes = utcOffsetMinutes ?? findUtcOffsetMinutes(wallClockMs);
  return new Date(wallClockMs - offsetMinutes * MINUTE_MS);
}

/** Returns `time` in ISO 8601 with the device's offset, such as `2027-01-08T09:30:00+05:30`. */
export function formatLocalTimestamp(time: Date): string {
  const offsetMinutes = getUtcOffsetMinutes(time);
  const wallClock = shiftToWallClock(time, offsetMinutes).toISOString().slice(0, 19);
  const offset = getTimeOfDay(new Date(0), Math.abs(offsetMinutes));
  return `${wallClock}${offsetMinutes < 0 ? '-' : '+'}${offset}`;
}

export function addCalendarDays(date: LocalDate, dayCount: number): LocalDate {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns the number of midnights from `fromDate` to `toDate`, negative if `toDate` is earlier. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return differenceInCalendarDays(parseISO(toDate), parseISO(fromDate));
}

/** Lists the dates from `fromDate` to `toDate`, both included. */
export function listDates(fromDate: LocalDate, toDate: LocalDate): LocalDate[] {
  const length = countDaysBetween(fromDate, toDate) + 1;
  return Array.from({ length }, (_, index) => addCalendarDays(fromDate, index));
}

/** `firstWeekday` is 0 for Sunday to 6 for Saturday. */
export function getWeekStart(date: LocalDate, firstWeekday: number): LocalDate {
  return addCalendarDays(date, -((parseISO(date).getDay() - firstWeekday + 7) % 7));
}
