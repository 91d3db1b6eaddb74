export { FoodCategoryScreen as default } from '@/features/food-guide';
