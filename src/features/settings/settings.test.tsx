import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { API_URL, fillField, mockServer, pressControl, renderApp } from '../../../dev/testing';

const SUBSCRIBER = { isSubscriber: true, settings: { notificationPermission: 'granted' } };

it('moves the morning reminder with the risk time', async () => {
  const { services } = await renderApp({ ...SUBSCRIBER, path: '/settings' });

  await fillField('Risk time', '08:15');

  const getFirstTime = () => new Date(services.reminders.listReminders()[0].timeMs).toISOString();
  await waitFor(() => expect(getFirstTime()).toContain('T08:15'));
});

it('keeps the chosen appearance after a restart', async () => {
  const app = await renderApp({ path: '/settings' });
  await pressControl('Dark', 'radio');

  app.restartApp();

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('opens the system settings for a denied permission', async () => {
  const openSystemSettings = jest.fn();
  await renderApp({
    path: '/settings',
    settings: { notificationPermission: 'denied' },
    services: { openSystemSettings },
  });

  await pressControl(/Reminders can't be shown/);

  expect(openSystemSettings).toHaveBeenCalled();
});

it('sends a failed change on retry', async () => {
  const { api } = await renderApp({ path: '/settings' });
  mockServer.use(http.put('*', () => new HttpResponse(null, { status: 422 }), { once: true }));
  await fillField('Risk time', '08:15');
  await pressControl(/1 couldn't be sent/);

  await pressControl('Retry');

  await waitFor(() => expect(api.listRecords('profiles')).toMatchObject([{ riskTime: '08:15' }]));
});

describe('account deletion', () => {
  async function requestDeletion(status) {
    const handlers = [http.delete(`${API_URL}/account`, () => new HttpResponse(null, { status }))];
    const { services } = await renderApp({ ...SUBSCRIBER, path: '/delete-account', handlers });
    await waitFor(() => expect(services.reminders.listReminders()).toHaveLength(1));
    await pressControl('Delete my account');
    await pressControl('Delete for good');
    return services;
  }

  it('clears the local data and the reminders', async () => {
    const { sqlite, reminders } = await requestDeletion(204);

    await screen.findByText('Your account has been deleted');
    await waitFor(() =>
      expect([...sqlite.listDatabaseNames(), ...reminders.listReminders()]).toEqual([]),
    );
  });

  it('keeps the local data when the server does not confirm it', async () => {
    const { sqlite } = await requestDeletion(503);

    await screen.findByText("The deletion wasn't confirmed");
    expect(sqlite.listDatabaseNames()).toHaveLength(1);
  });

  it('needs a connection', async () => {
    const app = await renderApp({ path: '/delete-account' });
    await screen.findByText(/Cancel a store subscription/);

    app.changeSettings({ isOnline: false });

    expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
  });
});
