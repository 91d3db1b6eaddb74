import type { Meal, Recipe } from '@/api';
import {
  containsTrigger,
  type FoodIndex,
  normalizePhrase,
  resolveContents,
} from '@/features/foods';

/**
 * Returns the `triggerNames` that exclude `recipe`: as a substring of an ingredient's name, or
 * because the logged meal would contain them by alias, source, group or tag.
 */
export function listRecipeConflicts(
  index: FoodIndex,
  recipe: Recipe,
  triggerNames: readonly string[],
): string[] {
  const meal = buildRecipeMeal(index, recipe);
  const ingredientText = meal.ingredients.map(normalizePhrase).join('\n');
  const contents = resolveContents(index, meal);
  return triggerNames.filter((triggerName) => {
    const phrase = normalizePhrase(triggerName);
    const isSubstring = phrase !== '' && ingredientText.includes(phrase);
    return isSubstring || containsTrigger(index, contents, triggerName);
  });
}

/** Excludes what the title implies and the recipe lacks, such as the onion of a ragù. */
export function buildRecipeMeal(
  index: FoodIndex,
  recipe: Recipe,
): Pick<Meal, 'name' | 'ingredients' | 'excludedIngredients' | 'source' | 'recipeId'> {
  const ingredients = [...new Set(recipe.ingredients.map(({ name }) => name))];
  const ingredientContents = resolveContents(index, { name: '', ingredients });
  const foodNames = [...ingredientContents.statedFoods, ...ingredientContents.usualFoods].map(
    (food) => food.name,
  );
  const titleContents = resolveContents(index, { name: recipe.title });
  const excludedIngredients = [...titleContents.statedFoods, ...titleContents.usualFoods]
    .filter((food) => !food.isDish && !foodNames.includes(food.name))
    .map((food) => food.name);
  return {
    name: recipe.title,
    ingredients,
    excludedIngredients,
    source: 'recipe',
    recipeId: recipe.id,
  };
}
