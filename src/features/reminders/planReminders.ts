import type { Profile } from '@/api';
import {
  DAY_COUNT,
  DAY_INDEXES,
  type ExperimentDetails,
  getDayIndex,
} from '@/features/experiments';
import type { Reminder } from '@/services/reminders';
import { addCalendarDays, combineDateAndTime, getLocalDate, listDates } from '@/time/localDate';

type RunningExperiment = Pick<ExperimentDetails, 'record' | 'checkIns'>;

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

/** `checkInTime` is in the device's time zone, and the days are in the experiment's. */
function planCheckInReminders(
  { checkInTime }: Profile,
  { record, checkIns }: RunningExperiment,
): Reminder[] {
  const openDayIndexes = DAY_INDEXES.filter(
    (dayIndex) => !checkIns.some((checkIn) => checkIn.dayIndex === dayIndex),
  );
  // The device's date can be one day before or after the experiment's.
  const dates = listDates(
    addCalendarDays(record.startDate, -1),
    addCalendarDays(record.startDate, DAY_COUNT),
  );
  return dates.flatMap((date) => {
    const time = combineDateAndTime(date, checkInTime);
    const dayIndex = getDayIndex(record, time);
    if (!openDayIndexes.includes(dayIndex)) return [];
    return {
      id: `check-in-${dayIndex}`,
      title: 'Lovage',
      body: "Today's check-in is open.",
      timeMs: time.getTime(),
      isDaily: false,
    };
  });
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
