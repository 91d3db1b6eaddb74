import { buildFoodIndex } from './foodIndex';
import { getMealArtwork } from './mealArtwork';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

it.each([
  ['the dish', { name: 'Banana on porridge' }, 'bowl-with-spoon'],
  ['the food before a sauce', { name: 'Broccoli with pesto' }, 'broccoli'],
  ['the first ingredient', { name: 'Leftovers', ingredients: ['carrots'] }, 'carrot'],
  ['a plate for unknown text', { name: 'Xyzzy' }, 'fork-and-knife-with-plate'],
])('returns the artwork of %s', (_, meal, expectedArtwork) => {
  expect(getMealArtwork(index, meal)).toBe(expectedArtwork);
});
