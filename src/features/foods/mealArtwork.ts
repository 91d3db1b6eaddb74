import { type MealText, resolveContents } from './contents';
import type { FoodIndex } from './foodIndex';

const DEFAULT_ARTWORK = 'fork-and-knife-with-plate';

/** Prefers a dish in the name, then the first food in the name, then the first ingredient. */
export function getMealArtwork(index: FoodIndex, { name, ingredients }: MealText): string {
  const namedFoods = resolveContents(index, { name }).statedFoods;
  const mainFood =
    namedFoods.find((food) => food.isDish && food.category !== 'sauces') ??
    namedFoods[0] ??
    resolveContents(index, { name: '', ingredients }).statedFoods[0];
  return mainFood?.artwork ?? DEFAULT_ARTWORK;
}
