import type { Entitlement } from '@/api';
import { HOUR_MS } from '@/time/localDate';

const MAX_CACHE_AGE_MS = 72 * HOUR_MS;

/** Whether the last entitlement that was received unlocks the paid features at `now`. */
export function hasAccess(entitlement: Entitlement | undefined, now: Date): boolean {
  if (!entitlement?.active) return false;
  const ageMs = now.getTime() - Date.parse(entitlement.checkedAt);
  return ageMs >= 0 && ageMs < MAX_CACHE_AGE_MS;
}
