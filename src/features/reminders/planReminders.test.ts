import { planReminders } from './planReminders';
import { buildRecord } from '../../../dev/testing/records';

const buildProfile = (fields) => buildRecord('profiles', { riskTime: '07:00', ...fields }).fields;
const listTimes = (reminders) =>
  reminders.map(({ timeMs }) => new Date(timeMs).toISOString().slice(0, 16));

it.each([
  ['2027-01-08T06:59:00Z', '2027-01-08T07:00'],
  ['2027-01-08T07:00:00Z', '2027-01-09T07:00'],
])('at %s plans the first risk reminder for %s', (now, expected) => {
  expect(listTimes(planReminders(buildProfile(), null, new Date(now)))).toEqual([expected]);
});

it('plans an evening reminder for each remaining day without a check-in', () => {
  const experiment = {
    record: { startDate: '2027-01-04', timeZone: 'UTC' },
    checkIns: [{ dayIndex: 5 }],
  };
  const profile = buildProfile({ isRiskReminderEnabled: false });

  const reminders = planReminders(profile, experiment, new Date('2027-01-08T12:00:00Z'));

  expect(listTimes(reminders)).toEqual(['2027-01-09T20:00', '2027-01-10T20:00']);
});

it("keeps each reminder within its experiment's day after a flight", () => {
  // 20:00 UTC is 09:00 on the next date in Auckland, where day 7 is 10 January.
  const record = { startDate: '2027-01-04', timeZone: 'Pacific/Auckland' };
  const profile = buildProfile({ isRiskReminderEnabled: false });

  const reminders = planReminders(
    profile,
    { record, checkIns: [] },
    new Date('2027-01-08T12:00:00Z'),
  );

  expect(reminders).toMatchObject([
    { id: 'check-in-6', timeMs: Date.parse('2027-01-08T20:00:00Z') },
    { id: 'check-in-7', timeMs: Date.parse('2027-01-09T20:00:00Z') },
  ]);
});

it('puts no number or health word in a reminder', () => {
  const experiment = { record: { startDate: '2027-01-08', timeZone: 'UTC' }, checkIns: [] };

  const reminders = planReminders(buildProfile(), experiment, new Date('2027-01-08T12:00:00Z'));

  expect(reminders.map(({ title, body }) => title + body).join()).not.toMatch(
    /\d|flare|risk|gut|IBS/i,
  );
});
