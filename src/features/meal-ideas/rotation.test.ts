import type { Recipe } from '@/api';
import { addCalendarDays } from '@/time/localDate';

import { markShown, pickDailyRecipes, type ShownDates } from './rotation';
import { buildRecipe } from '../../../dev/testing/recipes';

function buildRecipes(mealType: Recipe['mealType'], length: number) {
  return Array.from({ length }, (_, index) => buildRecipe(`${mealType}-${index}`, { mealType }));
}

const ALL_RECIPES = (['dinner', 'lunch', 'breakfast'] as const).flatMap((mealType) =>
  buildRecipes(mealType, 20),
);

/** Returns a function that picks a day's recipes and stores them as shown. */
function createRotation() {
  let shownDates: ShownDates = {};
  return (dayIndex: number, recipes = ALL_RECIPES) => {
    const date = addCalendarDays('2027-01-01', dayIndex);
    const picked = pickDailyRecipes(recipes, shownDates, date);
    shownDates = markShown(shownDates, picked, date);
    return picked;
  };
}

it('picks a breakfast, a lunch and a dinner, in that order', () => {
  const picked = createRotation()(0);

  expect(picked.map((recipe) => recipe.mealType)).toEqual(['breakfast', 'lunch', 'dinner']);
});

it('picks the same recipes again on the same date', () => {
  const pickRecipes = createRotation();

  expect(pickRecipes(0)).toEqual(pickRecipes(0));
});

it('replaces only the recipe that a new trigger excludes', () => {
  const pickRecipes = createRotation();
  const [breakfast, lunch, dinner] = pickRecipes(0);
  const remaining = ALL_RECIPES.filter((recipe) => recipe !== lunch);

  expect(pickRecipes(0, remaining)).toEqual([
    breakfast,
    expect.not.objectContaining({ id: lunch?.id }),
    dinner,
  ]);
});

it('repeats nothing within two weeks while 15 of each type remain, even if the set changes', () => {
  const pickRecipes = createRotation();
  const days = Array.from({ length: 60 }, (_, dayIndex) => {
    const remaining = ALL_RECIPES.filter((_, index) => (index + dayIndex) % 4 !== 0);
    return pickRecipes(dayIndex, remaining);
  });

  const repeats = days.flatMap((picked, dayIndex) => {
    const laterRecipes = days.slice(dayIndex + 1, dayIndex + 15).flat();
    return picked.filter((recipe) => laterRecipes.includes(recipe));
  });

  expect(repeats).toEqual([]);
});

it('fills in for a meal type that has no recipe', () => {
  expect(createRotation()(0, buildRecipes('lunch', 5))).toHaveLength(3);
});

it('returns what is left when fewer than three remain', () => {
  const recipes = buildRecipes('lunch', 2);

  expect(createRotation()(0, recipes)).toEqual(recipes);
});
