import { buildFoodIndex, EMPTY_FOOD_INDEX } from '@/features/foods';

import { createMealSearch } from './mealSuggestions';
import { loadTestCatalog } from '../../../../dev/testing/catalog';

const catalogIndex = buildFoodIndex(loadTestCatalog());

function listSuggestedNames(query: string, earlierNames: string[], index = catalogIndex) {
  const meals = earlierNames.map((name) => ({ name, ingredients: [], excludedIngredients: [] }));
  return createMealSearch(index, meals)(query).map(({ meal }) => meal.name);
}

it('lists earlier meals for an empty query', () => {
  expect(listSuggestedNames('', ['Porridge', 'Toast'])).toEqual(['Porridge', 'Toast']);
});

it('lists a matching earlier meal before the catalog', () => {
  const names = listSuggestedNames('lasag', ['Toast', "Mum's lasagne"]);

  expect(names[0]).toBe("Mum's lasagne");
  expect(names).toContain('Lasagne');
});

it('lists a dish once when it is also an earlier meal', () => {
  expect(listSuggestedNames('carbonara', ['carbonara'])).toEqual(['carbonara']);
});

it('matches earlier meals without the catalog, ignoring case and accents', () => {
  expect(listSuggestedNames('CREME b', ['Crème brûlée'], EMPTY_FOOD_INDEX)).toEqual([
    'Crème brûlée',
  ]);
});
