/** Dates and times as users see them, in the device's locale. */

import {
  countDaysBetween,
  getLocalDate,
  type LocalDate,
  shiftToWallClock,
  type TimeOfDay,
} from './localDate';

const FORMATS = {
  time: { hour: 'numeric', minute: '2-digit' },
  weekdayInitial: { weekday: 'narrow' },
  weekday: { weekday: 'long' },
  short: { day: 'numeric', month: 'short' },
  shortWithWeekday: { weekday: 'short', day: 'numeric', month: 'short' },
  shortWithYear: { day: 'numeric', month: 'short', year: 'numeric' },
  long: { day: 'numeric', month: 'long' },
  longWithWeekday: { weekday: 'long', day: 'numeric', month: 'long' },
  month: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

type FormatName = keyof typeof FORMATS;

// Constructing a formatter costs far more than using one.
const formatters: Partial<Record<FormatName, Intl.DateTimeFormat>> = {};

function formatWallClock(wallClock: Date, name: FormatName): string {
  formatters[name] ??= new Intl.DateTimeFormat(undefined, { ...FORMATS[name], timeZone: 'UTC' });
  return formatters[name].format(wallClock);
}

export function formatDate(date: LocalDate, name: Exclude<FormatName, 'time'> = 'long'): string {
  return formatWallClock(new Date(`${date}T00:00:00Z`), name);
}

/** Formats `time` at `utcOffsetMinutes`, or in the device's zone without it. */
export function formatTime(time: Date | string, utcOffsetMinutes?: number): string {
  return formatWallClock(shiftToWallClock(time, utcOffsetMinutes), 'time');
}

export function formatTimeOfDay(timeOfDay: TimeOfDay): string {
  return formatTime(`2000-01-01T${timeOfDay}:00Z`, 0);
}

export function formatRelativeDate(date: LocalDate, today: LocalDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'Today';
  if (dayCount === -1) return 'Yesterday';
  if (dayCount === 1) return 'Tomorrow';
  const isSameYear = date.slice(0, 4) === today.slice(0, 4);
  return formatDate(date, isSameYear ? 'shortWithWeekday' : 'shortWithYear');
}

/** Returns, for example, "Yesterday, 20:15", at `utcOffsetMinutes` or in the device's zone. */
export function formatRelativeDateTime(
  time: Date | string,
  today: LocalDate,
  utcOffsetMinutes?: number,
): string {
  const date = formatRelativeDate(getLocalDate(time, utcOffsetMinutes), today);
  return `${date}, ${formatTime(time, utcOffsetMinutes)}`;
}

// Hermes has no Intl.DateTimeFormat.prototype.formatRange.
export function formatDateRange(fromDate: LocalDate, toDate: LocalDate): string {
  return `${formatDate(fromDate, 'short')} – ${formatDate(toDate, 'short')}`;
}
