import { showToast } from '@/design-system';
import type { Services } from '@/services';
import { TextInput } from 'react-native';

import { fakeAudio } from './fakeAudio';
import { FakeBillingService } from './FakeBillingService';
import { createFakeCamera } from './fakeCamera';
import { createFakeLocation } from './fakeLocation';
import { fakeMaps } from './fakeMaps';
import { createFakePhotos } from './fakePhotos';
import { fakePrint } from './fakePrint';
import { createFakeReminders } from './fakeReminders';
import type { FakeSettingsStore } from './fakeSettings';
import { createFakeSpeech } from './fakeSpeech';

/** The stand-ins that the browser preview and Jest share. */
export function createFakeServices(settings: FakeSettingsStore) {
  return {
    audio: fakeAudio,
    billing: new FakeBillingService(async () => settings.getState().purchaseOutcome),
    camera: createFakeCamera(settings),
    createUuid: () => crypto.randomUUID(),
    location: createFakeLocation(settings),
    maps: fakeMaps,
    network: {
      watchConnection(onChange) {
        onChange(settings.getState().isOnline);
        return settings.subscribe((state) => onChange(state.isOnline));
      },
    },
    openSystemSettings: async () => showToast("On a phone, this opens the system's settings"),
    openUrl: async (url) => showToast(`On a phone, this opens ${url}`),
    photos: createFakePhotos(settings),
    print: fakePrint,
    reminders: createFakeReminders(settings),
    SheetTextInput: TextInput,
    speech: createFakeSpeech(settings),
  } satisfies Partial<Services>;
}
