import type { Locator } from '@playwright/test';

import { buildRecord, expect, test } from '../support';

const SETTLE_DURATION_MS = 1500;

/** Returns the vertical distance between two elements, which is negative if they overlap. */
async function measureGap(upper: Locator, lower: Locator) {
  const [upperBox, lowerBox] = [await upper.boundingBox(), await lower.boundingBox()];
  return lowerBox.y - (upperBox.y + upperBox.height);
}

test('the log tiles clear the log sheet on a small phone during an experiment', async ({
  phone,
  page,
}) => {
  const trigger = buildRecord('triggers', { name: 'garlic' });
  const experiment = buildRecord('experiments', { triggerId: trigger.id });
  await page.setViewportSize({ width: 320, height: 568 });

  await phone.launchWithAccount({ isSubscriber: true, records: [trigger, experiment] });
  await phone.expectText('Check in');

  await expect
    .poll(() => measureGap(phone.getControl('Flare'), phone.getText("Today's log")))
    .toBeGreaterThan(0);
});

test('a small phone shows the empty message without opening the log', async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });

  await phone.launchWithAccount();

  await expect(phone.getText('Nothing logged today')).toBeInViewport({ ratio: 1 });
});

test("a toast clears the log sheet's button", async ({ phone, page }) => {
  await phone.launchWithAccount({ records: [buildRecord('meals', { name: 'Porridge' })] });

  await phone.pressControl('Log Porridge');

  const toast = page.getByRole('status').filter({ hasText: 'Porridge logged' });
  expect(await measureGap(toast, phone.getControl('Open log'))).toBeGreaterThan(0);
});

test('an edited flare sheet stays open when the window shrinks', async ({ phone, page }) => {
  await phone.launchWithAccount();
  await phone.pressControl('Flare');
  await phone.pressControl('Severity 6', 'radio');

  await page.setViewportSize({ width: 320, height: 568 });
  await page.waitForTimeout(SETTLE_DURATION_MS);

  await expect(phone.getControl('Severity 6', 'radio')).toBeChecked();
});
