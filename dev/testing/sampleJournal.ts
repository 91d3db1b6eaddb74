/** A repeatable journal of any length, for the report's tests, screenshots and benchmark. */

import type { RecordStore } from '@/sync';
import { addCalendarDays, listDates, type LocalDate } from '@/time/localDate';

import { buildCheckIn, TRIGGER_SEVERITIES } from './experiments';
import { buildRecord, type TestRecord } from './records';

const MEALS = [
  { name: 'Porridge with banana', ingredients: ['oats', 'lactose-free milk', 'banana'] },
  { name: 'Chicken and rice', ingredients: ['chicken', 'rice', 'carrot', 'spinach'] },
  {
    name: 'Spaghetti bolognese',
    ingredients: ['pasta', 'beef', 'tomato', 'garlic', 'celery', 'red wine', 'parmesan'],
    excludedIngredients: ['onion'],
  },
  { name: 'Eggs on toast', ingredients: ['egg', 'sourdough', 'butter'] },
  { name: 'Salade niçoise', ingredients: ['tuna', 'egg', 'potato', 'green beans', 'olives'] },
  { name: 'Lentil curry', ingredients: ['lentils', 'onion', 'garlic', 'coconut milk', 'rice'] },
  { name: 'Café au lait', ingredients: ['coffee', 'milk'] },
];
const FLARES: Parameters<typeof buildRecord<'flares'>>[1][] = [
  { severity: 6, symptoms: ['pain', 'bloating'], note: 'Started about two hours after lunch.' },
  { severity: 4, symptoms: ['bloating', 'gas'], stoolForm: 5 },
  {
    severity: 8,
    symptoms: ['pain', 'diarrhoea', 'urgency'],
    stoolForm: 7,
    note: 'Left work early.',
  },
  { severity: 3, symptoms: ['bloating', 'constipation'], stoolForm: 2 },
  { severity: 5, symptoms: ['pain', 'bloating', 'diarrhoea'], stoolForm: 6 },
];

function buildDay(date: LocalDate, dayIndex: number, mealCount: number): TestRecord[] {
  const records: TestRecord[] = Array.from({ length: mealCount }, (_, mealIndex) => {
    const hour = String(8 + Math.floor((mealIndex * 15) / mealCount)).padStart(2, '0');
    const meal = MEALS[(dayIndex * mealCount + mealIndex) % MEALS.length];
    return buildRecord('meals', { ...meal, eatenAt: `${date}T${hour}:15:00Z` });
  });
  if (dayIndex % 4 === 1 || dayIndex % 11 === 3) {
    const flare = FLARES[dayIndex % FLARES.length];
    records.push(buildRecord('flares', { ...flare, startedAt: `${date}T15:40:00Z` }));
  }
  if (dayIndex % 3 === 0) {
    const level = 1 + (dayIndex % 5);
    const note = level > 3 ? 'Deadline at work, and slept badly.' : null;
    records.push(buildRecord('stress-entries', { level, note, at: `${date}T21:00:00Z` }));
  }
  return records;
}

export function buildSampleEntries(from: LocalDate, to: LocalDate, mealCount = 3): TestRecord[] {
  return listDates(from, to).flatMap((date, index) => buildDay(date, index, mealCount));
}

/** Returns a finished experiment of `trigger`, with a check-in for each of `severities`. */
export function buildSampleExperiment(
  trigger: TestRecord<'triggers'>,
  startDate: LocalDate,
  severities: number[],
): TestRecord[] {
  const experiment = buildRecord('experiments', {
    triggerId: trigger.id,
    startDate,
    state: 'completed',
  });
  const checkIns = severities.map((severity, index) =>
    buildCheckIn(experiment.id, index + 1, { severity, stoolForm: severity > 4 ? 6 : 4 }),
  );
  return [experiment, ...checkIns];
}

/** Returns six triggers. Garlic and lactose were tested in the 30 days before `today`. */
export function buildSampleTriggers(today: LocalDate): TestRecord[] {
  const garlic = buildRecord('triggers', { name: 'garlic', status: 'confirmed' });
  const lactose = buildRecord('triggers', {
    name: 'lactose',
    fodmapGroup: 'lactose',
    status: 'tolerated',
  });
  return [
    garlic,
    lactose,
    buildRecord('triggers', { name: 'coffee', status: 'confirmed' }),
    buildRecord('triggers', { name: 'onion', status: 'suspected' }),
    buildRecord('triggers', { name: 'gos', fodmapGroup: 'gos', status: 'suspected' }),
    buildRecord('triggers', { name: 'oats', status: 'tolerated' }),
    ...buildSampleExperiment(garlic, addCalendarDays(today, -25), TRIGGER_SEVERITIES),
    ...buildSampleExperiment(lactose, addCalendarDays(today, -12), [3, 2, 2, 2, 3, 2, 2]),
  ];
}

/** A store whose `listRecords` returns the whole collection, whatever the filter. */
export function createUnfilteredStore(records: TestRecord[]): RecordStore {
  const listRecords = async (name: string) =>
    records
      .filter(({ collection }) => collection === name)
      .map(({ id, fields }) => ({ ...fields, id }));
  return { listRecords } as unknown as RecordStore;
}
