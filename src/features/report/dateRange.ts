import { formatDate } from '@/time/format';
import { addCalendarDays, countDaysBetween, type LocalDate } from '@/time/localDate';

/** Both dates are included. */
export interface DateRange {
  from: LocalDate;
  to: LocalDate;
}

export const DEFAULT_DAY_COUNT = 30;
export const MAX_DAY_COUNT = 180;

export function getRecentRange(dayCount: number, today: LocalDate): DateRange {
  return { from: addCalendarDays(today, 1 - dayCount), to: today };
}

export function countDays({ from, to }: DateRange): number {
  return countDaysBetween(from, to) + 1;
}

/** Returns the message that users see, or undefined if `range` is valid. */
export function findRangeError(range: DateRange, today: LocalDate): string | undefined {
  if (range.to > today) return "The end date can't be in the future.";
  if (range.from > range.to) return "The start date can't be after the end date.";
  const dayCount = countDays(range);
  if (dayCount <= MAX_DAY_COUNT) return undefined;
  return `A report covers up to ${MAX_DAY_COUNT} days. This range has ${dayCount}.`;
}

export function formatRange({ from, to }: DateRange): string {
  const end = formatDate(to, 'shortWithYear');
  if (from === to) return end;
  const isSameYear = from.slice(0, 4) === to.slice(0, 4);
  return `${formatDate(from, isSameYear ? 'short' : 'shortWithYear')} – ${end}`;
}
