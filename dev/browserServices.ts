import type { Services } from '@/services';
import { createLiveUpdates } from '@/services/liveUpdates';
import { nativeSqlite } from '@/services/sqlite';
import { Asset } from 'expo-asset';
import * as indexedDb from 'idb-keyval';

import { BrowserDateTimeInput } from './fakes/BrowserDateTimeInput';
import { BrowserHtmlView, BrowserPdfView } from './fakes/browserDocumentViews';
import { browserSharing } from './fakes/browserSharing';
import { createFakeFiles } from './fakes/fakeFiles';
import { createFakeServices } from './fakes/fakeServices';
import { createFakeSettings, FAKE_SETTINGS_KEY } from './fakes/fakeSettings';

/** The browser preview has real SQLite and sockets, and stand-ins that survive a reload. */
export function createBrowserServices(apiUrl: string): Services {
  const settings = createFakeSettings({
    photoUri: Asset.fromModule(require('./assets/sample-menu.jpg')).uri,
    ...JSON.parse(localStorage.getItem(FAKE_SETTINGS_KEY) ?? '{}'),
  });
  settings.subscribe((state) => localStorage.setItem(FAKE_SETTINGS_KEY, JSON.stringify(state)));
  addEventListener('online', () => settings.setState({ isOnline: true }));
  addEventListener('offline', () => settings.setState({ isOnline: false }));
  // For the console and the end-to-end tests: setFakeSettings({ purchaseOutcome: 'fail' }).
  Object.assign(window, { setFakeSettings: settings.setState });

  return {
    ...createFakeServices(settings),
    apiUrl,
    DateTimeInput: BrowserDateTimeInput,
    files: createFakeFiles({ ...indexedDb, delete: indexedDb.del }),
    HtmlView: BrowserHtmlView,
    liveUpdates: createLiveUpdates(apiUrl),
    PdfView: BrowserPdfView,
    secureStore: {
      getItem: async (key) => localStorage.getItem(key),
      setItem: async (key, value) => localStorage.setItem(key, value),
      deleteItem: async (key) => localStorage.removeItem(key),
    },
    sharing: browserSharing,
    sqlite: nativeSqlite,
  };
}
