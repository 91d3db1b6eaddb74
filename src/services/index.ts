/** Imports only types from the implementations, so that no native module loads through it. */

import { type ComponentType, createContext, use } from 'react';
import type { TextInputProps } from 'react-native';

import type { BillingService } from './billing';
import type { DateTimeInputProps } from './DateTimeInput';
import type { FileService } from './files';
import type { LiveUpdatesService } from './liveUpdates';
import type { NetworkService } from './network';
import type { PhotoService } from './photos';
import type { ReminderService } from './reminders';
import type { SecureStoreService } from './secureStore';
import type { SpeechService } from './speech';
import type { SqliteService } from './sqlite';

export interface Services {
  apiUrl: string;
  billing: BillingService;
  createUuid: () => string;
  DateTimeInput: ComponentType<DateTimeInputProps>;
  files: FileService;
  liveUpdates: LiveUpdatesService;
  network: NetworkService;
  openSystemSettings: () => Promise<void>;
  photos: PhotoService;
  reminders: ReminderService;
  secureStore: SecureStoreService;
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
