import { summarizeCheck } from './checkSummary';
import { buildCheckItem } from '../../../../dev/testing/checkItems';

const items = [
  buildCheckItem({ name: 'Sashimi', level: 'low' }),
  buildCheckItem({ name: 'Onion soup', level: 'high', groups: ['fructans'] }),
];

it("uses only the menu's dish that has the meal's name", () => {
  expect(summarizeCheck({ kind: 'menu', items }, 'sashimi')).toEqual({ level: 'low', details: [] });
});

it('has no level when the meal was renamed', () => {
  expect(summarizeCheck({ kind: 'menu', items }, 'Lunch').level).toBeUndefined();
});

it("uses a plate's highest level", () => {
  expect(summarizeCheck({ kind: 'plate', items }, 'Lunch')).toEqual({
    level: 'high',
    details: ['Fructans'],
  });
});

it('returns unknown for a plate with low and unknown items', () => {
  const plateItems = [buildCheckItem({ level: 'low' }), buildCheckItem({ level: 'unknown' })];

  expect(summarizeCheck({ kind: 'plate', items: plateItems }, 'Lunch').level).toBe('unknown');
});
