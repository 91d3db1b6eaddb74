export { MealIdeasScreen as default } from '@/features/meal-ideas';
