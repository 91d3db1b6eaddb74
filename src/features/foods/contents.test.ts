import { resolveContents } from './contents';
import { buildFoodIndex } from './foodIndex';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

describe('resolveContents', () => {
  it('separates stated from usual foods', () => {
    const contents = resolveContents(index, { name: 'Latte', ingredients: ['milk'] });

    expect(contents.statedFoods.map((food) => food.name)).toEqual(['latte', 'milk']);
    expect(contents.usualFoods.map((food) => food.name)).toEqual(['coffee']);
  });

  it('collects the groups and tags of the ingredients', () => {
    expect(resolveContents(index, { name: 'Latte' })).toMatchObject({
      groups: ['lactose'],
      tags: ['dairy', 'caffeine'],
    });
  });

  it('lists unknown ingredients as given', () => {
    const contents = resolveContents(index, { name: 'Lunch', ingredients: ['rice', 'Quandong'] });

    expect(contents.unknownIngredients).toEqual(['Quandong']);
  });
});
