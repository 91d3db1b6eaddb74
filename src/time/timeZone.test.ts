import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { combineDateAndTime, formatLocalTimestamp, getUtcOffsetMinutes } from './localDate';
import { refreshTimeZone } from './timeZone';
import { useToday } from './useClock';

const { DateTimeFormat } = Intl;

/** Changes the zone as Hermes sees it: Intl follows, and Date stays in UTC. */
function setSystemOptions(systemOptions) {
  jest
    .spyOn(Intl, 'DateTimeFormat')
    .mockImplementation(
      (locale, options) => new DateTimeFormat(locale, { ...options, ...systemOptions }),
    );
}

afterEach(() => jest.useRealTimers());

it.each([
  ['Asia/Kathmandu', 'h23', '2027-01-08T10:00:30Z', 345],
  ['America/New_York', 'h24', '2027-01-08T05:10:00Z', -300],
  ['America/New_York', 'h12', '2027-01-08T05:10:00Z', -300],
  ['America/New_York', 'h12', '2027-07-08T16:10:00Z', -240],
])('reads the offset after a change to %s with hourCycle %s at %s', (...testCase) => {
  const [timeZone, hourCycle, timestamp, expected] = testCase;
  setSystemOptions({ timeZone, hourCycle });

  refreshTimeZone();

  expect(getUtcOffsetMinutes(new Date(timestamp))).toBe(expected);
});

it.each([
  ['an ordinary', '2027-03-14', '08:00', '2027-03-14T12:00Z'],
  ['a skipped', '2027-03-14', '02:30', '2027-03-14T07:30Z'],
  ['a repeated', '2027-11-07', '01:30', '2027-11-07T05:30Z'],
])('resolves %s wall-clock time in the new zone', (_kind, date, timeOfDay, expected) => {
  setSystemOptions({ timeZone: 'America/New_York' });

  refreshTimeZone();

  expect(combineDateAndTime(date, timeOfDay)).toEqual(new Date(expected));
});

it('formats a timestamp with the offset of the new zone', () => {
  setSystemOptions({ timeZone: 'America/St_Johns' });

  refreshTimeZone();

  expect(formatLocalTimestamp(new Date('2027-01-08T02:00:05Z'))).toBe('2027-01-07T22:30:05-03:30');
});

it('moves to the date of the new zone on return to the foreground', () => {
  jest.useFakeTimers({ now: new Date('2027-01-08T20:00Z') });
  const { result } = renderHook(useToday);
  setSystemOptions({ timeZone: 'Asia/Tokyo' });

  act(() => AppState.addEventListener.mock.lastCall[1]('active'));

  expect(result.current).toBe('2027-01-09');
});
