import { closeDialog, hideToast } from '@/design-system';
import { SESSION_KEY } from '@/features/accounts/sessionStore';
import { type Services, ServicesContext } from '@/services';
import { afterAll, afterEach, beforeAll, jest } from '@jest/globals';
import { timeoutManager } from '@tanstack/react-query';
import { act, configure, render, screen } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { http, type HttpHandler, HttpResponse } from 'msw';

import { FakeApi, mockServer } from './FakeApi';
import { includeProfile, type TestRecord } from './records';
import { routeContext } from './routeContext';
import { createTestServices } from './testServices';
import { createFakeSettings, type FakeSettings } from '../fakes/fakeSettings';

configure({ asyncUtilTimeout: 20_000 });
// react-query's garbage collection timers would otherwise keep Jest running for five minutes.
timeoutManager.setTimeoutProvider<NodeJS.Timeout>({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs).unref(),
  clearTimeout,
  clearInterval,
});

beforeAll(() => {
  // Sync, SQLite and real timers update the app outside `act`, and tests wait for the visible
  // result. React expects every update to be inside `act` while this flag is true.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  mockServer.listen({ onUnhandledRequest: 'error' });
});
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
