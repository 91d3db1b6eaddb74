import type { FodmapCheck, Food } from '@/api';
import { FODMAP_GROUPS, normalizePhrase } from '@/features/foods';

// One unknown item keeps a plate from being called low.
const LEVELS_BY_PRECEDENCE = ['high', 'moderate', 'unknown', 'low'] as const;

interface CheckSummary {
  /** Undefined when no dish on the menu has the meal's name. */
  level: Food['level'] | undefined;
  /** The conflicts with the user's triggers or, without any, the FODMAP groups. */
  details: string[];
}

/** Summarises what a check says about one meal: a whole plate, or one dish of a menu. */
export function summarizeCheck(
  check: Pick<FodmapCheck, 'kind' | 'items'>,
  mealName: string,
): CheckSummary {
  const items = check.items.filter(
    (item) => check.kind === 'plate' || normalizePhrase(item.name) === normalizePhrase(mealName),
  );
  const reasons = items.flatMap((item) => item.conflicts.map((conflict) => conflict.reason));
  const groupLabels = items.flatMap((item) => item.groups.map((id) => FODMAP_GROUPS[id].label));
  return {
    level: LEVELS_BY_PRECEDENCE.find((level) => items.some((item) => item.level === level)),
    details: [...new Set(reasons.length > 0 ? reasons : groupLabels)],
  };
}
