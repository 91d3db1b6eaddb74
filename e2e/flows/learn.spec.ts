import { expect, test } from '../support';

test('a free user reads an unopened article after an offline restart', async ({ phone, page }) => {
  await phone.launchWithAccount({ path: '/learn' });
  await phone.expectText('What FODMAPs are');
  await phone.setAirplaneMode(true);
  await phone.restartApp('/learn');

  await phone.pressControl('Gut science', 'radio');
  await phone.pressControl(/^When to see a clinician/);

  await expect(page.getByRole('heading', { name: 'Get emergency help' })).toBeVisible();
});
