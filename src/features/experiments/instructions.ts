import type { Food } from '@/api';
import { capitalizeText, formatList } from '@/design-system';
import { findFood, findTriggerClass, type FoodIndex } from '@/features/foods';
import { describeTrigger } from '@/features/triggers';

import type { Phase } from './schedule';
import { getTestFood } from './testFood';

const MAX_AVOIDED_FOOD_COUNT = 5;

function isMadeWith(food: Food, name: string): boolean {
  return food.sources.includes(name) || food.ingredients.includes(name);
}

/** Lists a group's usual foods, or the common ingredients whose name hides that they have a food. */
export function listAvoidedFoods(index: FoodIndex, triggerName: string): string[] {
  const triggerClass = findTriggerClass(index, triggerName);
  if (triggerClass) return triggerClass.examples;
  const name = findFood(index, triggerName)?.name;
  if (!name) return [];

  const foods = [...index.foods.values()];
  const dishCountByName = new Map<string, number>();
  for (const ingredient of foods.flatMap((food) => food.ingredients)) {
    dishCountByName.set(ingredient, (dishCountByName.get(ingredient) ?? 0) + 1);
  }
  return foods
    .filter((food) => isMadeWith(food, name) && !food.name.includes(name))
    .map((food) => ({ name: food.name, dishCount: dishCountByName.get(food.name) ?? 0 }))
    .sort((first, second) => second.dishCount - first.dishCount)
    .slice(0, MAX_AVOIDED_FOOD_COUNT)
    .map((food) => food.name);
}

function getPortion(index: FoodIndex, triggerName: string): string {
  return getTestFood(index, triggerName).portion ?? 'one normal portion';
}

export function getInstructionTitle(index: FoodIndex, triggerName: string, phase: Phase): string {
  if (phase === 'reintroduce') return `Have ${getTestFood(index, triggerName).name}`;
  const title = `Leave out ${describeTrigger(index, triggerName).inlineLabel}`;
  return phase === 'observe' ? `${title} again` : title;
}

export function getInstructionDetail(index: FoodIndex, triggerName: string, phase: Phase): string {
  if (phase === 'reintroduce') {
    const portion = capitalizeText(getPortion(index, triggerName));
    const { inlineLabel } = describeTrigger(index, triggerName);
    return `${portion} once a day, with a meal you know well. Avoid ${inlineLabel} otherwise.`;
  }
  const foods = listAvoidedFoods(index, triggerName);
  let advice = 'Check labels, and ask when you eat out.';
  if (findTriggerClass(index, triggerName)) advice = `That includes ${formatList(foods)}.`;
  else if (foods.length > 0) advice = `Also look out for ${formatList(foods)}.`;
  return phase === 'observe' ? `A reaction can come late. ${advice}` : advice;
}

/** Returns today's instruction in one line. */
export function getShortInstruction(index: FoodIndex, triggerName: string, phase: Phase): string {
  const title = `${getInstructionTitle(index, triggerName, phase)} today`;
  return phase === 'reintroduce' ? `${title}: ${getPortion(index, triggerName)}.` : `${title}.`;
}
