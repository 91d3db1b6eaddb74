import fs from 'node:fs';
import path from 'node:path';

import type { Recipe } from '@/api';
import { parse as parseYaml } from 'yaml';

const RECIPE_DIRECTORY = path.resolve(__dirname, '../../server/src/lovage/content/recipes');
const MEAL_TYPES = ['breakfast', 'lunch', 'dinner'] as const;

/** `ingredientNames` default to rice, and the title to `id`. */
export function buildRecipe(
  id: string,
  { ingredientNames = ['rice'], ...fields }: Partial<Recipe> & { ingredientNames?: string[] } = {},
): Recipe {
  return {
    id,
    title: id,
    description: 'A plain dish.',
    mealType: 'dinner',
    servings: 2,
    minutes: 20,
    isVegetarian: true,
    level: 'low',
    imageUrl: `/recipes/${id}/image`,
    ingredients: ingredientNames.map((name) => ({ name, measure: '100 g' })),
    instructions: '1. Cook it.\n2. Serve it.',
    fetchedAt: '2027-01-01T00:00:00Z',
    ...fields,
  };
}

/** Returns the server's recipes with their real ids, titles, meal types and ingredients. */
export function loadTestRecipes(): Recipe[] {
  return MEAL_TYPES.flatMap((mealType) =>
    fs.readdirSync(path.join(RECIPE_DIRECTORY, mealType)).map((fileName) => {
      const text = fs.readFileSync(path.join(RECIPE_DIRECTORY, mealType, fileName), 'utf8');
      const { title, ingredients } = parseYaml(text);
      return buildRecipe(path.parse(fileName).name, { title, ingredients, mealType });
    }),
  );
}
