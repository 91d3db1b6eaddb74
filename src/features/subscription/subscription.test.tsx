import { screen } from '@testing-library/react-native';

import { serverBilling } from '@/services/billing';

import { pressControl, renderApp, setClock } from '../../../dev/testing';

const path = '/paywall?feature=risk';

it('says that a purchase failed', async () => {
  await renderApp({ path, settings: { purchaseOutcome: 'fail' } });

  await pressControl('Get Lovage Plus');

  expect(await screen.findByText(/didn't go through/)).toBeVisible();
});

it('stays locked after a cancelled purchase', async () => {
  const { api } = await renderApp({ path, settings: { purchaseOutcome: 'cancel' } });

  await pressControl('Get Lovage Plus');

  await screen.findByRole('button', { name: 'Get Lovage Plus', disabled: false });
  expect(api.isSubscriber).toBe(false);
});

it('says that buying is not available with the production billing service', async () => {
  await renderApp({ path, services: { billing: serverBilling } });

  await pressControl('Get Lovage Plus');

  expect(await screen.findByText(/isn't available yet/)).toBeVisible();
});

it('restores access that was granted on the server', async () => {
  const { api } = await renderApp({ path: '/settings', services: { billing: serverBilling } });
  await screen.findByText('Not subscribed');
  api.isSubscriber = true;

  await pressControl(/Restore purchase/);

  expect(await screen.findByText('Active')).toBeVisible();
});

it.each([
  ['2027-01-11T11:00:00Z', 'Active'],
  ['2027-01-11T13:00:00Z', 'Connect to check'],
])('offline since noon on 8 January, at %s shows "%s"', async (now, expected) => {
  setClock('2027-01-08T12:00:00Z');
  const app = await renderApp({ path: '/settings', isSubscriber: true });
  await screen.findByText('Active');
  app.changeSettings({ isOnline: false });

  setClock(now);
  app.restartApp();

  expect(await screen.findByText(expected)).toBeVisible();
});
