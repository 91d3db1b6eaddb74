import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import type { Position } from './location';

/** Hands off to the device's maps app. Each method rejects if no app can open its URL. */
export interface MapsService {
  openWalkingDirections(destination: Position): Promise<void>;
  /** Searches around `center`, or without it around the maps app's own position. */
  openSearch(query: string, center?: Position): Promise<void>;
}

function formatCoordinates({ lat, lng }: Position): string {
  // toFixed avoids exponent notation near the equator and the prime meridian.
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

function buildDirectionsUrl(destination: Position): string {
  const coordinates = formatCoordinates(destination);
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${coordinates}&dirflg=w`;
  // A geo: URI has no parameter for directions.
  return `https://www.google.com/maps/dir/?api=1&destination=${encodeURIComponent(coordinates)}&travelmode=walking`;
}

function buildSearchUrl(query: string, center?: Position): string {
  const encodedQuery = encodeURIComponent(query);
  if (Platform.OS === 'ios') {
    const areaParameters = center ? `&sll=${formatCoordinates(center)}&z=15` : '';
    return `https://maps.apple.com/?q=${encodedQuery}${areaParameters}`;
  }
  return `geo:${center ? formatCoordinates(center) : '0,0'}?q=${encodedQuery}`;
}

export const nativeMaps: MapsService = {
  async openWalkingDirections(destination) {
    await openURL(buildDirectionsUrl(destination));
  },
  async openSearch(query, center) {
    await openURL(buildSearchUrl(query, center));
  },
};
