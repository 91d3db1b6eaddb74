import { buildRecord, expect, getTimestampHoursAgo, test } from '../support';

test('acceptance 5: two flares, a garlic meal and stress 3 score 51, medium', async ({ phone }) => {
  await phone.launchWithAccount({
    isSubscriber: true,
    records: [
      buildRecord('triggers', { name: 'garlic', status: 'confirmed' }),
      buildRecord('meals', {
        name: 'Prawns',
        ingredients: ['garlic'],
        eatenAt: getTimestampHoursAgo(24),
      }),
      buildRecord('stress-entries', { level: 3, at: getTimestampHoursAgo(48) }),
      buildRecord('flares', { startedAt: getTimestampHoursAgo(72) }),
      buildRecord('flares', { startedAt: getTimestampHoursAgo(96) }),
      buildRecord('meals', { eatenAt: getTimestampHoursAgo(120) }),
    ],
  });

  await phone.expectText('51');
  await phone.expectText('Medium');
});

test('acceptance 8: a flare logged offline survives a restart and then syncs', async ({
  phone,
}) => {
  const account = await phone.launchWithAccount();
  await phone.expectText('Nothing logged today');
  await phone.setAirplaneMode(true);
  await phone.pressControl('Flare');
  await phone.pressControl('Severity 6', 'radio');
  await phone.pressControl('Pain', 'checkbox');
  await phone.pressControl('Save flare');
  await phone.expectText('Flare saved');

  await phone.restartApp();
  await phone.expectText('Not sent yet');
  expect(await account.listRecords('flares')).toEqual([]);
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => account.listRecords('flares'))
    .toMatchObject([{ severity: 6, symptoms: ['pain'] }]);
});

test("another phone's entry appears through the socket", async ({ phone }) => {
  const account = await phone.launchWithAccount();
  await phone.expectText('Nothing logged today');

  await account.putRecords([buildRecord('stress-entries', { level: 2 })]);

  await phone.expectText('Stress · 2 of 5');
});

test('a swipe deletes an entry, and undo restores it', async ({ phone, page }) => {
  await phone.launchWithAccount({ records: [buildRecord('flares')] });
  await phone.getText('Flare · 5 of 10').hover();
  const { y } = await phone.getText('Flare · 5 of 10').boundingBox();

  await page.mouse.move(340, y + 10);
  await page.mouse.down();
  await page.mouse.move(60, y + 10, { steps: 10 });
  await page.mouse.up();
  await phone.expectText('Nothing logged today');
  await phone.pressControl('Undo');

  await phone.expectText('Flare · 5 of 10');
});

test("a meal's photo reaches the server", async ({ phone }) => {
  const account = await phone.launchWithAccount();
  await phone.pressControl('Meal');
  await phone.pressControl('Gallery');
  await phone.expectText('Remove photo');
  await phone.fillField('What did you eat?', 'Lunch');

  await phone.pressControl('Save meal');

  await expect
    .poll(() => account.listRecords('meals'))
    .toMatchObject([{ photoKey: expect.any(String) }]);
});

test('saving a meal from another screen returns to Today', async ({ phone }) => {
  await phone.launchWithAccount({ path: '/foods/milk' });
  await phone.pressControl('Log as meal');

  await phone.pressControl('Save meal');

  await phone.expectText('1 meal · no flares');
});

test('a past day that was left open overnight returns to today', async ({ phone, page }) => {
  await page.clock.install({ time: '2026-10-20T22:00:00Z' });
  await phone.launchWithAccount({ path: '/?date=2026-10-19' });
  await phone.expectText("Monday's log");

  await page.clock.fastForward('04:00:00');

  await phone.expectText("Today's log");
});

test.describe('in London', () => {
  test.use({ timezoneId: 'Europe/London' });

  test('Today rolls over at the midnight that ends a 25-hour day', async ({ phone, page }) => {
    await page.clock.install({ time: '2026-10-25T23:30:00Z' });
    const meal = buildRecord('meals', { eatenAt: '2026-10-24T23:10:00Z', utcOffsetMinutes: 60 });
    await phone.launchWithAccount({ records: [meal] });
    await phone.expectText('1 meal · no flares');

    await page.clock.fastForward('31:00');

    await phone.expectText(/^Monday,? 26 October$/);
  });
});
