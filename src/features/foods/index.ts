export { type MealText, resolveContents } from './contents';
export {
  buildFoodIndex,
  EMPTY_FOOD_INDEX,
  findFood,
  findTriggerClass,
  type FoodIndex,
  listFoods,
} from './foodIndex';
export { searchFoods } from './foodSearch';
export { containsTrigger } from './triggerMatching';
export { normalizePhrase } from './words';
export { FODMAP_GROUP_IDS, FODMAP_GROUPS } from './fodmapGroups';
export { LevelBadge } from './LevelBadge';
export { getMealArtwork } from './mealArtwork';
export { useCatalog } from './useCatalog';
