import { useMutation } from '@tanstack/react-query';

import type { Profile } from '@/api';
import { usePermission } from '@/services/usePermission';
import { useUserData } from '@/sync';

/** Returns a function that saves `changes`, and requests the permission if they enable a reminder. */
export function useUpdateProfile(): (changes: Partial<Profile>) => void {
  const { records } = useUserData();
  const { requestPermission } = usePermission('reminders');
  return useMutation({
    mutationFn: async (changes: Partial<Profile>) => {
      const [profile] = await records.listRecords('profiles');
      if (profile) await records.saveRecord('profiles', { ...profile, ...changes });
      if (changes.isRiskReminderEnabled || changes.isCheckInReminderEnabled) {
        await requestPermission();
      }
    },
  }).mutate;
}
