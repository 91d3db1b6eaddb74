import { z } from 'zod';

import {
  combineDateAndTime,
  getUtcOffsetMinutes,
  HOUR_MS,
  type LocalDate,
  type TimeOfDay,
} from '@/time/localDate';

export interface ExactLogTime {
  timestamp: string;
  utcOffsetMinutes: number;
}

/** The two presets are resolved when the form is saved. */
export type LogTime = 'now' | 'hourAgo' | ExactLogTime;

export function getInitialLogTime(timestamp?: string, utcOffsetMinutes?: number): LogTime {
  if (!timestamp) return 'now';
  return {
    timestamp,
    utcOffsetMinutes: utcOffsetMinutes ?? getUtcOffsetMinutes(new Date(timestamp)),
  };
}

export function resolveLogTime(logTime: LogTime, now: Date): ExactLogTime {
  if (typeof logTime === 'object') return logTime;
  const time = logTime === 'now' ? now : new Date(now.getTime() - HOUR_MS);
  return { timestamp: time.toISOString(), utcOffsetMinutes: getUtcOffsetMinutes(time) };
}

/** A log from another zone keeps its offset. Any other follows the device's clock changes. */
export function moveLogTime(
  logTime: ExactLogTime,
  date: LocalDate,
  timeOfDay: TimeOfDay,
): ExactLogTime {
  const { timestamp, utcOffsetMinutes } = logTime;
  if (utcOffsetMinutes === getUtcOffsetMinutes(new Date(timestamp))) {
    return resolveLogTime('now', combineDateAndTime(date, timeOfDay));
  }
  const time = combineDateAndTime(date, timeOfDay, utcOffsetMinutes);
  return { timestamp: time.toISOString(), utcOffsetMinutes };
}

export const logTimeSchema = z
  .custom<LogTime>()
  .transform((logTime) => resolveLogTime(logTime, new Date()))
  .refine(
    ({ timestamp }) => Date.parse(timestamp) <= Date.now(),
    "Choose a time that isn't in the future",
  );
