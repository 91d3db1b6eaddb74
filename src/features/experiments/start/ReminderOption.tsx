import { Callout, ListGroup, SwitchRow } from '@/design-system';
import { useProfile, useUpdateProfile } from '@/features/profile';
import { useServices } from '@/services';
import { usePermission } from '@/services/usePermission';
import { formatTimeOfDay } from '@/time/format';

export function ReminderOption() {
  const { openSystemSettings } = useServices();
  const { permission } = usePermission('reminders');
  const profile = useProfile();
  const updateProfile = useUpdateProfile();
  if (!profile) return null;

  return (
    <>
      <ListGroup>
        <SwitchRow
          artwork="bell"
          title={`Remind me at ${formatTimeOfDay(profile.checkInTime)}`}
          isOn={profile.isCheckInReminderEnabled}
          onChange={(isCheckInReminderEnabled) => updateProfile({ isCheckInReminderEnabled })}
        />
      </ListGroup>
      {profile.isCheckInReminderEnabled && permission === 'denied' && (
        <Callout
          icon="notifications-off"
          action={{ label: 'Open settings', onPress: openSystemSettings }}
        >
          Notifications are off for Lovage, so reminders can&apos;t be shown.
        </Callout>
      )}
    </>
  );
}
