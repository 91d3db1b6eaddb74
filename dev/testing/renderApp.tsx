import { closeDialog, hideToast } from '@/design-system';
import { SESSION_KEY } from '@/features/accounts/sessionStore';
import { type Services, ServicesContext } from '@/services';
import { afterAll, afterEach, beforeAll, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import {
  act,
  configure,
  fireEvent,
  fireEventAsync,
  render,
  screen,
} from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { http, type HttpHandler, HttpResponse } from 'msw';
import { Text, TextInput } from 'react-native';

import { API_URL, FakeApi, mockServer } from './FakeApi';
import { createMemorySqlite } from './memorySqlite';
import { includeProfile, type TestRecord } from './records';
import { routeContext } from './routeContext';
import { createFakeFiles } from '../fakes/fakeFiles';
import { createFakeServices } from '../fakes/fakeServices';
import {
  createFakeSettings,
  type FakeSettings,
  type FakeSettingsStore,
} from '../fakes/fakeSettings';

configure({ asyncUtilTimeout: 20_000 });
// react-query's garbage collection timers would otherwise keep Jest running for five minutes.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeAll(() => mockServer.listen({ onUnhandledRequest: 'error' }));
afterEach(() => {
  hideToast();
  closeDialog();
  jest.useRealTimers();
});
afterAll(() => mockServer.close());

export interface AppOptions {
  path?: string;
  /** The account's records on the server, which the app pulls at launch. */
  records?: TestRecord[];
  isSignedIn?: boolean;
  isOnboarded?: boolean;
  isSubscriber?: boolean;
  /** Routes that FakeApi lacks, or that replace its own. */
  handlers?: HttpHandler[];
  settings?: Partial<FakeSettings>;
  services?: Partial<Services>;
}

function createTestServices(settings: FakeSettingsStore) {
  const secureItems = new Map<string, string>();
  return {
    ...createFakeServices(settings),
    apiUrl: API_URL,
    DateTimeInput: ({ label, value, onChange }) => (
      <TextInput aria-label={label} value={value} onChangeText={onChange} />
    ),
    files: createFakeFiles(new Map()),
    HtmlView: ({ label, html }) => <Text aria-label={label}>{html}</Text>,
    liveUpdates: { watchRevisions: () => () => undefined },
    PdfView: ({ label, uri }) => <Text aria-label={label}>{uri}</Text>,
    secureStore: {
      getItem: async (key) => secureItems.get(key) ?? null,
      setItem: async (key, value) => void secureItems.set(key, value),
      deleteItem: async (key) => void secureItems.delete(key),
    },
    sharing: {
      shareFile: jest.fn(async () => undefined),
      saveFile: jest.fn(async () => 'saved' as const),
    },
    sqlite: createMemorySqlite(),
  } satisfies Services;
}

/** Renders the whole app with real SQLite, stand-ins for the device and FakeApi as its server. */
export async function renderApp(options: AppOptions = {}) {
  const { path = '/', records = [], isSignedIn = true, isOnboarded = true } = options;
  const settings = createFakeSettings(options.settings);
  const services = createTestServices(settings);
  const api = new FakeApi();
  api.isSubscriber = options.isSubscriber ?? false;
  for (const record of isOnboarded ? includeProfile(records) : records) api.storeRecord(record);
  mockServer.resetHandlers(
    http.all('*', () => (settings.getState().isOnline ? undefined : HttpResponse.error())),
    ...(options.handlers ?? []),
    ...api.createHandlers(),
  );
  if (isSignedIn) await services.secureStore.setItem(SESSION_KEY, JSON.stringify(api.session));

  function launchApp(location: string) {
    render(
      <ServicesContext value={{ ...services, ...options.services }}>
        <ExpoRoot context={routeContext} location={location} />
      </ServicesContext>,
    );
  }
  launchApp(path);

  return {
    api,
    services,
    changeSettings: (changes: Partial<FakeSettings>) => act(() => settings.setState(changes)),
    /** Ends the app and launches it again on the same stored data. */
    restartApp(location = path) {
      screen.unmount();
      launchApp(location);
    },
  };
}

/** Makes the clock run on from `timestamp` until the end of the test. Timers stay real. */
export function setClock(timestamp: string): void {
  jest.useFakeTimers({
    now: new Date(timestamp),
    advanceTimers: true,
    doNotFake: [
      'setTimeout',
      'clearTimeout',
      'setInterval',
      'clearInterval',
      'setImmediate',
      'clearImmediate',
      'nextTick',
      'queueMicrotask',
      'requestAnimationFrame',
      'cancelAnimationFrame',
      'performance',
      'hrtime',
    ],
  });
}

/** Waits for the enabled control with the accessible `name`, and presses it. */
export async function pressControl(
  name: string | RegExp,
  role: 'button' | 'radio' | 'checkbox' = 'button',
): Promise<void> {
  const control = await screen.findByRole(role, { name, disabled: false });
  // The handler's promise is not awaited, since it may be waiting for an answer to a dialog.
  await act(async () => void fireEvent.press(control));
}

/** Waits for the field with `label`, and replaces its text. */
export async function fillField(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
