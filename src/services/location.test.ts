import { openSettings, sendIntent } from 'expo-linking';
import * as Location from 'expo-location';
import { Platform } from 'react-native';

import { nativeLocation } from './location';

jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));
jest.useFakeTimers();

const expoLocation = jest.mocked(Location);

describe('nativeLocation', () => {
  it.each([
    [{ granted: true, canAskAgain: true }, 'granted'],
    [{ granted: false, canAskAgain: true }, 'undetermined'],
    [{ granted: false, canAskAgain: false }, 'denied'],
  ])('reports the permission response %j as %s', async (response, expectedState) => {
    expoLocation.requestForegroundPermissionsAsync.mockResolvedValue(
      response as Location.LocationPermissionResponse,
    );

    expect(await nativeLocation.requestPermission()).toBe(expectedState);
  });

  it('returns the current fix with its accuracy and timestamp', async () => {
    expoLocation.getCurrentPositionAsync.mockResolvedValue({
      coords: { latitude: 52.5, longitude: 13.4, accuracy: 12 },
      timestamp: 1000,
    } as Location.LocationObject);

    expect(await nativeLocation.getCurrentFix()).toEqual({
      position: { lat: 52.5, lng: 13.4 },
      accuracyMeters: 12,
      timestampMs: 1000,
    });
  });

  it('returns null when no fix arrives in 15 seconds', async () => {
    expoLocation.getCurrentPositionAsync.mockReturnValue(new Promise(() => undefined));

    const fix = nativeLocation.getCurrentFix();
    await jest.advanceTimersByTimeAsync(15_000);

    expect(await fix).toBeNull();
  });

  it('returns null when the system rejects the request', async () => {
    expoLocation.getCurrentPositionAsync.mockRejectedValue(new Error('location is unavailable'));

    expect(await nativeLocation.getCurrentFix()).toBeNull();
  });

  it('limits the age of the last known fix to 5 minutes', async () => {
    expoLocation.getLastKnownPositionAsync.mockResolvedValue(null);

    await nativeLocation.getLastKnownFix();

    expect(expoLocation.getLastKnownPositionAsync).toHaveBeenCalledWith({ maxAge: 300_000 });
  });

  it('opens the location services page on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');

    await nativeLocation.openLocationSettings();

    expect(sendIntent).toHaveBeenCalledWith('android.settings.LOCATION_SOURCE_SETTINGS');
  });

  it("opens the app's settings page on iOS", async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');

    await nativeLocation.openLocationSettings();

    expect(openSettings).toHaveBeenCalled();
  });
});
