import type { Page } from '@playwright/test';

import { API_URL, test } from '../support';
import { seekToFraction } from '../support/meditations';

/** Blocks requests to `url`, and returns a function that answers them with status 500. */
async function blockRequests(page: Page, url: string) {
  let failRequests = () => {};
  const failure = new Promise<void>((resolve) => (failRequests = resolve));
  await page.route(url, (route) => failure.then(() => route.fulfill({ status: 500 })));
  return failRequests;
}

test('the meditation player', async ({ phone }) => {
  await phone.launchWithAccount({ isSubscriber: true, path: '/meditations' });
  await phone.expectText('Through a flare');
  await phone.captureScreen('meditations/list');

  await phone.pressControl(/^Through a flare/);
  await phone.captureScreen('meditations/ready');
  await seekToFraction(phone, 0.3);
  await phone.expectText(/^Breathe (in|out)$/);
  await phone.captureScreen('meditations/playing');

  await phone.pressControl('Transcript');
  await phone.pressControl(/^0:\d\d/);
  await phone.captureScreen('meditations/transcript');
  await phone.pressControl('Close');

  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone.captureScreen('meditations/mini-player');

  await phone.pressControl('Open Through a flare');
  await seekToFraction(phone, 0.99);
  await phone.expectText('Finished');
  await phone.captureScreen('meditations/finished');
});

test('meditation downloads', async ({ phone }) => {
  await phone.launchWithAccount({ isSubscriber: true, path: '/meditations' });
  await phone.pressControl('Download Through a flare');
  await phone.pressControl('Remove download of Through a flare');
  await phone.captureScreen('meditations/remove');
  await phone.pressControl('Cancel');

  await phone.setAirplaneMode(true);
  await phone.captureScreen('meditations/offline-list');
  await phone.pressControl(/^Settling for sleep/);
  await phone.captureScreen('meditations/offline-player');

  await phone.restartApp('/meditations/unknown');
  await phone.expectText('See all meditations');
  await phone.captureScreen('meditations/missing');
});

test('a meditation while buffering and failed', async ({ phone, page }) => {
  const failRequests = await blockRequests(page, `${API_URL}/media/*`);
  await phone.launchWithAccount({ isSubscriber: true, path: '/meditations' });
  await phone.pressControl('Download Before a meal');
  await phone.captureScreen('meditations/downloading');
  await phone.pressControl(/^Before a meal/);
  await phone.pressControl('Play');
  await phone.captureScreen('meditations/buffering');
  await phone.pressControl('Cancel download of Before a meal');
  failRequests();
  await phone.expectText("This session didn't play");
  await phone.captureScreen('meditations/playback-failed');
});

test('meditations while loading and failed', async ({ phone, page }) => {
  const failRequests = await blockRequests(page, `${API_URL}/meditations`);
  await phone.launchWithAccount({ isSubscriber: true, path: '/meditations' });
  await phone.expectText('Meditations');
  await phone.captureScreen('meditations/loading');
  failRequests();
  await phone.expectText('Try again');
  await phone.captureScreen('meditations/failed');
});
