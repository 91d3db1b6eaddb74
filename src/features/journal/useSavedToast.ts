import { router, useLocalSearchParams, usePathname } from 'expo-router';

import { showToast } from '@/design-system';
import { getLocalDate, type LocalDate } from '@/time/localDate';

import { LOG_KINDS, type LogCollection } from './logEntries';

/** Returns a function that confirms a save, and links to the entry's day unless it is on screen. */
export function useSavedToast(
  collection: LogCollection,
): (timestamp: string, utcOffsetMinutes: number, isLeavingForToday?: boolean) => void {
  const pathname = usePathname();
  const { date: selectedDate } = useLocalSearchParams<{ date?: LocalDate }>();

  return (timestamp, utcOffsetMinutes, isLeavingForToday) => {
    const date = getLocalDate(timestamp, utcOffsetMinutes);
    const isOnToday = pathname === '/' || isLeavingForToday;
    const isDayVisible = isOnToday && date === (selectedDate ?? getLocalDate(new Date()));
    const viewAction = {
      label: 'View',
      onPress: () => router.dismissTo({ pathname: '/', params: { date } }),
    };
    showToast(`${LOG_KINDS[collection].label} saved`, isDayVisible ? undefined : viewAction);
  };
}
