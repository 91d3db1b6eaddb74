import type { Position } from '@/services/location';
import type { PermissionService, PermissionState } from '@/services/permissions';
import type { SpeechFailure } from '@/services/speech';
import { createStore, type StoreApi } from 'zustand/vanilla';

export const FAKE_SETTINGS_KEY = 'fake-settings';

type PermissionName = `${'camera' | 'location' | 'microphone' | 'notification'}Permission`;

/** What the stand-ins report about the device. */
export interface FakeSettings extends Record<PermissionName, PermissionState> {
  isLocationEnabled: boolean;
  isOnline: boolean;
  lastKnownPosition: Position | null;
  /** The user's answer to a request for an undetermined permission. */
  permissionAnswer: 'granted' | 'denied';
  /** What the camera and the gallery return. */
  photoUri: string;
  /** The current position, or null for a device that gets no fix. */
  position: Position | null;
  positionAccuracyMeters: number;
  purchaseOutcome: 'succeed' | 'cancel' | 'fail';
  /** If set, a recording ends by itself with this failure. */
  speechFailure: SpeechFailure | null;
  /** What the speech recogniser returns. */
  speechTranscript: string;
}

export type FakeSettingsStore = StoreApi<FakeSettings>;

export function createFakeSettings(overrides?: Partial<FakeSettings>): FakeSettingsStore {
  return createStore<FakeSettings>(() => ({
    cameraPermission: 'undetermined',
    isLocationEnabled: true,
    isOnline: true,
    lastKnownPosition: null,
    locationPermission: 'undetermined',
    microphonePermission: 'undetermined',
    notificationPermission: 'undetermined',
    permissionAnswer: 'granted',
    photoUri: 'data:image/jpeg;base64,/9j/2Q==',
    // Central Berlin, where the bundled dataset has toilets.
    position: { lat: 52.5186, lng: 13.3889 },
    positionAccuracyMeters: 10,
    purchaseOutcome: 'succeed',
    speechFailure: null,
    speechTranscript: 'I had chicken and rice with garlic an hour ago',
    ...overrides,
  }));
}

export function createFakePermission(
  settings: FakeSettingsStore,
  name: PermissionName,
): PermissionService {
  return {
    getPermission: async () => settings.getState()[name],
    async requestPermission() {
      const { [name]: permission, permissionAnswer } = settings.getState();
      if (permission === 'undetermined') settings.setState({ [name]: permissionAnswer });
      return settings.getState()[name];
    },
  };
}
