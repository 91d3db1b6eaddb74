import { useEffect, useMemo } from 'react';

import { useActiveExperiment } from '@/features/experiments';
import { useProfile } from '@/features/profile';
import { useSubscription } from '@/features/subscription';
import { useServices } from '@/services';
import type { Reminder } from '@/services/reminders';
import { usePermission } from '@/services/usePermission';
import { useClock } from '@/time/useClock';

import { planReminders } from './planReminders';
import { useFirstPermissionRequest } from './useFirstPermissionRequest';

/** Returns null while loading. The array keeps its identity until the plan changes. */
function useReminderPlan(): Reminder[] | null {
  const profile = useProfile();
  const experiment = useActiveExperiment();
  const { status } = useSubscription();
  // A reminder is an instant, so a flight or a clock change needs a new plan.
  const planJson = useClock((now) => {
    if (!profile || experiment === undefined || status === 'loading') return 'null';
    return JSON.stringify(status === 'active' ? planReminders(profile, experiment, now) : []);
  });
  return useMemo(() => JSON.parse(planJson) as Reminder[] | null, [planJson]);
}

/** Keeps the phone's scheduled reminders in step with the profile and the running experiment. */
export function ReminderScheduler(): null {
  const { reminders } = useServices();
  const { permission } = usePermission('reminders');
  const plan = useReminderPlan();
  useFirstPermissionRequest(!!plan?.length);

  useEffect(() => {
    if (plan && permission) void reminders.replaceReminders(permission === 'granted' ? plan : []);
  }, [permission, plan, reminders]);

  return null;
}
