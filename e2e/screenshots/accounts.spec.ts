import { test } from '../support';

test('accounts', async ({ phone }) => {
  await phone.launchApp();
  await phone.expectText('Lovage');
  await phone.captureScreen('accounts/welcome');

  await phone.pressControl('Create an account');
  await phone.fillField('Email', 'sam@example');
  await phone.fillField('Password', 'short');
  await phone.pressControl('Create account');
  await phone.captureScreen('accounts/sign-up-invalid');

  await phone.pressControl('I already have an account');
  await phone.fillField('Email', 'sam@example.com');
  await phone.captureScreen('accounts/sign-in');

  await phone.pressControl('Forgot your password?');
  await phone.captureScreen('accounts/reset-email');
  await phone.pressControl('Send code');
  await phone.expectText('Check your email');
  await phone.captureScreen('accounts/reset-code');
});

test('paywall', async ({ phone }) => {
  await phone.launchWithAccount({
    path: '/paywall?feature=snapCheck',
    settings: { purchaseOutcome: 'fail' },
  });
  await phone.expectText('Part of Lovage Plus');
  await phone.captureScreen('subscription/paywall');
  await phone.pressControl('Get Lovage Plus');
  await phone.captureScreen('subscription/purchase-failed');
});
