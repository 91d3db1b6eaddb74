import { expect, type Locator, type Page } from '@playwright/test';

import { API_URL } from './addresses';
import { type AccountOptions, TestAccount } from './TestAccount';
import { FAKE_SETTINGS_KEY, type FakeSettings } from '../../dev/fakes/fakeSettings';

const SCREEN_SIZES = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];
const ANIMATION_DURATION_MS = 700;

interface LaunchOptions {
  path?: string;
  settings?: Partial<FakeSettings>;
}

type ControlRole = 'button' | 'radio' | 'checkbox' | 'switch';

/** Drives the browser preview as a user drives a phone. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Launches the app, signed in to `account` if there is one. */
  async launchApp(account?: TestAccount, { path = '/', settings = {} }: LaunchOptions = {}) {
    // Metro's status page has the app's origin, and so its storage.
    await this.page.goto('/status');
    await this.page.evaluate((items) => Object.assign(localStorage, items), {
      [FAKE_SETTINGS_KEY]: JSON.stringify(settings),
      ...(account && { session: JSON.stringify(account.session) }),
    });
    await this.page.goto(path);
  }

  async launchWithAccount(options: AccountOptions & LaunchOptions = {}): Promise<TestAccount> {
    const account = await TestAccount.create(options);
    await this.launchApp(account, options);
    return account;
  }

  async restartApp(path = '/') {
    await this.page.goto(path);
  }

  async changeSettings(settings: Partial<FakeSettings>) {
    await this.page.evaluate(`setFakeSettings(${JSON.stringify(settings)})`);
  }

  /** Cuts off the API but not Metro, so that the app can restart while offline. */
  async setAirplaneMode(isEnabled: boolean) {
    if (isEnabled) await this.page.route(`${API_URL}/**`, (route) => route.abort());
    else await this.page.unroute(`${API_URL}/**`);
    await this.changeSettings({ isOnline: !isEnabled });
  }

  getControl(name: string | RegExp, role: ControlRole = 'button'): Locator {
    return this.page.getByRole(role, { name, exact: true }).last();
  }

  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  async pressControl(name: string | RegExp, role?: ControlRole) {
    await this.getControl(name, role).click();
  }

  async fillField(label: string, text: string) {
    await this.page.getByLabel(label, { exact: true }).filter({ visible: true }).last().fill(text);
  }

  async expectText(text: string | RegExp) {
    await expect(this.getText(text)).toBeVisible();
  }

  /** Saves screenshots/<name>.<width>-<scheme>.png at both sizes, dark and light. */
  async captureScreen(name: string) {
    for (const size of SCREEN_SIZES) {
      await this.page.setViewportSize(size);
      await this.page.waitForTimeout(ANIMATION_DURATION_MS);
      for (const colorScheme of ['dark', 'light'] as const) {
        await this.page.emulateMedia({ colorScheme });
        await this.page.waitForTimeout(ANIMATION_DURATION_MS);
        await this.page.screenshot({
          style: '.__expo_fast_refresh { display: none }',
          path: `screenshots/${name}.${size.width}-${colorScheme}.png`,
        });
      }
    }
  }
}
