import { DAY_INDEXES, getDayIndex, getPhase } from './schedule';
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

describe('getPhase', () => {
  it.each([
    ['eliminate', [1, 2, 3]],
    ['reintroduce', [4, 5]],
    ['observe', [6, 7]],
  ])('returns %s for days %j', (phase, expectedDays) => {
    expect(DAY_INDEXES.filter((dayIndex) => getPhase(dayIndex) === phase)).toEqual(expectedDays);
  });
});
