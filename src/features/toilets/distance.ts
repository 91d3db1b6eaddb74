import type { Locale } from 'expo-localization';

import type { Position } from '@/services/location';

const EARTH_RADIUS_METERS = 6_371_008.8;
const METERS_PER_MILE = 1609.344;
const WALKING_METERS_PER_MINUTE = 80;
// The assumed ratio of a route along streets to the straight line.
const DETOUR_FACTOR = 1.3;
const MAX_WALKING_MINUTES = 60;

// `short` is used for fewer than `shortLimit` of its units, and `long` from there on.
const UNIT_SYSTEMS = {
  metric: {
    short: { symbol: 'm', meters: 1 },
    shortLimit: 1000,
    long: { symbol: 'km', meters: 1000 },
  },
  uk: {
    short: { symbol: 'yd', meters: 0.9144 },
    shortLimit: 880,
    long: { symbol: 'mi', meters: METERS_PER_MILE },
  },
  us: {
    short: { symbol: 'ft', meters: 0.3048 },
    shortLimit: 1000,
    long: { symbol: 'mi', meters: METERS_PER_MILE },
  },
};

function convertToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance, by the haversine formula. */
export function computeDistanceMeters(from: Position, to: Position): number {
  const haversine =
    Math.sin(convertToRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(convertToRadians(from.lat)) *
      Math.cos(convertToRadians(to.lat)) *
      Math.sin(convertToRadians(to.lng - from.lng) / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function formatDistance(
  distanceMeters: number,
  { languageTag, measurementSystem }: Pick<Locale, 'languageTag' | 'measurementSystem'>,
): string {
  const { short, shortLimit, long } = UNIT_SYSTEMS[measurementSystem ?? 'metric'];
  const shortValue = Math.round(distanceMeters / short.meters / 10) * 10;
  if (shortValue < shortLimit) return `${shortValue} ${short.symbol}`;
  const longValue = distanceMeters / long.meters;
  const maximumFractionDigits = longValue < 10 ? 1 : 0;
  return `${longValue.toLocaleString(languageTag, { maximumFractionDigits })} ${long.symbol}`;
}

/** Returns null for a walk of more than MAX_WALKING_MINUTES. */
export function estimateWalkingMinutes(distanceMeters: number): number | null {
  const minutes = Math.round((distanceMeters * DETOUR_FACTOR) / WALKING_METERS_PER_MINUTE);
  return minutes > MAX_WALKING_MINUTES ? null : Math.max(1, minutes);
}
