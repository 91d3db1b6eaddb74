import { test as baseTest, expect } from '@playwright/test';

import { Phone } from './Phone';

export { expect } from '@playwright/test';
export { buildRecord, getTimestampHoursAgo } from '../../dev/testing/records';
export { API_URL } from './addresses';
export { Phone } from './Phone';
export { createEmail, PASSWORD, TestAccount } from './TestAccount';

/** Gives each test a `phone`, and fails the test on an uncaught error in the app. */
export const test = baseTest.extend<{ phone: Phone }>({
  phone: async ({ page }, runTest) => {
    const errors: Error[] = [];
    page.on('pageerror', (error) => errors.push(error));
    await runTest(new Phone(page));
    expect(errors).toEqual([]);
  },
});
