import { getNextPeriod, getPeriod, getPreviousPeriod } from './period';

const SUNDAY = 0;
const MONDAY = 1;

it.each([
  [MONDAY, '2026-12-28', '2027-01-03'],
  [SUNDAY, '2027-01-03', '2027-01-09'],
])('starts a week on firstWeekday %i', (firstWeekday, fromDate, toDate) => {
  expect(getPeriod('week', '2027-01-03', firstWeekday)).toMatchObject({ fromDate, toDate });
});

it('steps from 31 January to the whole of a leap February', () => {
  const january = getPeriod('month', '2028-01-31', MONDAY);

  expect(getNextPeriod(january, MONDAY)).toMatchObject({
    fromDate: '2028-02-01',
    toDate: '2028-02-29',
  });
});

it('steps back across a year', () => {
  const january = getPeriod('month', '2027-01-08', MONDAY);

  expect(getPreviousPeriod(january, MONDAY).fromDate).toBe('2026-12-01');
});
