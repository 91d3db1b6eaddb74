import type { Flare, Meal, RiskScore, RiskTerm, StressEntry, Trigger } from '@/api';
import { capitalizeText, formatCount, formatList } from '@/design-system';
import { containsTrigger, type FoodIndex, resolveContents } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';
import type { Draft } from '@/sync';
import {
  addCalendarDays,
  countDaysBetween,
  getLocalDate,
  HOUR_MS,
  type LocalDate,
} from '@/time/localDate';

const FLARE_POINTS = 10;
const MEAL_POINTS = { confirmed: 15, suspected: 7 };
const STRESS_POINTS = 8;
const MAX_SCORE = 100;
const REASON_COUNT = 3;

export interface RiskInputs {
  flares: Pick<Flare, 'startedAt' | 'utcOffsetMinutes'>[];
  meals: Pick<Meal, 'eatenAt' | 'name' | 'ingredients' | 'excludedIngredients'>[];
  latestStress: Pick<StressEntry, 'at' | 'utcOffsetMinutes' | 'level'> | undefined;
  triggers: Pick<Trigger, 'name' | 'status'>[];
}

/** Flares count from six dates before today, and meals from 48 hours before `now`. */
export function getRiskWindows(now: Date): { fromDate: LocalDate; fromTime: Date } {
  return {
    fromDate: addCalendarDays(getLocalDate(now), -6),
    fromTime: new Date(now.getTime() - 48 * HOUR_MS),
  };
}

export function getRiskBand(score: number): RiskScore['band'] {
  if (score <= 33) return 'low';
  return score <= 66 ? 'medium' : 'high';
}

function computeFlareTerm({ flares }: RiskInputs, now: Date): RiskTerm {
  const { fromDate } = getRiskWindows(now);
  const flareCount = flares.filter(
    (flare) => getLocalDate(flare.startedAt, flare.utcOffsetMinutes) >= fromDate,
  ).length;
  return {
    title: formatCount(flareCount, 'flare'),
    detail: 'in the last 7 days',
    points: FLARE_POINTS * flareCount,
  };
}

function computeMealTerm(
  index: FoodIndex,
  inputs: RiskInputs,
  status: keyof typeof MEAL_POINTS,
  now: Date,
): RiskTerm {
  const { fromTime } = getRiskWindows(now);
  const names = inputs.triggers
    .filter((trigger) => trigger.status === status)
    .map((trigger) => trigger.name);
  const namesByMeal = inputs.meals
    .filter((meal) => new Date(meal.eatenAt) >= fromTime)
    .map((meal) => resolveContents(index, meal))
    .map((contents) => names.filter((name) => containsTrigger(index, contents, name)))
    .filter((mealNames) => mealNames.length > 0);
  const labels = [...new Set(namesByMeal.flat())].map(
    (name) => describeTrigger(index, name).inlineLabel,
  );
  return {
    title:
      labels.length > 2
        ? `${labels.length} ${status} triggers`
        : capitalizeText(formatList(labels)),
    detail: `in ${formatCount(namesByMeal.length, 'recent meal')}`,
    points: MEAL_POINTS[status] * namesByMeal.length,
  };
}

function computeStressTerm(stress: NonNullable<RiskInputs['latestStress']>, now: Date): RiskTerm {
  const ageDays = countDaysBetween(
    getLocalDate(stress.at, stress.utcOffsetMinutes),
    getLocalDate(now),
  );
  const recentDay = ageDays === 1 ? 'yesterday' : 'today';
  return {
    title: `Stress ${stress.level} of 5`,
    detail: ageDays > 1 ? `${ageDays} days ago` : recentDay,
    points: STRESS_POINTS * (stress.level - 1),
  };
}

export function computeRiskScore(
  index: FoodIndex,
  inputs: RiskInputs,
  now: Date,
): Draft<'risk-scores'> {
  const allTerms = [
    computeFlareTerm(inputs, now),
    computeMealTerm(index, inputs, 'confirmed', now),
    computeMealTerm(index, inputs, 'suspected', now),
    ...(inputs.latestStress ? [computeStressTerm(inputs.latestStress, now)] : []),
  ];
  const totalPoints = allTerms.reduce((sum, term) => sum + term.points, 0);
  const score = Math.min(MAX_SCORE, totalPoints);
  const terms = allTerms
    .filter((term) => term.points > 0)
    .sort((left, right) => right.points - left.points)
    .slice(0, REASON_COUNT);
  const reasons = terms.map((term) => `${term.title} ${term.detail}`);
  return { date: getLocalDate(now), score, band: getRiskBand(score), reasons, terms };
}
