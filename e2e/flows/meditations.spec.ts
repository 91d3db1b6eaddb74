import type { Locator } from '@playwright/test';

import { expect, type Phone, test } from '../support';
import { seekToFraction } from '../support/meditations';

const SESSION_PATH = '/meditations/before-a-meal';
const BOTTOM_INSET = 34;
const FOOTER_PADDING = 16;

async function playSession(phone: Phone, path = SESSION_PATH) {
  await phone.launchWithAccount({ isSubscriber: true, path });
  await phone.pressControl('Play');
  await phone.expectText(/^Breathe (naturally|in|out)$/);
}

async function readPositionSec({ page }: Phone) {
  const text = await page.getByRole('slider', { name: 'Position' }).getAttribute('aria-valuetext');
  const [, minutes, seconds] = text?.match(/^(\d+):(\d+)/) ?? [];
  return Number(minutes) * 60 + Number(seconds);
}

function readRect(locator: Locator) {
  return locator.evaluate((element) => element.getBoundingClientRect().toJSON() as DOMRect);
}

/** Returns the breathing figure's scale at the end of the first inhale. */
async function readInhaledScale(phone: Phone) {
  await playSession(phone, '/meditations/long-breath-out');
  await phone.expectText('Breathe in');
  await phone.expectText('Breathe out');
  return phone.page.getByTestId('breathing-figure').evaluate((element) => {
    const { a, b } = new DOMMatrix(getComputedStyle(element).transform);
    return Math.hypot(a, b);
  });
}

test('the slider and the skip buttons move a paused session', async ({ phone }) => {
  await playSession(phone);
  await phone.pressControl('Pause');

  await seekToFraction(phone, 0.502);
  await expect.poll(() => readPositionSec(phone)).toBe(90);
  await phone.pressControl('Forward 15 seconds');
  await expect.poll(() => readPositionSec(phone)).toBe(105);
  await phone.pressControl('Back 15 seconds');
  await expect.poll(() => readPositionSec(phone)).toBe(90);
});

test('a downloaded session plays after an offline restart', async ({ phone }) => {
  await phone.launchWithAccount({ isSubscriber: true, path: '/meditations' });
  await phone.pressControl('Download Before a meal');
  await phone.expectText('3 min · Downloaded');
  await phone.setAirplaneMode(true);
  await phone.restartApp(SESSION_PATH);

  await phone.pressControl('Play');

  await expect.poll(() => readPositionSec(phone)).toBeGreaterThan(0);
});

test('the breathing figure is at full size after an inhale', async ({ phone, page }) => {
  await page.emulateMedia({ reducedMotion: 'no-preference' });

  expect(await readInhaledScale(phone)).toBeGreaterThan(0.9);
});

test('the breathing figure does not move with reduced motion', async ({ phone, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });

  expect(await readInhaledScale(phone)).toBeCloseTo(0.66);
});

test.describe('with the mini player above a bottom safe area', () => {
  test.beforeEach(async ({ phone, page }) => {
    const devTools = await page.context().newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', {
      insets: { bottom: BOTTOM_INSET },
    });
    await playSession(phone);
    await phone.pressControl('Back');
  });

  test("a screen's footer ends above the mini player, without the inset", async ({ phone }) => {
    await phone.pressControl('Explore', 'radio');
    await phone.pressControl('Meditate');
    await phone.pressControl(/^Through a flare/);

    const footerButton = await readRect(phone.getControl('Play'));
    const miniPlayer = await readRect(phone.getControl('Open Before a meal'));

    expect(miniPlayer.top - footerButton.bottom).toBeGreaterThanOrEqual(FOOTER_PADDING);
    expect(miniPlayer.top - footerButton.bottom).toBeLessThan(BOTTOM_INSET);
  });

  test("a sheet's footer keeps the inset", async ({ phone, viewport }) => {
    await phone.pressControl('Meal');

    await expect
      .poll(async () => (await readRect(phone.getControl('Save meal'))).bottom)
      .toBeCloseTo(Number(viewport?.height) - BOTTOM_INSET, 0);
  });
});
