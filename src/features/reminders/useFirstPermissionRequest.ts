import { useQuery } from '@tanstack/react-query';

import { readValue, writeValue } from '@/database/keyValues';
import { usePermission } from '@/services/usePermission';
import { useUserData } from '@/sync';

// Android reports "denied" before the first request too, so the request itself is recorded.
const REQUESTED_KEY = 'reminder-permission-requested';

/** Requests the permission once per phone: reminder settings sync, and permissions do not. */
export function useFirstPermissionRequest(hasReminders: boolean): void {
  const { database } = useUserData();
  const { permission, requestPermission } = usePermission('reminders');
  useQuery({
    queryKey: [REQUESTED_KEY],
    queryFn: async () => {
      if (await readValue<boolean>(database, REQUESTED_KEY)) return null;
      await writeValue(database, REQUESTED_KEY, true);
      return requestPermission();
    },
    enabled: hasReminders && !!permission && permission !== 'granted',
    staleTime: Infinity,
  });
}
