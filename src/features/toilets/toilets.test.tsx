import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { NearbyToilet } from '@/api';
import type { LocationFix, LocationService, Position } from '@/services/location';

import { createFakeLocation } from '../../../dev/fakes/fakeLocation';
import { fakeMaps } from '../../../dev/fakes/fakeMaps';
import { createFakeSettings } from '../../../dev/fakes/fakeSettings';
import {
  API_URL,
  type AppOptions,
  fillField,
  mockServer,
  pressControl,
  renderApp,
  setClock,
} from '../../../dev/testing';
import { buildPlace, buildToilet, ORIGIN } from '../../../dev/testing/toilets';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ languageTag: 'en-IE', measurementSystem: 'metric' }],
}));

const TOILETS_URL = `${API_URL}/toilets`;
const PLACES_URL = `${API_URL}/places`;
const SEARCH_LABEL = 'Search by place name';
const MARKET = buildToilet('Market', 250, { hours: '08:00–20:00' });
const STATION = buildToilet('Station', 800, { isCustomersOnly: true });
const CREDIT = { text: 'City Council', url: 'https://council.example/licence' };

function serveToilets(items: NearbyToilet[], isInCoverage = true) {
  return http.get(TOILETS_URL, () => HttpResponse.json({ items, isInCoverage, credits: [CREDIT] }));
}

function servePlaces(names: string[]) {
  const items = names.map((name) => buildPlace(name));
  return http.get(PLACES_URL, () => HttpResponse.json({ items, credits: [] }));
}

function renderToilets({ handlers = [], settings, ...options }: AppOptions = {}) {
  return renderApp({
    path: '/toilets',
    handlers: [...handlers, serveToilets([MARKET, STATION]), servePlaces(['Berlin'])],
    settings: { position: ORIGIN, ...settings },
    ...options,
  });
}

async function renderLoadedToilets(options?: AppOptions) {
  const app = await renderToilets(options);
  await findDirectionsButton(MARKET);
  return app;
}

function createLocation(overrides: Partial<LocationService>): LocationService {
  const settings = createFakeSettings({ position: ORIGIN, lastKnownPosition: ORIGIN });
  return { ...createFakeLocation(settings), ...overrides };
}

/** Renders the last known position's toilets, and returns a function that sends the current fix. */
async function renderWithPendingFix() {
  let resolveFix: (fix: LocationFix) => void;
  const pendingFix = new Promise<LocationFix>((resolve) => (resolveFix = resolve));
  const location = createLocation({ getCurrentFix: () => pendingFix });
  await renderLoadedToilets({ services: { location } });
  return (position: Position) =>
    act(async () => resolveFix({ position, accuracyMetres: 5, timestampMs: Date.now() }));
}

function findDirectionsButton({ name }: NearbyToilet) {
  return screen.findByRole('button', { name: `Directions to ${name}` });
}

async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

describe('Nearby toilets', () => {
  it('leads with the nearest toilet for a free user', async () => {
    await renderLoadedToilets();

    expect(screen.getByText('Nearest · 250 m')).toBeVisible();
    expect(screen.getByText('4 min walk')).toBeVisible();
    expect(screen.getByText('08:00–20:00')).toBeVisible();
  });

  it('lists the others with their walking time, distance and details', async () => {
    await renderLoadedToilets();

    expect(screen.getByText('13 min walk · 800 m')).toBeVisible();
    expect(screen.getByText('Customers only')).toBeVisible();
  });

  it('opens directions from a row', async () => {
    await renderToilets();

    await pressControl(/Station/);

    expect(screen.getByText(new RegExp(`directions to ${STATION.lat}`))).toBeOnTheScreen();
  });

  it('reports that no maps app could be opened', async () => {
    const openWalkingDirections = () => Promise.reject(new Error('no activity found'));
    await renderToilets({ services: { maps: { ...fakeMaps, openWalkingDirections } } });

    await pressControl('Directions to Market');

    expect(await screen.findByText("Couldn't open a maps app on this phone")).toBeOnTheScreen();
  });

  it('credits the source with a link', async () => {
    await renderLoadedToilets();

    expect(screen.getByRole('link', { name: /Source: City Council/ })).toBeVisible();
  });
});

describe('No results', () => {
  it('offers a search of the maps app around the position', async () => {
    await renderToilets({ handlers: [serveToilets([])] });
    await screen.findByText('No listed toilets within 2 km');

    await pressControl('Search in Maps');

    expect(screen.getByText(/public toilets near 52.5, 13.4/)).toBeOnTheScreen();
  });

  it.each([
    [true, 0],
    [false, 1],
  ])('with isInCoverage %s shows %d coverage notices', async (isInCoverage, expectedCount) => {
    await renderToilets({ handlers: [serveToilets([], isInCoverage)] });

    await screen.findByText('No listed toilets within 2 km');

    expect(screen.queryAllByText(/doesn't cover this area/)).toHaveLength(expectedCount);
  });
});

describe('Location', () => {
  it('starts from the last known position', async () => {
    await renderWithPendingFix();

    expect(screen.getByText('Near your last known location')).toBeVisible();
  });

  it('fetches again for the refined position', async () => {
    const sendFix = await renderWithPendingFix();
    const park = buildToilet('Park', 2100);
    mockServer.use(serveToilets([park]));

    await sendFix(STATION);

    expect(await findDirectionsButton(park)).toBeVisible();
  });

  it("reorders the list while the refined position's request is pending", async () => {
    const sendFix = await renderWithPendingFix();
    mockServer.use(http.get(TOILETS_URL, () => new Promise<never>(() => undefined)));

    await sendFix(STATION);

    expect(await findDirectionsButton(STATION)).toBeVisible();
  });

  it('reads the position again on return to the foreground', async () => {
    const app = await renderLoadedToilets();

    await app.changeSettings({ position: STATION });
    await returnToForeground();

    expect(await findDirectionsButton(STATION)).toBeVisible();
  });

  it('keeps the last known position when no fix arrives', async () => {
    await renderToilets({ settings: { position: null, lastKnownPosition: ORIGIN } });

    expect(await findDirectionsButton(MARKET)).toBeVisible();
  });

  it('offers a retry when there is no position at all', async () => {
    const app = await renderToilets({ settings: { position: null } });
    await screen.findByText("Couldn't find you");

    await app.changeSettings({ position: ORIGIN });
    await pressControl('Try again');

    expect(await findDirectionsButton(MARKET)).toBeVisible();
  });

  it('warns about an approximate position', async () => {
    await renderToilets({ settings: { positionAccuracyMetres: 2000 } });

    expect(await screen.findByText('Your location is approximate')).toBeVisible();
  });

  it('continues when location services are switched on', async () => {
    const app = await renderToilets({ settings: { isLocationEnabled: false } });
    await screen.findByText('Location services are off');

    await app.changeSettings({ isLocationEnabled: true });

    expect(await findDirectionsButton(MARKET)).toBeVisible();
  });

  it("links to the system's settings when the permission is denied", async () => {
    await renderToilets({ settings: { permissionAnswer: 'denied' } });

    await pressControl('Open settings');

    expect(screen.getByText(/opens the system's settings/)).toBeOnTheScreen();
  });

  it('continues when the permission is granted in settings', async () => {
    const app = await renderToilets({ settings: { locationPermission: 'denied' } });
    await screen.findByText('Location is off for Lovage');

    await app.changeSettings({ locationPermission: 'granted' });
    await returnToForeground();

    expect(await findDirectionsButton(MARKET)).toBeVisible();
  });

  it('requests the permission only once when the system could ask again', async () => {
    const requestPermission = jest.fn().mockResolvedValue('undetermined');
    await renderToilets({ services: { location: createLocation({ requestPermission }) } });
    await screen.findByText('Allow location');

    await returnToForeground();

    expect(requestPermission).toHaveBeenCalledTimes(1);
  });
});

describe('Place search', () => {
  it("measures from the chosen place instead of the device's position", async () => {
    await renderToilets({ settings: { position: STATION } });

    await fillField(SEARCH_LABEL, 'berl');
    await pressControl(/Berlin/);

    expect(await screen.findByText('Nearest · 250 m')).toBeVisible();
    expect(screen.getByText('Near the centre of Berlin')).toBeVisible();
  });

  it("returns to the device's position when cleared", async () => {
    await renderToilets();
    await fillField(SEARCH_LABEL, 'berl');
    await pressControl(/Berlin/);

    await pressControl('Clear search');

    expect(await screen.findByText('Near you')).toBeVisible();
  });

  it('reports that nothing matches', async () => {
    await renderToilets({ handlers: [servePlaces([])] });

    await fillField(SEARCH_LABEL, 'zzz');

    expect(await screen.findByText('No places found')).toBeVisible();
  });

  it('reports that it needs a connection', async () => {
    const app = await renderLoadedToilets();
    await app.changeSettings({ isOnline: false });

    await fillField(SEARCH_LABEL, 'berl');

    expect(await screen.findByText('Searching for a place needs a connection.')).toBeVisible();
  });
});

describe('Saved results', () => {
  it('appear offline with their date after a restart', async () => {
    setClock('2027-03-01T12:00:00Z');
    const app = await renderLoadedToilets();

    await app.changeSettings({ isOnline: false });
    setClock('2027-03-02T12:00:00Z');
    app.restartApp();

    expect(await screen.findByText('Nearest saved · 250 m')).toBeVisible();
    expect(screen.getByText("You're offline")).toBeVisible();
    expect(screen.getByText(/^Last results: Yesterday, /)).toBeVisible();
  });

  it('are measured from the current position', async () => {
    const app = await renderLoadedToilets();

    await app.changeSettings({ isOnline: false, position: buildToilet('Airport', 20_800) });
    app.restartApp();

    expect(await screen.findByText('20 km away')).toBeVisible();
  });

  it('have no distances without a position', async () => {
    const app = await renderLoadedToilets();

    await app.changeSettings({ isOnline: false, locationPermission: 'denied' });
    app.restartApp();

    await screen.findByText('Market');
    expect(screen.queryByText(/min walk/)).toBeNull();
  });

  it('are not replaced by an empty list', async () => {
    const app = await renderLoadedToilets();
    mockServer.use(serveToilets([]));
    await pressControl('Refresh');
    await screen.findByText('No listed toilets within 2 km');

    await app.changeSettings({ isOnline: false });

    expect(await findDirectionsButton(MARKET)).toBeVisible();
  });

  it('appear after a server error', async () => {
    await renderLoadedToilets();
    mockServer.use(http.get(TOILETS_URL, () => new HttpResponse(null, { status: 500 })));

    await pressControl('Refresh');

    expect(await screen.findByText("That didn't load")).toBeVisible();
    expect(screen.getByText('Market')).toBeVisible();
  });

  it('are replaced by a retry when there are none', async () => {
    await renderToilets({ handlers: [http.get(TOILETS_URL, () => HttpResponse.error())] });
    await screen.findByText("You're offline");
    mockServer.use(serveToilets([MARKET]));

    await pressControl('Try again');

    expect(await findDirectionsButton(MARKET)).toBeVisible();
  });
});
