import { buildFoodIndex, containsTrigger, resolveContents } from '@/features/foods';

import { includeUsualIngredients, listUsualNames, removeIngredient } from './ingredients';
import type { MealTemplate } from './repeatedMeals';
import { loadTestCatalog } from '../../../../dev/testing/catalog';

const index = buildFoodIndex(loadTestCatalog());

function buildMeal(name: string, ingredients: string[] = []): MealTemplate {
  return { name, ingredients, excludedIngredients: [] };
}

function listChipNames(meal: MealTemplate) {
  return [...listUsualNames(index, meal), ...meal.ingredients].sort();
}

function listMatchKeys(meal: MealTemplate) {
  const { foods, groups, tags } = resolveContents(index, meal);
  return [...foods.map((food) => food.name), ...groups, ...tags].sort();
}

/** Each dish in the catalog, with each of its usual ingredients removed in turn. */
const removals = [...index.foods.values()]
  .filter((food) => food.isDish)
  .map((dish) => buildMeal(dish.name))
  .flatMap((meal) =>
    listUsualNames(index, meal).map((removedName) => ({
      meal,
      removedName,
      result: removeIngredient(index, meal, removedName),
    })),
  );

it('lists what a sauce is made with instead of the sauce', () => {
  const names = listUsualNames(index, buildMeal('Amatriciana'));

  expect(names).toContain('garlic');
  expect(names).not.toContain('tomato sauce');
});

it('drops a usual ingredient that a listed substitute replaces', () => {
  expect(listUsualNames(index, buildMeal('Latte', ['oat milk']))).not.toContain('milk');
});

it('removes exactly one chip from any dish', () => {
  const failures = removals.filter(({ meal, removedName, result }) => {
    const expectedNames = listChipNames(meal).filter((name) => name !== removedName);
    return listChipNames(result).join() !== expectedNames.join();
  });

  expect(failures).toEqual([]);
});

it('matches the same triggers after the usual ingredients are stored', () => {
  const failures = removals.filter(
    ({ result }) =>
      listMatchKeys(includeUsualIngredients(index, result)).join() !== listMatchKeys(result).join(),
  );

  expect(failures).toEqual([]);
});

it('excludes a removed ingredient that the name states', () => {
  const meal = removeIngredient(index, buildMeal('Garlic prawns and rice', ['Garlic']), 'Garlic');

  expect(containsTrigger(index, resolveContents(index, meal), 'garlic')).toBe(false);
});

it('excludes a removed ingredient that a listed sauce usually has', () => {
  const meal = removeIngredient(index, buildMeal('Lunch', ['pesto', 'garlic']), 'garlic');

  expect(meal.excludedIngredients).toEqual(['garlic']);
});

it('removes a listed dish together with its usual ingredients', () => {
  const meal = removeIngredient(index, buildMeal('Rice and pesto', ['rice', 'pesto']), 'pesto');

  expect(listChipNames(meal)).toEqual(['rice']);
});

it('does not exclude a removed ingredient that the name does not imply', () => {
  expect(removeIngredient(index, buildMeal('Lunch', ['rice']), 'rice')).toEqual(buildMeal('Lunch'));
});

it('clears the exclusion of an ingredient that is listed again', () => {
  const meal = { name: 'Carbonara', ingredients: ['Eggs'], excludedIngredients: ['egg'] };

  expect(includeUsualIngredients(index, meal).excludedIngredients).toEqual([]);
});
