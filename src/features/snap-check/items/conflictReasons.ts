import type { FodmapCheckItem, TriggerConflict } from '@/api';

function listDistinctReasons(conflicts: TriggerConflict[]): string[] {
  return [...new Set(conflicts.map((conflict) => conflict.reason))];
}

/** Omits the reasons that only name a shared group, unless there are no others. */
export function listMainReasons({ conflicts }: Pick<FodmapCheckItem, 'conflicts'>): string[] {
  const directConflicts = conflicts.filter((conflict) => !conflict.isGroupOnly);
  return listDistinctReasons(directConflicts.length > 0 ? directConflicts : conflicts);
}

/** Lists every reason once. Those that only name a shared group come last. */
export function listAllReasons({ conflicts }: Pick<FodmapCheckItem, 'conflicts'>): string[] {
  const directConflicts = conflicts.filter((conflict) => !conflict.isGroupOnly);
  return listDistinctReasons([...directConflicts, ...conflicts]);
}
