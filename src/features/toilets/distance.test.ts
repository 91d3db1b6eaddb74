import { computeDistanceMeters, estimateWalkingMinutes, formatDistance } from './distance';

describe('computeDistanceMeters', () => {
  it('measures London to Paris as 344 km', () => {
    const london = { lat: 51.5074, lng: -0.1278 };
    const paris = { lat: 48.8566, lng: 2.3522 };

    expect(Math.round(computeDistanceMeters(london, paris) / 1000)).toBe(344);
  });

  it('measures across the 180th meridian', () => {
    const distance = computeDistanceMeters({ lat: 0, lng: 179.999 }, { lat: 0, lng: -179.999 });

    expect(Math.round(distance)).toBe(222);
  });
});

describe('formatDistance', () => {
  it.each([
    [234, 'metric', '230 m'],
    [996, 'metric', '1 km'],
    [1540, 'metric', '1.5 km'],
    [255_400, 'metric', '255 km'],
    [234, 'uk', '260 yd'],
    [2000, 'uk', '1.2 mi'],
    [234, 'us', '770 ft'],
    [500, 'us', '0.3 mi'],
    [234, null, '230 m'],
  ] as const)('formats %d metres in the %s system as %s', (metres, measurementSystem, expected) => {
    expect(formatDistance(metres, { languageTag: 'en-GB', measurementSystem })).toBe(expected);
  });

  it("uses the locale's decimal separator", () => {
    expect(formatDistance(1540, { languageTag: 'de-DE', measurementSystem: 'metric' })).toBe(
      '1,5 km',
    );
  });
});

describe('estimateWalkingMinutes', () => {
  it.each([
    [5, 1],
    [800, 13],
    [5000, null],
  ])('estimates %d metres as %s', (metres, expected) => {
    expect(estimateWalkingMinutes(metres)).toBe(expected);
  });
});
