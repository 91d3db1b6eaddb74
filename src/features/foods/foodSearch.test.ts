import { buildFoodIndex, EMPTY_FOOD_INDEX } from './foodIndex';
import { searchFoods } from './foodSearch';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

function searchNames(query: string, limit?: number) {
  return searchFoods(index, query, limit).map((food) => food.name);
}

describe('searchFoods', () => {
  it.each([
    ['app', 'apple'],
    ['oni', 'onion'],
    ['gar', 'garlic'],
    ['chick', 'chicken'],
    ['tom', 'tomato'],
    ['milk', 'milk'],
    ['eggs', 'egg'],
  ])('ranks the plain food first for "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('matches the prefix of an alias', () => {
    expect(searchNames('zucc')[0]).toBe('courgette');
  });

  it.each(['creme brulee', 'CRÈME BRÛ'])('ignores case and accents in "%s"', (query) => {
    expect(searchNames(query)[0]).toBe('crème brûlée');
  });

  it('matches words in any order', () => {
    expect(searchNames('soup oni')[0]).toBe('french onion soup');
  });

  it.each([
    ['onoin', 'onion'],
    ['garlik', 'garlic'],
    ['chiken', 'chicken'],
    ['brocolli', 'broccoli'],
    ['avaca', 'avocado'],
    ['tomatoe', 'tomato'],
    ['banaana', 'banana'],
  ])('corrects the typo "%s"', (query, expectedName) => {
    expect(searchNames(query)[0]).toBe(expectedName);
  });

  it('does not match inside a word', () => {
    expect(searchNames('apple')).not.toContain('pineapple');
  });

  it('lists a food once when several of its aliases match', () => {
    expect(searchNames('yog').filter((name) => name === 'yoghurt')).toHaveLength(1);
  });

  it('returns at most limit foods', () => {
    expect(searchNames('c', 5)).toHaveLength(5);
  });

  it.each(['', ' ', '?', 'xqzzv'])('returns nothing for "%s"', (query) => {
    expect(searchNames(query)).toEqual([]);
  });

  it('returns nothing from an empty index', () => {
    expect(searchFoods(EMPTY_FOOD_INDEX, 'apple')).toEqual([]);
  });
});
