import type { Profile } from '@/api';
import { DAY_INDEXES, type ExperimentDetails } from '@/features/experiments';
import type { Reminder } from '@/services/reminders';
import { addCalendarDays, combineDateAndTime, getLocalDate } from '@/time/localDate';

type RunningExperiment = Pick<ExperimentDetails, 'startDate' | 'checkIns'>;

function planRiskReminder({ riskTime }: Profile, now: Date): Reminder {
  const today = getLocalDate(now);
  const date = combineDateAndTime(today, riskTime) > now ? today : addCalendarDays(today, 1);
  return {
    id: 'risk',
    title: 'Lovage',
    body: "Today's outlook is ready.",
    timeMs: combineDateAndTime(date, riskTime).getTime(),
    isDaily: true,
  };
}

function planCheckInReminders(
  { checkInTime }: Profile,
  { startDate, checkIns }: RunningExperiment,
): Reminder[] {
  const openDayIndexes = DAY_INDEXES.filter(
    (dayIndex) => !checkIns.some((checkIn) => checkIn.dayIndex === dayIndex),
  );
  return openDayIndexes.map((dayIndex) => ({
    id: `check-in-${dayIndex}`,
    title: 'Lovage',
    body: "Today's check-in is open until midnight.",
    timeMs: combineDateAndTime(addCalendarDays(startDate, dayIndex - 1), checkInTime).getTime(),
    isDaily: false,
  }));
}

/** The texts show on the lock screen, so they name no score, food or symptom. */
export function planReminders(
  profile: Profile,
  experiment: RunningExperiment | null,
  now: Date,
): Reminder[] {
  return [
    ...(profile.isRiskReminderEnabled ? [planRiskReminder(profile, now)] : []),
    ...(profile.isCheckInReminderEnabled && experiment
      ? planCheckInReminders(profile, experiment)
      : []),
  ].filter((reminder) => reminder.timeMs > now.getTime());
}
