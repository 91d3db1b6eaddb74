import { findBreath, findParagraphIndex, formatPosition } from './timeline';

describe('findBreath', () => {
  const pace = { startSec: 45, endSec: 105, inhaleSec: 4, exhaleSec: 6 };

  it.each([
    [45, 'inhale', 0],
    [47, 'inhale', 0.5],
    [49, 'exhale', 1],
    [52, 'exhale', 0.5],
    [55, 'inhale', 0],
    [104.99, 'exhale', 0],
  ])('at %d s returns an %s with expansion %d', (positionSec, phase, expansion) => {
    expect(findBreath(pace, positionSec)).toEqual({ phase, expansion: expect.closeTo(expansion) });
  });

  it.each([0, 44.99, 105])('returns null at %d s, outside the paced interval', (positionSec) => {
    expect(findBreath(pace, positionSec)).toBeNull();
  });
});

describe('findParagraphIndex', () => {
  const transcript = [3, 20].map((startSec) => ({ startSec, text: 'Text' }));

  it.each([
    [2.9, -1],
    [3, 0],
    [19.9, 0],
    [180, 1],
  ])('at %d s returns %d', (positionSec, expectedIndex) => {
    expect(findParagraphIndex(transcript, positionSec)).toBe(expectedIndex);
  });
});

describe('formatPosition', () => {
  it.each([
    [0, '0:00'],
    [59.9, '0:59'],
    [725, '12:05'],
  ])('formats %d s as %s', (positionSec, expectedText) => {
    expect(formatPosition(positionSec)).toBe(expectedText);
  });
});
