import type { Flare } from '@/api';

import { type PeriodLogs, summarizePeriod } from './statistics';

const WEEK = { unit: 'week', fromDate: '2027-01-04', toDate: '2027-01-10' } as const;

function buildFlare(fields: Partial<Flare> = {}) {
  return {
    startedAt: '2027-01-04T12:00:00Z',
    utcOffsetMinutes: 0,
    severity: 5,
    symptoms: [],
    ...fields,
  };
}

function summarizeWeek(logs: Partial<PeriodLogs>) {
  return summarizePeriod(WEEK, { meals: [], flares: [], stressEntries: [], ...logs });
}

it('counts only logged days as free of flares', () => {
  const summary = summarizeWeek({
    flares: [buildFlare()],
    meals: [{ eatenAt: '2027-01-05T12:00:00Z', utcOffsetMinutes: 0 }],
    stressEntries: [{ at: '2027-01-06T12:00:00Z', utcOffsetMinutes: 0, level: 2 }],
  });

  expect(summary).toMatchObject({ loggedDayCount: 3, flareFreeDayCount: 2 });
});

it('has no means without entries', () => {
  expect(summarizeWeek({})).toMatchObject({ meanSeverity: null, meanStress: null });
});

it("takes a day's worst flare and the period's mean", () => {
  const summary = summarizeWeek({
    flares: [buildFlare({ severity: 7 }), buildFlare({ severity: 2 })],
  });

  expect(summary.days[0]).toMatchObject({ flareCount: 2, maxSeverity: 7 });
  expect(summary.meanSeverity).toBe(4.5);
});

it('orders symptoms by the number of flares', () => {
  const flares = [buildFlare({ symptoms: ['pain', 'gas'] }), buildFlare({ symptoms: ['gas'] })];

  expect(summarizeWeek({ flares }).symptomCounts).toEqual([
    { symptom: 'gas', flareCount: 2 },
    { symptom: 'pain', flareCount: 1 },
  ]);
});

it('dates a flare by the offset at which it was logged', () => {
  const flares = [buildFlare({ startedAt: '2027-01-04T19:00:00Z', utcOffsetMinutes: 780 })];

  expect(summarizeWeek({ flares }).days.find((day) => day.isLogged)?.date).toBe('2027-01-05');
});

it.each([
  ['05:59', 0, 'Night'],
  ['06:00', 0, 'Morning'],
  ['12:00', 0, 'Afternoon'],
  ['23:59', 0, 'Evening'],
  ['00:15', 345, 'Morning'],
])('counts %s UTC at utcOffsetMinutes %i as %s', (time, utcOffsetMinutes, expectedLabel) => {
  const flares = [buildFlare({ startedAt: `2027-01-04T${time}:00Z`, utcOffsetMinutes })];

  const { dayParts } = summarizeWeek({ flares });

  expect(dayParts.find((part) => part.flareCount === 1)?.label).toBe(expectedLabel);
});
