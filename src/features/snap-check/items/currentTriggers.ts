import type { FodmapCheckItem, Trigger, TriggerConflict } from '@/api';
import { containsTrigger, findFood, type FoodIndex, resolveContents } from '@/features/foods';
import { describeTrigger, isGroupTrigger } from '@/features/triggers';

import { joinItemText } from './itemText';

type AvoidedTrigger = Pick<Trigger, 'id' | 'name' | 'fodmapGroup'>;

function findConflicts(
  index: FoodIndex,
  item: FodmapCheckItem,
  triggers: AvoidedTrigger[],
): TriggerConflict[] {
  const contents = resolveContents(index, { name: joinItemText(item) });
  return triggers.flatMap((trigger) => {
    const hasGroup = item.groups.some((group) => group === trigger.fodmapGroup);
    const hasTrigger =
      containsTrigger(index, contents, trigger.name) ||
      // The stored ingredients and groups also cover words whose spelling the server corrected.
      item.ingredients.includes(
        findFood(index, trigger.name)?.name ?? trigger.name.toLowerCase(),
      ) ||
      (hasGroup && isGroupTrigger(trigger));
    if (!hasTrigger && !hasGroup) return [];
    const label = describeTrigger(index, trigger.name).inlineLabel;
    const reason = hasTrigger ? `Matches your trigger “${label}”` : `Same group as ${label}`;
    return [{ triggerId: trigger.id, reason, isGroupOnly: !hasTrigger }];
  });
}

/** Updates the conflicts of a stored item for `avoidedTriggers`, without the server. */
export function applyCurrentTriggers(
  index: FoodIndex,
  item: FodmapCheckItem,
  avoidedTriggers: AvoidedTrigger[],
): FodmapCheckItem {
  const keptConflicts = item.conflicts.filter(({ triggerId }) =>
    avoidedTriggers.some(({ id }) => id === triggerId),
  );
  const otherTriggers = avoidedTriggers.filter(({ id }) =>
    keptConflicts.every(({ triggerId }) => triggerId !== id),
  );
  const conflicts = [...keptConflicts, ...findConflicts(index, item, otherTriggers)];
  return {
    ...item,
    conflicts,
    conflictsTriggerIds: conflicts.map((conflict) => conflict.triggerId),
    // The stored question may name an ingredient that is no longer avoided.
    question: keptConflicts.length === item.conflicts.length ? item.question : null,
  };
}
