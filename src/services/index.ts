/** Imports only types from the implementations, so that no native module loads through it. */

import { type ComponentType, createContext, use } from 'react';
import type { TextInputProps } from 'react-native';

import type { AudioService } from './audio';
import type { BillingService } from './billing';
import type { CameraService } from './camera';
import type { DateTimeInputProps } from './DateTimeInput';
import type { HtmlViewProps, PdfViewProps } from './documentViews';
import type { FileService } from './files';
import type { LiveUpdatesService } from './liveUpdates';
import type { LocationService } from './location';
import type { MapsService } from './maps';
import type { NetworkService } from './network';
import type { PhotoService } from './photos';
import type { PrintService } from './print';
import type { ReminderService } from './reminders';
import type { SecureStoreService } from './secureStore';
import type { SharingService } from './sharing';
import type { SpeechService } from './speech';
import type { SqliteService } from './sqlite';

export interface Services {
  apiUrl: string;
  audio: AudioService;
  billing: BillingService;
  camera: CameraService;
  createUuid: () => string;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  files: FileService;
  HtmlView: ComponentType<HtmlViewProps>;
  liveUpdates: LiveUpdatesService;
  location: LocationService;
  maps: MapsService;
  network: NetworkService;
  openSystemSettings: () => Promise<void>;
  PdfView: ComponentType<PdfViewProps>;
  openUrl: (url: string) => Promise<unknown>;
  photos: PhotoService;
  print: PrintService;
  reminders: ReminderService;
  secureStore: SecureStoreService;
  sharing: SharingService;
  SheetTextInput: ComponentType<TextInputProps>;
  speech: SpeechService;
  sqlite: SqliteService;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices must be called inside ServicesContext');
  return services;
}
