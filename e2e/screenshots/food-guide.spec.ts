import { buildCheckItem } from '../../dev/testing/checkItems';
import { API_URL, buildRecord, expect, getTimestampHoursAgo, test } from '../support';

const SEARCH_LABEL = 'Search foods and dishes';
const MEAL_NAMES = ['Porridge', 'Chicken and rice', 'Pesto pasta', 'Greek salad', 'Latte'];

function buildJournal() {
  const milk = buildRecord('triggers', { name: 'milk', fodmapGroup: 'lactose' });
  return [
    buildRecord('triggers', { name: 'garlic', status: 'confirmed', fodmapGroup: 'fructans' }),
    buildRecord('triggers', { name: 'onion', fodmapGroup: 'fructans' }),
    milk,
    buildRecord('experiments', { triggerId: milk.id }),
    ...Array.from({ length: 25 }, (_, index) =>
      buildRecord('meals', {
        name: MEAL_NAMES[index % MEAL_NAMES.length],
        eatenAt: getTimestampHoursAgo(26 + index * 11),
      }),
    ),
    ...[44, 150].map((hourCount) =>
      buildRecord('flares', { startedAt: getTimestampHoursAgo(hourCount) }),
    ),
  ];
}

test('food guide', async ({ phone }) => {
  await phone.launchWithAccount({ records: buildJournal(), path: '/foods' });
  await phone.expectText('From your recent meals');
  await phone.captureScreen('foods/browse');
  await phone.pressControl('Vegetables');
  await phone.captureScreen('foods/category');
  await phone.pressControl('Back');

  await phone.fillField(SEARCH_LABEL, 'xyzzy');
  await phone.captureScreen('foods/no-results');
  await phone.fillField(SEARCH_LABEL, 'mil');
  await phone.captureScreen('foods/results');
  await phone.getText('Milk').click();
  await phone.expectText('High FODMAP');
  await phone.captureScreen('foods/food');
  await phone.getControl('How this works').scrollIntoViewIfNeeded();
  await phone.captureScreen('foods/history');
  await phone.pressControl('Back');

  await phone.fillField(SEARCH_LABEL, 'french onion');
  await phone.getText('French onion soup').click();
  await phone.expectText('Usually made with');
  await phone.captureScreen('foods/dish');
  await phone.pressControl(/^Add to playbook/);
  await phone.captureScreen('foods/add-to-playbook');
});

test('food guide before its download', async ({ phone, page }) => {
  await page.route(`${API_URL}/catalog`, (route) => route.abort());
  await phone.launchWithAccount({ path: '/foods' });
  await phone.expectText("You're offline");
  await phone.captureScreen('foods/offline');
});

test('meal form', async ({ phone }) => {
  const name = 'Mushroom risotto';
  const item = buildCheckItem({ name, level: 'high', groups: ['fructans', 'mannitol'] });
  const account = await phone.launchWithAccount({ records: buildJournal() });

  await phone.pressControl('Meal');
  await phone.captureScreen('meal/empty');
  await phone.fillField('What did you eat?', 'la');
  await phone.captureScreen('meal/suggestions');
  await phone.fillField('What did you eat?', 'lasa');
  await phone.pressControl('Use Lasagne');
  await expect(phone.getControl('Save meal')).toBeInViewport({ ratio: 1 });
  // A trial click waits for the sheet to stop growing before the viewport is resized.
  await phone.getControl('Close').click({ trial: true });
  await phone.captureScreen('meal/dish');
  await phone.pressControl(/^Remove onion/);
  await phone.fillField('Add an ingredient', 'spin');
  await phone.captureScreen('meal/ingredient');
  await phone.pressControl('Add spinach');
  await phone.pressControl('Gallery');
  await phone.expectText('Remove photo');
  await phone.pressControl('Save meal');

  // A check needs an uploaded photo, so it borrows that meal's.
  const findPhotoKey = async () =>
    (await account.listRecords('meals')).find((meal) => meal.photoKey)?.photoKey;
  await expect.poll(findPhotoKey).toBeTruthy();
  const check = buildRecord('fodmap-checks', {
    items: [item],
    photoKey: String(await findPhotoKey()),
  });
  await account.putRecords([check, buildRecord('meals', { name, fodmapCheckId: check.id })]);
  await phone.pressControl('Open log');
  await phone.expectText(/^2 meals/);
  await phone.captureScreen('meal/rows');
  await phone.pressControl(/^Mushroom risotto/);
  await phone.getText('From a menu').scrollIntoViewIfNeeded();
  await phone.captureScreen('meal/linked-check');
});
