export { FoodScreen } from './food/FoodScreen';
export { FoodCategoryScreen } from './search/FoodCategoryScreen';
export { FoodSearchScreen } from './search/FoodSearchScreen';
