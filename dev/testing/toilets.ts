import type { NearbyToilet, PlaceMatch } from '@/api';

const METERS_PER_LATITUDE_DEGREE = 111_195;

export const ORIGIN = { lat: 52.5, lng: 13.4 };

/** Builds a toilet that is `distance` metres north of ORIGIN. */
export function buildToilet(
  name: string,
  distance: number,
  overrides?: Partial<NearbyToilet>,
): NearbyToilet {
  return {
    id: `${name} ${distance}`,
    name,
    lat: ORIGIN.lat + distance / METERS_PER_LATITUDE_DEGREE,
    lng: ORIGIN.lng,
    distance,
    hours: null,
    hasFee: null,
    feeAmount: null,
    accessibility: null,
    isCustomersOnly: false,
    ...overrides,
  };
}

export function buildPlace(name: string, overrides?: Partial<PlaceMatch>): PlaceMatch {
  return {
    id: 1,
    kind: 'locality',
    name,
    locality: null,
    region: null,
    country: 'Germany',
    ...ORIGIN,
    ...overrides,
  };
}
