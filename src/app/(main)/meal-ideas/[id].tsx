export { RecipeScreen as default } from '@/features/meal-ideas';
