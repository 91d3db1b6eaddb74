import { screen, waitFor } from '@testing-library/react-native';

import { renderApp, setClock } from '../../../dev/testing';

beforeEach(() => setClock('2027-01-08T12:00:00Z'));

it("schedules a subscriber's reminder on a phone that was never asked for permission", async () => {
  const { services } = await renderApp({ isSubscriber: true });

  await waitFor(() => expect(services.reminders.listReminders()).toMatchObject([{ id: 'risk' }]));
});

it('does not request the permission again after a refusal and a restart', async () => {
  const reminders = {
    getPermission: async () => 'denied' as const,
    requestPermission: jest.fn(async () => 'denied' as const),
    replaceReminders: async () => undefined,
  };
  const app = await renderApp({ isSubscriber: true, services: { reminders } });
  await waitFor(() => expect(reminders.requestPermission).toHaveBeenCalled());

  app.restartApp('/settings');
  await screen.findByText('Active');

  expect(reminders.requestPermission).toHaveBeenCalledTimes(1);
});

it('does not request the permission for a free account', async () => {
  const { services } = await renderApp({ path: '/settings' });
  await screen.findByText('Not subscribed');

  expect(await services.reminders.getPermission()).toBe('undetermined');
});

it('cancels the reminders when the subscription lapses', async () => {
  const app = await renderApp({ isSubscriber: true });
  await waitFor(() => expect(app.services.reminders.listReminders()).toHaveLength(1));

  app.api.isSubscriber = false;
  app.restartApp();

  await waitFor(() => expect(app.services.reminders.listReminders()).toEqual([]));
});
