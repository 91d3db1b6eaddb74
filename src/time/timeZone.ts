/**
 * Hermes reads the time zone for Date once, at launch, so Date is wrong after a flight. A new
 * Intl.DateTimeFormat has the system's current zone. See github.com/facebook/hermes/issues/1751.
 */

function createFormatter(): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
    hourCycle: 'h23',
  });
}

const launchTimeZone = createFormatter().resolvedOptions().timeZone;
let changedZoneFormatter: Intl.DateTimeFormat | null = null;

export function refreshTimeZone(): void {
  const formatter = createFormatter();
  changedZoneFormatter = formatter.resolvedOptions().timeZone === launchTimeZone ? null : formatter;
}

/**
 * Returns the wall-clock minute of `time` as if it were in UTC, or null if the zone was unchanged
 * since launch at the last `refreshTimeZone`.
 */
export function readChangedWallClockMs(time: Date): number | null {
  if (!changedZoneFormatter) return null;
  const text = changedZoneFormatter.format(time);
  const [month = 0, day, year = 0, hour = 0, minute] = text.split(/\D+/).map(Number);
  // The 12-hour setting of iOS can override `hourCycle`.
  const hourCount = /[AP]M/i.test(text) ? 12 : 24;
  const hourOfDay = (hour % hourCount) + (/PM/i.test(text) ? 12 : 0);
  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}
