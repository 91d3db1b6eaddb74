import { combineDateAndTime, getLocalDate, getWeekStart, listDates } from './localDate';

it('returns the date at the given offset, whatever the device zone', () => {
  expect(getLocalDate('2026-05-26T13:00:00Z', 12 * 60)).toBe('2026-05-27');
});

it('combines a date and a time at a fractional offset', () => {
  expect(combineDateAndTime('2026-05-27', '08:00', 345)).toEqual(new Date('2026-05-27T02:15Z'));
});

it('lists dates across a month end', () => {
  expect(listDates('2028-02-28', '2028-03-01')).toEqual(['2028-02-28', '2028-02-29', '2028-03-01']);
});

it.each([
  [0, '2027-01-10'],
  [1, '2027-01-04'],
])('starts the week of a Sunday when firstWeekday is %i on %s', (firstWeekday, expected) => {
  expect(getWeekStart('2027-01-10', firstWeekday)).toBe(expected);
});
