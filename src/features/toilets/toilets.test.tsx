import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { fakeMaps } from '../../../dev/fakes/fakeMaps';
import { fillField, mockServer, pressControl, setClock } from '../../../dev/testing';
import {
  findDirectionsButton,
  MARKET,
  renderLoadedToilets,
  renderToilets,
  servePlaces,
  serveToilets,
  STATION,
  TOILETS_URL,
} from '../../../dev/testing/renderToilets';
import { buildToilet } from '../../../dev/testing/toilets';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  useLocales: () => [{ languageTag: 'en-IE', measurementSystem: 'metric' }],
}));

const SEARCH_LABEL = 'Search by place name';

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
