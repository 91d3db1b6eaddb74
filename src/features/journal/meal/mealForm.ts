import { z } from 'zod';

import { zMeal } from '@/api';

import { logTimeSchema } from '../logTime';
import { addIngredients } from './ingredients';

const MAX_NAME_LENGTH = Number(zMeal.shape.name.maxLength);

export const mealFormSchema = z
  .object({
    name: z
      .string()
      .trim()
      .min(1, 'Enter what you ate')
      .max(MAX_NAME_LENGTH, `Keep the name to ${MAX_NAME_LENGTH} characters`),
    ingredients: z.array(z.string()),
    /** What is typed but not yet a chip. It is saved too. */
    ingredientText: z.string(),
    excludedIngredients: z.array(z.string()),
    time: logTimeSchema,
    /** Undefined while the photo is unchanged, and null once it is removed. */
    photoUri: z.string().nullish(),
  })
  .transform(({ ingredientText, ...values }) => ({
    ...values,
    ingredients: addIngredients(values.ingredients, ingredientText),
  }))
  .refine(({ ingredients }) => zMeal.shape.ingredients.safeParse(ingredients).success, {
    path: ['ingredientText'],
    error: `Add up to 100 ingredients, of up to ${MAX_NAME_LENGTH} characters each`,
  });
