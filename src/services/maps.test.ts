import { openURL } from 'expo-linking';
import { Platform } from 'react-native';

import { nativeMaps } from './maps';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));

// Its longitude is 1e-7 as a string.
const GREENWICH = { lat: 51.4779, lng: 0.0000001 };

describe('nativeMaps', () => {
  it.each([
    ['ios', 'https://maps.apple.com/?daddr=51.477900,0.000000&dirflg=w'],
    [
      'android',
      'https://www.google.com/maps/dir/?api=1&destination=51.477900%2C0.000000&travelmode=walking',
    ],
  ] as const)('opens walking directions on %s', async (platform, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await nativeMaps.openWalkingDirections(GREENWICH);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });

  it.each([
    ['ios', GREENWICH, 'https://maps.apple.com/?q=public%20toilets&sll=51.477900,0.000000&z=15'],
    ['ios', undefined, 'https://maps.apple.com/?q=public%20toilets'],
    ['android', GREENWICH, 'geo:51.477900,0.000000?q=public%20toilets'],
    ['android', undefined, 'geo:0,0?q=public%20toilets'],
  ] as const)('opens a search on %s with center %j', async (platform, center, expectedUrl) => {
    jest.replaceProperty(Platform, 'OS', platform);

    await nativeMaps.openSearch('public toilets', center);

    expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
  });
});
