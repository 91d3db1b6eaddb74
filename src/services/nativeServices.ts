import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';
import { openSettings } from 'expo-linking';

import type { Services } from '.';
import { serverBilling } from './billing';
import { NativeDateTimeInput } from './DateTimeInput';
import { nativeFiles } from './files';
import { createLiveUpdates } from './liveUpdates';
import { nativeNetwork } from './network';
import { nativePhotos } from './photos';
import { nativeReminders } from './reminders';
import { nativeSecureStore } from './secureStore';
import { nativeSpeech } from './speech';
import { nativeSqlite } from './sqlite';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: serverBilling,
    createUuid: randomUUID,
    DateTimeInput: NativeDateTimeInput,
    files: nativeFiles,
    liveUpdates: createLiveUpdates(apiUrl),
    network: nativeNetwork,
    openSystemSettings: openSettings,
    photos: nativePhotos,
    reminders: nativeReminders,
    secureStore: nativeSecureStore,
    SheetTextInput: BottomSheetTextInput,
    speech: nativeSpeech,
    sqlite: nativeSqlite,
  };
}
