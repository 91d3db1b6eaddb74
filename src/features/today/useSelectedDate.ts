import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { NavigationProp } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { z } from 'zod';

import type { LocalDate } from '@/time/localDate';
import { useToday } from '@/time/useClock';

import type { DatePickerProps } from './dateProps';

/** Keeps the day that is shown in the route's `date` parameter, which is absent for today. */
export function useSelectedDate(): DatePickerProps {
  const navigation = useNavigation<NavigationProp<{ index: { date?: LocalDate } }>>();
  const today = useToday();
  const requestedDate = z.iso.date().safeParse(useLocalSearchParams().date).data;

  // A past day that was left open overnight would backdate the next entry.
  const previousTodayRef = useRef(today);
  useEffect(() => {
    if (previousTodayRef.current !== today) navigation.setParams({ date: undefined });
    previousTodayRef.current = today;
  }, [navigation, today]);

  return {
    date: requestedDate && requestedDate < today ? requestedDate : today,
    today,
    onSelectDate: (date) => navigation.setParams({ date: date === today ? undefined : date }),
  };
}
