import { useCalendars } from 'expo-localization';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { getLocalDate, type LocalDate, MINUTE_MS } from './localDate';
import { refreshTimeZone } from './timeZone';

function subscribeToClock(onTick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  function handleTick() {
    refreshTimeZone();
    onTick();
  }
  function scheduleTick() {
    const delayMs = MINUTE_MS - (Date.now() % MINUTE_MS);
    timer = setTimeout(() => {
      scheduleTick();
      handleTick();
    }, delayMs);
  }
  scheduleTick();
  const subscription = AppState.addEventListener('change', handleTick);
  return () => {
    clearTimeout(timer);
    subscription.remove();
  };
}

/**
 * Returns `select(now)`, evaluated each minute and on return to the foreground. The component
 * renders again only when the result changes.
 */
export function useClock<Value extends string | boolean>(select: (now: Date) => Value): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

export function useToday(): LocalDate {
  return useClock(getLocalDate);
}

/** Returns the device's first day of the week, from 0 for Sunday to 6 for Saturday. */
export function useFirstWeekday(): number {
  const [calendar] = useCalendars();
  return calendar.firstWeekday === null ? 1 : calendar.firstWeekday - 1;
}
