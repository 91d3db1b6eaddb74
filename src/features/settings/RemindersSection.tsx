import { ListGroup, ListRow, ListSkeleton, Section, SwitchRow } from '@/design-system';
import { useProfile, useUpdateProfile } from '@/features/profile';
import { useSubscription } from '@/features/subscription';
import { useServices } from '@/services';

export function RemindersSection() {
  const { DateTimeInput } = useServices();
  const profile = useProfile();
  const isLocked = useSubscription().status === 'locked';
  const updateProfile = useUpdateProfile();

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
              onChange={(riskTime) => updateProfile({ riskTime })}
            />
          }
        />
        <SwitchRow
          title="Morning reminder"
          isOn={profile.isRiskReminderEnabled}
          onChange={(isRiskReminderEnabled) => updateProfile({ isRiskReminderEnabled })}
        />
        <SwitchRow
          title="Check-in reminder"
          subtitle="During an experiment"
          isOn={profile.isCheckInReminderEnabled}
          onChange={(isCheckInReminderEnabled) => updateProfile({ isCheckInReminderEnabled })}
        />
        {profile.isCheckInReminderEnabled && (
          <ListRow
            title="Remind me at"
            trailing={
              <DateTimeInput
                label="Check-in time"
                mode="time"
                value={profile.checkInTime}
                onChange={(checkInTime) => updateProfile({ checkInTime })}
              />
            }
          />
        )}
      </ListGroup>
    </Section>
  );
}
