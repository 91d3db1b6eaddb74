import type { DelayRange, PatternAnalysis, PatternFinding } from '@/api';
import { formatCount, type Tone } from '@/design-system';
import { isPluralLabel } from '@/features/triggers';
import { formatDate, formatTime } from '@/time/format';
import { getLocalDate, type LocalDate } from '@/time/localDate';

type Confidence = PatternFinding['confidence'];

export const CONFIDENCE_BADGES: Record<Confidence, { label: string; tone: Tone }> = {
  likely: { label: 'Likely link', tone: 'experiment' },
  possible: { label: 'Possible link', tone: 'unknown' },
};

export const CONFIDENCE_EXPLANATIONS: Record<Confidence, string> = {
  likely:
    'This holds after allowing for other foods, stress and the time of day. A link is a clue, and an experiment can check it.',
  possible: 'This could still be chance. More days of logs, or an experiment, can make it clearer.',
};

export function formatHeadline(label: string): string {
  return `${label} ${isPluralLabel(label) ? 'stand' : 'stands'} out`;
}

export function formatDelay({ minHours, maxHours }: DelayRange): string {
  return `${minHours}–${maxHours} hours later`;
}

export function describeAnalysisDate({ analysedAt }: PatternAnalysis, today: LocalDate): string {
  const date = getLocalDate(analysedAt);
  if (date === today) return `Updated today, ${formatTime(analysedAt)}`;
  return `Updated ${formatDate(date, 'shortWithYear')}`;
}

export function describeCoverage({ coverage }: PatternAnalysis): string {
  const meals = formatCount(coverage.mealCount, 'meal');
  const flares = formatCount(coverage.flareCount, 'flare');
  return `From ${meals} and ${flares} on ${formatCount(coverage.dayCount, 'day')}`;
}
