import { expect, test } from '../support';

const SEARCH_LABEL = 'Search by place name';
const NEAREST_DIRECTIONS = 'Directions to Berlin-Friedrichstraße station';

test('acceptance 9: with location denied, Toilets shows the manual search', async ({
  phone,
  page,
}) => {
  await phone.launchWithAccount({ settings: { locationPermission: 'denied' } });

  await phone.pressControl('Nearest toilets');

  await phone.expectText('Location is off for Lovage');
  await expect(page.getByLabel(SEARCH_LABEL)).toBeEditable();
  await expect(phone.getControl('Open settings')).toBeVisible();
});

test('a place typed without its accents leads to its toilets', async ({ phone }) => {
  await phone.launchWithAccount({ path: '/toilets', settings: { locationPermission: 'denied' } });

  await phone.fillField(SEARCH_LABEL, ' LUBECK ');
  await phone.pressControl(/^Lübeck Schleswig/);

  await phone.expectText('Near the centre of Lübeck');
  await expect(phone.getControl(/^Directions to Lübeck/)).toBeVisible();
});

test('directions to the nearest toilet are two taps from Today', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.launchWithAccount();

  await phone.pressControl('Nearest toilets');
  await expect(phone.getControl(NEAREST_DIRECTIONS)).toBeInViewport({ ratio: 1 });
  await phone.pressControl(NEAREST_DIRECTIONS);

  await phone.expectText(/opens directions to 52\.5203\d+, 13\.3872\d+/);
});

test('outside the coverage, the maps app is offered', async ({ phone }) => {
  const position = { lat: -36.85, lng: 174.76 };
  await phone.launchWithAccount({ path: '/toilets', settings: { position } });
  await phone.expectText('No listed toilets within 2 km');
  await phone.expectText(/doesn't cover this area/);

  await phone.pressControl('Search in Maps');

  await phone.expectText(/public toilets near -36\.85, 174\.76/);
});

test('the last results survive a restart in airplane mode', async ({ phone }) => {
  await phone.launchWithAccount({ path: '/toilets' });
  await phone.expectText('Source: Deutsche Bahn (CC BY 4.0)');

  await phone.setAirplaneMode(true);
  await phone.restartApp('/toilets');

  await phone.expectText("You're offline");
  await phone.expectText(/^Last results: /);
  await expect(phone.getControl(NEAREST_DIRECTIONS)).toBeVisible();
});
