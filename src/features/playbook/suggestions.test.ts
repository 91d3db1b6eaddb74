import { buildFoodIndex, EMPTY_FOOD_INDEX } from '@/features/foods';

import { suggestTriggerNames } from './suggestions';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

it.each([
  ['Garl', 'garlic'],
  ['lact', 'lactose'],
  ['spicy', 'spicy food'],
  ['brocoli', 'broccoli'],
])('completes "%s" with "%s" first', (query, expectedName) => {
  expect(suggestTriggerNames(index, [], query)[0]).toBe(expectedName);
});

it('omits a food that the playbook has under another spelling', () => {
  expect(suggestTriggerNames(index, [{ name: 'Onions' }], 'oni')).not.toContain('onion');
});

it('suggests groups before the catalog is downloaded', () => {
  expect(suggestTriggerNames(EMPTY_FOOD_INDEX, [], 'fruct')).toEqual(['fructans', 'fructose']);
});
