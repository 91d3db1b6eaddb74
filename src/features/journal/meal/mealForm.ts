import { z } from 'zod';

import { zMeal } from '@/api';
import type { FoodIndex } from '@/features/foods';

import { logTimeSchema } from '../logTime';
import { addIngredients, includeUsualIngredients } from './ingredients';

const MAX_NAME_LENGTH = Number(zMeal.shape.name.maxLength);

const fieldsSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter what you ate')
    .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters`),
  /** Without the usual ingredients of `name`, which follow it until the meal is saved. */
  ingredients: z.array(z.string()),
  /** What is typed but not yet a chip. It is saved too. */
  ingredientText: z.string(),
  excludedIngredients: z.array(z.string()),
  time: logTimeSchema,
  /** Undefined while the photo is unchanged, and null once it is removed. */
  photoUri: z.string().nullish(),
});

export function buildMealFormSchema(index: FoodIndex) {
  return fieldsSchema
    .transform(({ ingredientText, ...values }) => {
      const ingredients = addIngredients(values.ingredients, ingredientText);
      return { ...values, ...includeUsualIngredients(index, { ...values, ingredients }) };
    })
    .refine(({ ingredients }) => zMeal.shape.ingredients.safeParse(ingredients).success, {
      path: ['ingredientText'],
      error: `Add up to 100 ingredients, of up to ${MAX_NAME_LENGTH} characters each`,
    });
}
