import type { Profile } from '@/api';
import { useRecords } from '@/sync';

/** Returns undefined while loading, and null before onboarding. */
export function useProfile(): Profile | null | undefined {
  const profiles = useRecords('profiles');
  return profiles && (profiles[0] ?? null);
}
