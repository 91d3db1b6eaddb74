import { expect, test } from '../support';

const BACKDROP_POINT = [20, 4] as const;
const DOUBLE_TAP_INTERVAL_MS = 150;

test.beforeEach(async ({ phone }) => {
  await phone.launchWithAccount();
  await phone.pressControl('Meal');
  // A trial click waits for the opening animation to end.
  await phone.getControl('Save meal').click({ trial: true });
});

test('the cursor stays where it is while typing in a sheet', async ({ phone, page }) => {
  await phone.fillField('Add an ingredient', 'onion');

  await page.keyboard.press('Home');
  await page.keyboard.type('red ');

  await expect(page.getByLabel('Add an ingredient', { exact: true })).toHaveValue('red onion');
});

test("a sheet's footer stays on screen when the window shrinks", async ({ phone, page }) => {
  await page.setViewportSize({ width: 390, height: 400 });

  await expect(phone.getText('Log a meal')).toBeInViewport({ ratio: 1 });
  await expect(phone.getControl('Save meal')).toBeInViewport({ ratio: 1 });
});

test('a second tap on the backdrop does not reopen a closing sheet', async ({ page }) => {
  await page.mouse.click(...BACKDROP_POINT);
  await page.waitForTimeout(DOUBLE_TAP_INTERVAL_MS);
  await page.mouse.click(...BACKDROP_POINT);

  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('a window resize does not reopen a closing sheet', async ({ phone, page }) => {
  await phone.pressControl('Close');
  await page.setViewportSize({ width: 320, height: 568 });

  await expect(page.getByRole('dialog')).toHaveCount(0);
});
