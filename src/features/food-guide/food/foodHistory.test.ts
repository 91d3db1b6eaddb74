import { buildFoodIndex } from '@/features/foods';

import { createFoodMatcher } from './foodHistory';
import { loadTestCatalog } from '../../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

describe('createFoodMatcher', () => {
  it('distinguishes meals that differ only in ingredients', () => {
    const meals = [{ name: 'Lunch' }, { name: 'Lunch', ingredients: ['garlic'] }];

    expect(meals.map(createFoodMatcher(index, 'garlic'))).toEqual([false, true]);
  });

  it('distinguishes meals that differ only in excludedIngredients', () => {
    const meals = [{ name: 'Pesto' }, { name: 'Pesto', excludedIngredients: ['garlic'] }];

    expect(meals.map(createFoodMatcher(index, 'garlic'))).toEqual([true, false]);
  });
});
