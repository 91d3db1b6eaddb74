import { formatCount, formatList } from '@/design-system/wording';
import { SYMPTOM_LABELS } from '@/features/symptoms';

import { countFlareDays, type Day, type Statistics, WEEK_DAY_COUNT } from './statistics';

function describeFlares({ flares, flareDayCount, loggedDays, symptomCounts }: Statistics): string {
  const loggedText = formatCount(loggedDays.length, 'logged day');
  if (flares.length === 0) return `No flares were recorded on the ${loggedText}.`;
  const symptoms = symptomCounts
    .filter(({ count }) => count > 0)
    .slice(0, 2)
    .map(({ symptom, count }) => `${SYMPTOM_LABELS[symptom].toLowerCase()} (${count})`);
  const flareText = formatCount(flares.length, 'flare was', 'flares were');
  const symptomText = symptoms.length > 0 ? `, most often with ${formatList(symptoms)}` : '';
  return `${flareText} recorded on ${flareDayCount} of ${loggedText}${symptomText}.`;
}

/** Compares equal numbers of logged days, so that a gap in the journal is no improvement. */
function describeTrend(loggedDays: Day[]): string | null {
  const halfCount = Math.floor(loggedDays.length / 2);
  if (halfCount < WEEK_DAY_COUNT || countFlareDays(loggedDays) === 0) return null;
  const earlierCount = countFlareDays(loggedDays.slice(0, halfCount));
  const laterCount = countFlareDays(loggedDays.slice(-halfCount));
  return `The first ${halfCount} logged days had ${formatCount(earlierCount, 'flare day')}, and the last ${halfCount} had ${laterCount}.`;
}

function describeStools(stoolForms: number[]): string | null {
  if (stoolForms.length === 0) return null;
  const hardCount = stoolForms.filter((form) => form <= 2).length;
  const looseCount = stoolForms.filter((form) => form >= 6).length;
  return `Of ${formatCount(stoolForms.length, 'recorded stool')}, ${formatCount(looseCount, 'was', 'were')} loose (types 6–7) and ${hardCount} hard (types 1–2).`;
}

/** Returns one sentence on each line. */
export function buildSummary(statistics: Statistics): string {
  const { loggedDays, stoolForms } = statistics;
  if (loggedDays.length === 0) return 'No meals, flares or stress were logged in this range.';
  const sentences = [
    describeFlares(statistics),
    describeTrend(loggedDays),
    describeStools(stoolForms),
  ];
  return sentences.filter(Boolean).join('\n');
}
