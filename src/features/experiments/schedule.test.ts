import { DAY_INDEXES, getDayEndTime, getDayIndex, getPhase } from './schedule';
import dayCases from '../../../fixtures/experiment-days.json';

describe('getDayIndex', () => {
  it.each(dayCases)('returns $expectedDayIndex for $name', (testCase) => {
    expect(getDayIndex(testCase, new Date(testCase.now))).toBe(testCase.expectedDayIndex);
  });

  it("uses the device's date for a time zone that the system lacks", () => {
    const experiment = { startDate: '2027-01-08', timeZone: 'Unknown/Zone' };

    expect(getDayIndex(experiment, new Date('2027-01-09T12:00:00Z'))).toBe(2);
  });
});

describe('getDayEndTime', () => {
  it.each([
    ['Asia/Kathmandu', '2026-10-25T18:15:00Z'],
    ['Pacific/Kiritimati', '2026-10-25T10:00:00Z'],
    ['America/Los_Angeles', '2026-10-26T07:00:00Z'],
    ['Europe/London', '2026-10-26T00:00:00Z'],
  ])('ends 25 October in %s at %s', (timeZone, expected) => {
    expect(getDayEndTime({ startDate: '2026-10-24', timeZone }, 2)).toEqual(new Date(expected));
  });
});

describe('getPhase', () => {
  it.each([
    ['eliminate', [1, 2, 3]],
    ['reintroduce', [4, 5]],
    ['observe', [6, 7]],
  ])('returns %s for days %j', (phase, expectedDays) => {
    expect(DAY_INDEXES.filter((dayIndex) => getPhase(dayIndex) === phase)).toEqual(expectedDays);
  });
});
