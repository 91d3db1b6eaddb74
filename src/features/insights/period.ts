import { getDaysInMonth, parseISO } from 'date-fns';

import { formatDate, formatDateRange } from '@/time/format';
import { addCalendarDays, getWeekStart, type LocalDate } from '@/time/localDate';

export type PeriodUnit = 'week' | 'month';

export interface Period {
  unit: PeriodUnit;
  fromDate: LocalDate;
  /** Inclusive. */
  toDate: LocalDate;
}

/** Returns the calendar week or month that contains `date`. */
export function getPeriod(unit: PeriodUnit, date: LocalDate, firstWeekday: number): Period {
  if (unit === 'week') {
    const fromDate = getWeekStart(date, firstWeekday);
    return { unit, fromDate, toDate: addCalendarDays(fromDate, 6) };
  }
  const month = date.slice(0, 7);
  return { unit, fromDate: `${month}-01`, toDate: `${month}-${getDaysInMonth(parseISO(date))}` };
}

export function getPreviousPeriod({ unit, fromDate }: Period, firstWeekday: number): Period {
  return getPeriod(unit, addCalendarDays(fromDate, -1), firstWeekday);
}

export function getNextPeriod({ unit, toDate }: Period, firstWeekday: number): Period {
  return getPeriod(unit, addCalendarDays(toDate, 1), firstWeekday);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

export function formatPeriod({ unit, fromDate, toDate }: Period, today: LocalDate): string {
  if (unit === 'month') return formatDate(fromDate, 'month');
  const isPastYear = toDate.slice(0, 4) < today.slice(0, 4);
  if (!isPastYear) return formatDateRange(fromDate, toDate);
  return `${formatDate(fromDate, 'short')} – ${formatDate(toDate, 'shortWithYear')}`;
}
