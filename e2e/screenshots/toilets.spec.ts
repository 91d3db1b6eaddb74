import { buildToilet, ORIGIN } from '../../dev/testing/toilets';
import { API_URL, test } from '../support';

const TOILETS_URL = `${API_URL}/toilets?*`;
const SEARCH_LABEL = 'Search by place name';
const LONG_TOILET = buildToilet(
  'Municipal Library and Community Learning Centre, lower ground floor beside the east lifts',
  640,
  {
    hours: 'Mon–Thu 09:00–20:00; Fri 09:00–17:00; Sat 10:00–16:00; Sun and public holidays closed',
    hasFee: true,
    accessibility: 'limited',
  },
);
// The bundled dataset has no hours, fees or accessibility.
const DETAILED_LIST = {
  items: [
    buildToilet('Market Square', 180, {
      hours: '07:00–22:00',
      hasFee: false,
      accessibility: 'full',
    }),
    buildToilet('Public toilet', 320, { hours: 'Open 24 hours', hasFee: true, feeAmount: '€0.50' }),
    buildToilet('Riverside Café', 410, { isCustomersOnly: true, accessibility: 'none' }),
    LONG_TOILET,
    buildToilet('Public toilet', 1450),
  ],
  isInCoverage: true,
  credits: [
    { text: '© OpenStreetMap contributors (ODbL)', url: 'https://www.openstreetmap.org/copyright' },
    { text: 'City Council', url: null },
  ],
};

test('toilets nearby', async ({ phone, page }) => {
  await page.route(TOILETS_URL, (route) => route.fulfill({ json: DETAILED_LIST }));
  await phone.launchWithAccount({ path: '/toilets', settings: { position: ORIGIN } });
  await phone.expectText('Market Square');
  await phone.captureScreen('toilets/nearby');
  await phone.getText('Source: City Council').scrollIntoViewIfNeeded();
  await phone.captureScreen('toilets/credits');

  await phone.changeSettings({
    position: { lat: LONG_TOILET.lat, lng: ORIGIN.lng + 0.001 },
    positionAccuracyMeters: 2000,
  });
  await phone.pressControl('Refresh');
  await phone.expectText('Your location is approximate');
  await phone.captureScreen('toilets/approximate');

  await phone.changeSettings({ position: ORIGIN, positionAccuracyMeters: 10 });
  await phone.setAirplaneMode(true);
  await phone.pressControl('Refresh');
  await phone.expectText("You're offline");
  await phone.captureScreen('toilets/offline');

  await phone.changeSettings({ position: { lat: 53.55, lng: 10 } });
  await phone.pressControl('Refresh');
  await phone.expectText('Saved toilets');
  await phone.captureScreen('toilets/offline-distant');
});

test('toilets by place name', async ({ phone }) => {
  await phone.launchWithAccount({ path: '/toilets', settings: { locationPermission: 'denied' } });
  await phone.expectText('Open settings');
  await phone.captureScreen('toilets/denied');

  await phone.fillField(SEARCH_LABEL, 'berlin h');
  await phone.expectText(/^Source: GeoNames/);
  await phone.captureScreen('toilets/places');
  await phone.pressControl(/^Berlin Hauptbahnhof/);
  await phone.expectText('Directions');
  await phone.captureScreen('toilets/place-results');

  await phone.fillField(SEARCH_LABEL, 'zzzzzz');
  await phone.expectText('No places found');
  await phone.captureScreen('toilets/no-places');

  await phone.fillField(SEARCH_LABEL, 'edinburgh');
  await phone.pressControl(/^Edinburgh Scotland/);
  await phone.expectText('No listed toilets within 2 km');
  await phone.captureScreen('toilets/outside-coverage');
});

test('toilets without a fix, while loading and failed', async ({ phone, page }) => {
  const pendingRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(TOILETS_URL, (route) => resolve(() => route.fulfill({ status: 500 })));
  });
  const settings = { isLocationEnabled: false, position: null };
  await phone.launchWithAccount({ path: '/toilets', settings });
  await phone.expectText('Location services are off');
  await phone.captureScreen('toilets/location-disabled');

  await phone.changeSettings({ isLocationEnabled: true });
  await phone.expectText("Couldn't find you");
  await phone.captureScreen('toilets/no-fix');

  await phone.changeSettings({ position: ORIGIN });
  await phone.pressControl('Try again');
  const failRequest = await pendingRequest;
  await phone.captureScreen('toilets/loading');
  await failRequest();
  await phone.expectText('Try again');
  await phone.captureScreen('toilets/failed');

  await phone.setAirplaneMode(true);
  await phone.expectText("You're offline");
  await phone.captureScreen('toilets/offline-empty');
});
