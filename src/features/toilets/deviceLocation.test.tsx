import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { http } from 'msw';

import type { LocationFix, LocationService, Position } from '@/services/location';

import { createFakeLocation } from '../../../dev/fakes/fakeLocation';
import { createFakeSettings } from '../../../dev/fakes/fakeSettings';
import { mockServer, pressControl } from '../../../dev/testing';
import {
  findDirectionsButton,
  MARKET,
  renderLoadedToilets,
  renderToilets,
  serveToilets,
  STATION,
  TOILETS_URL,
} from '../../../dev/testing/renderToilets';
import { buildToilet, ORIGIN } from '../../../dev/testing/toilets';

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
    act(async () => resolveFix({ position, accuracyMeters: 5, timestampMs: Date.now() }));
}

async function returnToForeground() {
  await act(async () => {
    focusManager.setFocused(false);
    focusManager.setFocused(true);
  });
}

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
    await renderToilets({ settings: { positionAccuracyMeters: 2000 } });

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
