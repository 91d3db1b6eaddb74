import * as fc from 'fast-check';

import { buildFoodIndex } from '@/features/foods';

import { computeRiskScore, getRiskBand } from './riskScore';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());
const NOW = new Date('2027-01-08T08:00:00Z');
const YESTERDAY = '2027-01-07T19:00:00Z';
const GARLIC = { name: 'garlic', status: 'confirmed' };

const buildFlare = (startedAt = YESTERDAY) => ({ startedAt, utcOffsetMinutes: 0 });
const buildMeal = (name, fields) => ({ name, eatenAt: YESTERDAY, ingredients: [], ...fields });
const buildStress = (level) => ({ level, at: YESTERDAY, utcOffsetMinutes: 0 });
const computeRisk = (inputs) =>
  computeRiskScore(index, { flares: [], meals: [], triggers: [], ...inputs }, NOW);

it('scores 51 for two flares, one confirmed meal and stress 3, with the largest reason first', () => {
  const risk = computeRisk({
    flares: [buildFlare(), buildFlare()],
    meals: [buildMeal('Garlic prawns')],
    triggers: [GARLIC],
    latestStress: buildStress(3),
  });

  expect(risk).toMatchObject({
    score: 51,
    band: 'medium',
    reasons: ['2 flares in the last 7 days', 'Stress 3 of 5 yesterday', 'Garlic in 1 recent meal'],
  });
});

it.each([
  [33, 'low'],
  [34, 'medium'],
  [66, 'medium'],
  [67, 'high'],
])('puts a score of %i in the %s band', (score, expected) => {
  expect(getRiskBand(score)).toBe(expected);
});

it('scores 0 with no stress entry', () => {
  expect(computeRisk({}).score).toBe(0);
});

it('lists no reason that has 0 points', () => {
  expect(computeRisk({ latestStress: buildStress(1) }).reasons).toEqual([]);
});

it('counts a meal once in each term', () => {
  const triggers = [
    GARLIC,
    { name: 'onion', status: 'confirmed' },
    { name: 'lactose', status: 'suspected' },
  ];
  const meals = [buildMeal('Dinner', { ingredients: ['garlic', 'onion', 'milk'] })];

  expect(computeRisk({ meals, triggers }).score).toBe(15 + 7);
});

it('ignores an ingredient that the user removed from a dish', () => {
  const meals = [buildMeal('Spaghetti bolognese', { excludedIngredients: ['garlic'] })];

  expect(computeRisk({ meals, triggers: [GARLIC] }).score).toBe(0);
});

it('ignores a meal older than 48 hours', () => {
  const meals = [buildMeal('Garlic', { eatenAt: '2027-01-06T07:59:00Z' })];

  expect(computeRisk({ meals, triggers: [GARLIC] }).score).toBe(0);
});

it('counts flares on the last seven calendar dates', () => {
  const flares = [buildFlare('2027-01-02T00:00:00Z'), buildFlare('2027-01-01T23:59:00Z')];

  expect(computeRisk({ flares }).score).toBe(10);
});

it('equals the capped formula for any counts', () => {
  const property = fc.property(
    fc.nat(12),
    fc.nat(6),
    fc.nat(6),
    fc.integer({ min: 1, max: 5 }),
    (flareCount, confirmedCount, suspectedCount, level) => {
      const { score } = computeRisk({
        flares: Array(flareCount).fill(buildFlare()),
        meals: [
          ...Array(confirmedCount).fill(buildMeal('Garlic')),
          ...Array(suspectedCount).fill(buildMeal('Apples')),
          buildMeal('Pineapple'),
        ],
        triggers: [
          GARLIC,
          { name: 'apple', status: 'suspected' },
          { name: 'pineapple', status: 'tolerated' },
        ],
        latestStress: buildStress(level),
      });

      const points = 10 * flareCount + 15 * confirmedCount + 7 * suspectedCount + 8 * (level - 1);
      expect(score).toBe(Math.min(100, points));
    },
  );

  fc.assert(property, { seed: 7 });
});
