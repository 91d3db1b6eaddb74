import { API_URL, test } from '../support';

test('learn', async ({ phone }) => {
  await phone.launchWithAccount({ path: '/learn' });
  await phone.expectText('What FODMAPs are');
  await phone.captureScreen('learn/list');

  await phone.pressControl(/^Eating out/);
  await phone.captureScreen('learn/article');
  await phone.getText(/^Onion and garlic don.t agree/).scrollIntoViewIfNeeded();
  await phone.captureScreen('learn/article-quotation');
  await phone.getText('Read next').scrollIntoViewIfNeeded();
  await phone.captureScreen('learn/article-end');
  await phone.pressControl('Back');

  await phone.pressControl('Gut science', 'radio');
  await phone.setAirplaneMode(true);
  await phone.getText("You're offline").scrollIntoViewIfNeeded();
  await phone.captureScreen('learn/offline');

  await phone.pressControl(/^Finding the right fibre/);
  await phone.getText('1.').scrollIntoViewIfNeeded();
  await phone.captureScreen('learn/article-lists');

  await phone.restartApp('/learn/unknown');
  await phone.expectText('See all articles');
  await phone.captureScreen('learn/missing');
});

test('learn while loading and failed', async ({ phone, page }) => {
  const pendingRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(`${API_URL}/articles`, (route) => resolve(() => route.abort()));
  });
  await phone.launchWithAccount({ path: '/learn' });
  const failRequest = await pendingRequest;
  await phone.captureScreen('learn/loading');
  await failRequest();
  await phone.expectText('Try again');
  await phone.captureScreen('learn/failed');
});
