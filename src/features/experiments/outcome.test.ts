import { array, assert, integer, option, property, subarray } from 'fast-check';

import { computeMeans, computeOutcome } from './outcome';
import { DAY_INDEXES } from './schedule';
import verdictCases from '../../../fixtures/verdicts.json';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 1000 };

function buildCheckIns(severities: (number | null)[], nonAdherentDays: number[] = []) {
  return severities.flatMap((severity, index) => {
    const dayIndex = index + 1;
    return severity === null
      ? []
      : [{ dayIndex, severity, adhered: !nonAdherentDays.includes(dayIndex) }];
  });
}

function getFinalOutcome(severities: (number | null)[], nonAdherentDays?: number[]) {
  return computeOutcome(buildCheckIns(severities, nonAdherentDays), 8, false);
}

function generateWeek(maxSeverity: number) {
  return array(option(integer({ min: 0, max: maxSeverity }), { freq: 10 }), {
    minLength: 7,
    maxLength: 7,
  });
}

describe('computeOutcome', () => {
  it.each(verdictCases)('matches the shared case of $name', (testCase) => {
    const checkIns = buildCheckIns(testCase.severities, testCase.nonAdherentDays);

    expect(computeOutcome(checkIns, testCase.dayIndex, testCase.isAbandoned)).toEqual(
      testCase.expected,
    );
  });

  it('is unchanged by an offset to every day', () => {
    const invariant = property(generateWeek(5), integer({ min: 1, max: 5 }), (week, offset) => {
      const shiftedWeek = week.map((severity) => (severity === null ? null : severity + offset));
      expect(getFinalOutcome(shiftedWeek)).toEqual(getFinalOutcome(week));
    });
    assert(invariant, PROPERTY_OPTIONS);
  });

  it('has a verdict exactly when at most one day is missed', () => {
    const invariant = property(generateWeek(10), (week) => {
      const missedDayCount = week.filter((severity) => severity === null).length;
      expect(getFinalOutcome(week).verdict !== null).toBe(missedDayCount <= 1);
    });
    assert(invariant, PROPERTY_OPTIONS);
  });

  it('is unclear with two non-adherent days, whatever the severities', () => {
    const days = subarray(DAY_INDEXES, { minLength: 2 });
    const invariant = property(generateWeek(10), days, (week, nonAdherentDays) => {
      const fullWeek = week.map((severity) => severity ?? 0);
      expect(getFinalOutcome(fullWeek, nonAdherentDays).verdict).toBe('unclear');
    });
    assert(invariant, PROPERTY_OPTIONS);
  });
});

describe('computeMeans', () => {
  it('gives an exact change over the recorded days', () => {
    expect(computeMeans(buildCheckIns([1, 2, 2, 4, 4, 3]))?.change).toBe(2);
  });

  it('returns null before day 4', () => {
    expect(computeMeans(buildCheckIns([1, 2, 2]))).toBeNull();
  });
});
