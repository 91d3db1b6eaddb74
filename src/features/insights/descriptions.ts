/** Insights in words, for captions and as the charts' text alternatives. */

import { formatCount } from '@/design-system';

import type { DaySummary, PeriodSummary } from './statistics';

export function describeFlares({ isLogged, flareCount, maxSeverity }: DaySummary): string {
  if (!isLogged) return 'Not logged';
  if (flareCount === 0) return 'No flares';
  if (flareCount === 1) return `1 flare, ${maxSeverity} of 10`;
  return `${flareCount} flares, worst ${maxSeverity} of 10`;
}

export function describeStress({ maxStress }: DaySummary): string {
  return maxStress === null ? 'Not logged' : `Stress ${maxStress} of 5`;
}

export function describeDay(day: DaySummary): string {
  const parts = [describeFlares(day)];
  if (day.maxStress !== null) parts.push(describeStress(day));
  return parts.join(' · ');
}

export function describeLoggedDays({ loggedDayCount, flareFreeDayCount }: PeriodSummary): string {
  return `No flares on ${flareFreeDayCount} of ${formatCount(loggedDayCount, 'logged day')}`;
}

/** States the logged days too, because fewer flares can just mean fewer logs. */
export function describePreviousPeriod({
  period,
  flareCount,
  loggedDayCount,
}: PeriodSummary): string {
  if (loggedDayCount === 0) return `Nothing logged the ${period.unit} before`;
  const days = formatCount(loggedDayCount, 'logged day');
  return `The ${period.unit} before: ${formatCount(flareCount, 'flare')} in ${days}`;
}
