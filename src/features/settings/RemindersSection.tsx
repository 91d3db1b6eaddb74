import { useMutation } from '@tanstack/react-query';

import type { Profile } from '@/api';
import { ListGroup, ListRow, ListSkeleton, Section, SwitchRow } from '@/design-system';
import { useProfile } from '@/features/profile';
import { useSubscription } from '@/features/subscription';
import { useServices } from '@/services';
import { usePermission } from '@/services/usePermission';
import { useUserData } from '@/sync';

export function RemindersSection() {
  const { DateTimeInput } = useServices();
  const { records } = useUserData();
  const profile = useProfile();
  const isLocked = useSubscription().status === 'locked';
  const { requestPermission } = usePermission('reminders');
  const { mutate: saveChanges } = useMutation({
    mutationFn: async (changes: Partial<Profile>) => {
      if (profile) await records.saveRecord('profiles', { ...profile, ...changes });
      if (changes.isRiskReminderEnabled || changes.isCheckInReminderEnabled)
        await requestPermission();
    },
  });

  if (!profile) return <ListSkeleton />;
  return (
    <Section
      title="Times and reminders"
      hint={
        isLocked ? 'Reminders start with Lovage Plus.' : 'Reminders never show a score or a food.'
      }
    >
      <ListGroup>
        <ListRow
          title="Risk is ready at"
          trailing={
            <DateTimeInput
              label="Risk time"
              mode="time"
              value={profile.riskTime}
              onChange={(riskTime) => saveChanges({ riskTime })}
            />
          }
        />
        <SwitchRow
          title="Morning reminder"
          isOn={profile.isRiskReminderEnabled}
          onChange={(isRiskReminderEnabled) => saveChanges({ isRiskReminderEnabled })}
        />
        <SwitchRow
          title="Check-in reminder"
          subtitle="During an experiment"
          isOn={profile.isCheckInReminderEnabled}
          onChange={(isCheckInReminderEnabled) => saveChanges({ isCheckInReminderEnabled })}
        />
        {profile.isCheckInReminderEnabled && (
          <ListRow
            title="Remind me at"
            trailing={
              <DateTimeInput
                label="Check-in time"
                mode="time"
                value={profile.checkInTime}
                onChange={(checkInTime) => saveChanges({ checkInTime })}
              />
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
