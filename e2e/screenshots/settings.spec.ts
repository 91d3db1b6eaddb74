import { API_URL, test } from '../support';

test('onboarding', async ({ phone }) => {
  await phone.launchWithAccount({ isOnboarded: false });
  await phone.pressControl(/^Fructans/, 'checkbox');
  await phone.captureScreen('onboarding/groups');
  await phone.pressControl('Continue');
  await phone.pressControl('Garlic', 'checkbox');
  await phone.fillField('Another food', 'Tomatoes');
  await phone.pressControl('Add');
  await phone.captureScreen('onboarding/foods');
  await phone.pressControl('Continue');
  await phone.captureScreen('onboarding/risk-time');
  await phone.pressControl('Continue');
  await phone.pressControl('Start my journal');
  await phone.captureScreen('onboarding/disclaimer');
});

test('settings', async ({ phone, page }) => {
  await phone.launchWithAccount({
    isSubscriber: true,
    settings: { microphonePermission: 'denied' },
  });
  await phone.pressControl('Settings');
  await phone.expectText('Active');
  await phone.captureScreen('settings/top');
  await phone.getControl('Privacy').scrollIntoViewIfNeeded();
  await phone.captureScreen('settings/bottom');

  for (const title of ['How this works', 'Disclaimer', 'Privacy', 'Credits', 'Delete account']) {
    await phone.pressControl(title);
    await phone.captureScreen(`settings/${title.toLowerCase().replaceAll(' ', '-')}`);
    await phone.pressControl('Back');
  }

  await page.route(`${API_URL}/profiles/*`, (route) => route.fulfill({ status: 422 }));
  await phone.fillField('Risk time', '08:00');
  await phone.pressControl(/couldn't be sent$/);
  await phone.captureScreen('settings/sync-failed');
});
