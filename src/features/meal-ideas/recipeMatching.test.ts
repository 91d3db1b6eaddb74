import { buildFoodIndex, FODMAP_GROUP_IDS, type MealText, resolveContents } from '@/features/foods';

import { buildRecipeMeal, listRecipeConflicts } from './recipeMatching';
import { loadTestCatalog } from '../../../dev/testing/catalog';
import { buildRecipe, loadTestRecipes } from '../../../dev/testing/recipes';

const index = buildFoodIndex(loadTestCatalog());
const recipes = loadTestRecipes();

function isExcluded(ingredientName: string, triggerName: string) {
  const recipe = buildRecipe('dish', { ingredientNames: [ingredientName] });
  return listRecipeConflicts(index, recipe, [triggerName]).length > 0;
}

function listPlainFoodNames(meal: MealText) {
  const foods = resolveContents(index, meal).foods.filter((food) => !food.isDish);
  return foods.map((food) => food.name).sort();
}

describe('listRecipeConflicts', () => {
  it.each([
    ['substring, ignoring case', 'eggplant', 'EGG'],
    ['substring, ignoring accents', 'gruyère', 'gruyer'],
    ['alias', 'courgette', 'zucchini'],
    ['group', 'chickpeas', 'gos'],
    ['tag', 'cheddar', 'dairy'],
  ])('matches by %s', (_, ingredientName, triggerName) => {
    expect(isExcluded(ingredientName, triggerName)).toBe(true);
  });

  it.each(['garlic', '🌶️'])('does not match rice with %s', (triggerName) => {
    expect(isExcluded('rice', triggerName)).toBe(false);
  });

  it('matches a tag that only the title has', () => {
    expect(listRecipeConflicts(index, buildRecipe('Fritters'), ['fatty'])).toEqual(['fatty']);
  });

  it('leaves at least 45 recipes with all six groups suspected', () => {
    const remaining = recipes.filter(
      (recipe) => listRecipeConflicts(index, recipe, FODMAP_GROUP_IDS).length === 0,
    );

    expect(remaining.length).toBeGreaterThanOrEqual(45);
  });
});

describe('buildRecipeMeal', () => {
  const meals = recipes.map((recipe) => buildRecipeMeal(index, recipe));
  const untitledMeals = meals.map(({ ingredients }) => ({ name: '', ingredients }));

  it('adds no food through the title of any recipe', () => {
    expect(meals.map(listPlainFoodNames)).toEqual(untitledMeals.map(listPlainFoodNames));
  });

  it('adds no FODMAP group through the title of any recipe', () => {
    const listGroups = (meal: MealText) => resolveContents(index, meal).groups;

    expect(meals.map(listGroups)).toEqual(untitledMeals.map(listGroups));
  });
});
