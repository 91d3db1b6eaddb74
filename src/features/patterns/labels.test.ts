import { formatHeadline } from './labels';

it.each([
  ['Onion', 'Onion stands out'],
  ['Fructans', 'Fructans stand out'],
  ['Hummus', 'Hummus stands out'],
  ['GOS', 'GOS stands out'],
])('makes the verb of the headline agree with "%s"', (label, expectedHeadline) => {
  expect(formatHeadline(label)).toBe(expectedHeadline);
});
