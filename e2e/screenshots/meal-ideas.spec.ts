import { API_URL, buildRecord, test } from '../support';

const RECIPES_URL = `${API_URL}/recipes/daily`;

function buildTriggers(names: string[]) {
  return names.map((name) => buildRecord('triggers', { name }));
}

test('meal ideas', async ({ phone }) => {
  const records = buildTriggers(['garlic', 'onion', 'milk']);
  const account = await phone.launchWithAccount({
    isSubscriber: true,
    records,
    path: '/meal-ideas',
  });
  await phone.expectText(/^Three for/);
  await phone.captureScreen('meal-ideas/ideas');

  await phone.pressControl(/Dinner ·/);
  await phone.page.getByRole('checkbox').first().click();
  await phone.captureScreen('meal-ideas/recipe');
  await phone.getText(/^Recipes are model-written/).scrollIntoViewIfNeeded();
  await phone.captureScreen('meal-ideas/steps');
  await phone.pressControl('Log as meal');
  await phone.captureScreen('meal-ideas/log');
  await phone.pressControl('Close');
  await phone.pressControl('Back');

  await phone.setAirplaneMode(true);
  await phone.expectText("You're offline");
  await phone.captureScreen('meal-ideas/offline');

  // As substrings, these match an ingredient of every recipe.
  await account.putRecords(buildTriggers(['a', 'e']));
  await phone.setAirplaneMode(false);
  await phone.expectText('Few recipes match your triggers');
  await phone.captureScreen('meal-ideas/none');
});

test('meal ideas while loading, failed and with few recipes', async ({ phone, page }) => {
  const pendingRequest = new Promise<() => Promise<void>>((resolve) => {
    void page.route(RECIPES_URL, (route) => resolve(() => route.fulfill({ status: 500 })));
  });
  const account = await phone.launchWithAccount({ isSubscriber: true, path: '/meal-ideas' });
  const failRequest = await pendingRequest;
  await phone.captureScreen('meal-ideas/loading');
  await failRequest();
  await phone.expectText('Try again');
  await phone.captureScreen('meal-ideas/failed');

  const { items } = await account.sendRequest('GET', '/recipes/daily');
  await page.route(RECIPES_URL, (route) => route.fulfill({ json: { items: items.slice(0, 2) } }));
  await phone.pressControl('Try again');
  await phone.expectText('Few recipes match your triggers');
  await phone.captureScreen('meal-ideas/few');
});
