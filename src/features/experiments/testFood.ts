import { findFood, findTriggerClass, type FoodIndex } from '@/features/foods';

export interface TestFood {
  /** Lower case, as it is written inside a sentence. */
  name: string;
  /** A normal portion such as "one glass (250 ml)", or null if the catalog lacks the food. */
  portion: string | null;
}

/** Returns the food eaten on days 4 and 5: milk for lactose, and a food trigger itself. */
export function getTestFood(index: FoodIndex, triggerName: string): TestFood {
  return (
    findTriggerClass(index, triggerName)?.testFood ?? {
      name: triggerName.toLowerCase(),
      portion: findFood(index, triggerName)?.serving ?? null,
    }
  );
}
