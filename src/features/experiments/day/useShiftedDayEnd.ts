import { useMemo } from 'react';

import { formatTimeOfDay } from '@/time/format';
import { getTimeOfDay } from '@/time/localDate';
import { useClock } from '@/time/useClock';

import type { ExperimentDetails } from '../experimentDetails';
import { getDayEndTime } from '../schedule';

/** Returns the formatted device time at which the current day ends, or null if it is midnight. */
export function useShiftedDayEnd({ record, dayIndex }: ExperimentDetails): string | null {
  const endTime = useMemo(() => getDayEndTime(record, dayIndex), [record, dayIndex]);
  // The device's time zone can change while the app is in the background.
  const timeOfDay = useClock(() => getTimeOfDay(endTime));
  return timeOfDay === '00:00' ? null : formatTimeOfDay(timeOfDay);
}
