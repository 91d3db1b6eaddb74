import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { randomUUID } from 'expo-crypto';
import { openSettings, openURL } from 'expo-linking';

import type { Services } from '.';
import { nativeAudio } from './audio';
import { serverBilling } from './billing';
import { nativeCamera } from './camera';
import { NativeDateTimeInput } from './DateTimeInput';
import { NativeHtmlView, NativePdfView } from './documentViews';
import { nativeFiles } from './files';
import { createLiveUpdates } from './liveUpdates';
import { nativeLocation } from './location';
import { nativeMaps } from './maps';
import { nativeNetwork } from './network';
import { nativePhotos } from './photos';
import { nativePrint } from './print';
import { nativeReminders } from './reminders';
import { nativeSecureStore } from './secureStore';
import { nativeSharing } from './sharing';
import { nativeSpeech } from './speech';
import { nativeSqlite } from './sqlite';

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    audio: nativeAudio,
    billing: serverBilling,
    camera: nativeCamera,
    createUuid: randomUUID,
    DateTimeInput: NativeDateTimeInput,
    files: nativeFiles,
    HtmlView: NativeHtmlView,
    liveUpdates: createLiveUpdates(apiUrl),
    location: nativeLocation,
    maps: nativeMaps,
    network: nativeNetwork,
    openSystemSettings: openSettings,
    PdfView: NativePdfView,
    openUrl: openURL,
    photos: nativePhotos,
    print: nativePrint,
    reminders: nativeReminders,
    secureStore: nativeSecureStore,
    sharing: nativeSharing,
    SheetTextInput: BottomSheetTextInput,
    speech: nativeSpeech,
    sqlite: nativeSqlite,
  };
}
