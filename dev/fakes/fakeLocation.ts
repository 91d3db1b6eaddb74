import { showToast } from '@/design-system';
import type { LocationFix, LocationService } from '@/services/location';
import { MINUTE_MS } from '@/time/localDate';

import { createFakePermission, type FakeSettingsStore } from './fakeSettings';

export function createFakeLocation(settings: FakeSettingsStore): LocationService {
  function buildFix(name: 'position' | 'lastKnownPosition', ageMs: number): LocationFix | null {
    const { [name]: position, positionAccuracyMeters: accuracyMeters } = settings.getState();
    return position && { position, accuracyMeters, timestampMs: Date.now() - ageMs };
  }

  return {
    ...createFakePermission(settings, 'locationPermission'),
    isEnabled: async () => settings.getState().isLocationEnabled,
    getLastKnownFix: async () => buildFix('lastKnownPosition', MINUTE_MS),
    getCurrentFix: async () => buildFix('position', 0),
    openLocationSettings: async () => showToast('On a phone, this opens the location settings'),
  };
}
