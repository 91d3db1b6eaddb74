import type { Flare } from '@/api';
import { addCalendarDays, getLocalDate } from '@/time/localDate';

import { buildRecord, type TestRecord } from '../../dev/testing/records';

const DAY_COUNT = 42;
const MEAL_HOURS = [8, 13, 18];
const FLARE_DELAY_HOURS = 5;
const PLAIN_MEALS = [
  { name: 'Oats and blueberries', ingredients: ['oats', 'blueberries'] },
  { name: 'Chicken with rice', ingredients: ['chicken', 'rice'] },
  { name: 'Salmon with potatoes', ingredients: ['salmon', 'potatoes'] },
  { name: 'Eggs with spinach', ingredients: ['eggs', 'spinach'] },
  { name: 'Beef with carrots', ingredients: ['beef', 'carrots'] },
];
const ONION_MEAL = {
  name: 'Eggs with onion and peppers',
  ingredients: ['eggs', 'onion', 'peppers'],
};
const ONION_DAY_INDEXES = [1, 4, 6, 11, 14, 18, 23, 25, 30, 33, 37, 40];
const OTHER_FLARE_DAY_INDEXES = [9, 20, 28, 39];
const UNLOGGED_DAY_INDEXES = [16, 21, 35];

function buildDay(date: string, dayIndex: number): TestRecord[] {
  if (UNLOGGED_DAY_INDEXES.includes(dayIndex)) return [];
  const getTimestamp = (hour: number) => `${date}T${String(hour).padStart(2, '0')}:00:00Z`;
  const buildFlare = (hour: number, severity: number, symptoms: Flare['symptoms']) =>
    buildRecord('flares', { startedAt: getTimestamp(hour), severity, symptoms });

  const onionHour = ONION_DAY_INDEXES.includes(dayIndex) ? MEAL_HOURS[dayIndex % 3] : undefined;
  const records: TestRecord[] = MEAL_HOURS.map((hour, mealIndex) => {
    const plainMeal = PLAIN_MEALS[(dayIndex * 3 + mealIndex) % PLAIN_MEALS.length];
    const meal = hour === onionHour ? ONION_MEAL : plainMeal;
    return buildRecord('meals', { ...meal, eatenAt: getTimestamp(hour) });
  });
  records.push(
    buildRecord('stress-entries', { at: getTimestamp(9), level: 1 + ((dayIndex * 2) % 5) }),
  );
  if (onionHour) {
    records.push(
      buildFlare(onionHour + FLARE_DELAY_HOURS, 8 - (dayIndex % 4), ['pain', 'bloating']),
    );
  }
  if (OTHER_FLARE_DAY_INDEXES.includes(dayIndex))
    records.push(buildFlare(12, 3, ['bloating', 'gas']));
  return records;
}

/** Six weeks up to yesterday, in which a flare follows each of 12 meals with onion. */
export function buildOnionDiary(): TestRecord[] {
  const firstDate = addCalendarDays(getLocalDate(new Date()), -DAY_COUNT);
  return Array.from({ length: DAY_COUNT }, (_, dayIndex) =>
    buildDay(addCalendarDays(firstDate, dayIndex), dayIndex),
  ).flat();
}
