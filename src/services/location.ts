import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { getPermissionState, type PermissionService } from './permissions';

const MAX_LAST_KNOWN_AGE_MS = 5 * 60_000;
// iOS can take about 10 seconds to settle for a fix that is less accurate than requested.
const FIX_TIMEOUT_MS = 15_000;

export interface Position {
  lat: number;
  lng: number;
}

export interface LocationFix {
  position: Position;
  accuracyMeters: number | null;
  timestampMs: number;
}

export interface LocationService extends PermissionService {
  /** Returns whether the device's location services are on, whatever the app's permission. */
  isEnabled(): Promise<boolean>;
  /** Returns the system's cached fix at once, or null if it has no recent one. */
  getLastKnownFix(): Promise<LocationFix | null>;
  /** Waits for a new fix. Returns null on failure or timeout. */
  getCurrentFix(): Promise<LocationFix | null>;
  /** Opens the system settings page that is closest to the location services switch. */
  openLocationSettings(): Promise<void>;
}

async function readFix(
  request: Promise<Location.LocationObject | null>,
): Promise<LocationFix | null> {
  // Both platforms reject when they get no fix, or when the permission has just been revoked.
  const location = await request.catch(() => null);
  if (!location) return null;
  const { latitude, longitude, accuracy } = location.coords;
  return {
    position: { lat: latitude, lng: longitude },
    accuracyMeters: accuracy,
    timestampMs: location.timestamp,
  };
}

export const nativeLocation: LocationService = {
  getPermission: async () => getPermissionState(await Location.getForegroundPermissionsAsync()),
  requestPermission: async () =>
    getPermissionState(await Location.requestForegroundPermissionsAsync()),
  isEnabled: () => Location.hasServicesEnabledAsync(),
  getLastKnownFix: () =>
    readFix(Location.getLastKnownPositionAsync({ maxAge: MAX_LAST_KNOWN_AGE_MS })),
  getCurrentFix() {
    const request = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      // Android would otherwise reject a user who declines network location, although GPS works.
      mayShowUserSettingsDialog: false,
    });
    // expo-location has no timeout option.
    const timeout = new Promise<null>((resolve) => setTimeout(() => resolve(null), FIX_TIMEOUT_MS));
    return readFix(Promise.race([request, timeout]));
  },
  openLocationSettings: () =>
    Platform.OS === 'android'
      ? sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings(),
};
