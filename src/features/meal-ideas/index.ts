export { MealIdeasScreen } from './MealIdeasScreen';
export { RecipeScreen } from './RecipeScreen';
