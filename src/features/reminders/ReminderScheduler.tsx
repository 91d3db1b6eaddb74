import { useEffect } from 'react';

import { useActiveExperiment } from '@/features/experiments';
import { useProfile } from '@/features/profile';
import { useSubscription } from '@/features/subscription';
import { useServices } from '@/services';
import { usePermission } from '@/services/usePermission';
import { getLocalDate, getUtcOffsetMinutes } from '@/time/localDate';
import { useClock } from '@/time/useClock';

import { planReminders } from './planReminders';

/** Keeps the phone's scheduled reminders in step with the profile and the running experiment. */
export function ReminderScheduler(): null {
  const { reminders } = useServices();
  const profile = useProfile();
  const experiment = useActiveExperiment();
  const { status } = useSubscription();
  const { permission } = usePermission('reminders');
  // A reminder is an instant, so a flight or a clock change needs a new plan.
  const dateAndOffset = useClock((now) => `${getLocalDate(now)} ${getUtcOffsetMinutes(now)}`);

  useEffect(() => {
    if (!profile || !permission || experiment === undefined || status === 'loading') return;
    const isEnabled = status === 'active' && permission === 'granted';
    void reminders.replaceReminders(
      isEnabled ? planReminders(profile, experiment, new Date()) : [],
    );
  }, [dateAndOffset, experiment, permission, profile, reminders, status]);

  return null;
}
