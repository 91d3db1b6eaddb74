// These depend on the wording of the server's reasons, in foods/conflicts.py.
import type { FodmapCheckItem } from '@/api';

import type { CheckKind } from '../checkKinds';

export const SAME_GROUP_PREFIX = 'Same group as';

export function adaptReason(reason: string, kind: CheckKind): string {
  return kind === 'plate' ? reason.replace(/ on the menu$/, ' on your plate') : reason;
}

/** Omits the reasons that only name a shared group, unless there are no others. */
export function listMainReasons({ conflicts }: Pick<FodmapCheckItem, 'conflicts'>): string[] {
  const reasons = [...new Set(conflicts.map((conflict) => conflict.reason))];
  const directReasons = reasons.filter((reason) => !reason.startsWith(SAME_GROUP_PREFIX));
  return directReasons.length > 0 ? directReasons : reasons;
}

/** Lists every reason once, the main ones first. */
export function listAllReasons(item: Pick<FodmapCheckItem, 'conflicts'>): string[] {
  return [...new Set([...listMainReasons(item), ...item.conflicts.map(({ reason }) => reason)])];
}
