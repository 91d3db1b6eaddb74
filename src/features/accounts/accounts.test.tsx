import { randomUUID } from 'node:crypto';

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { fillField, mockServer, pressControl, renderApp } from '../../../dev/testing';

async function submitSignIn() {
  await pressControl('Sign in');
  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'correct horse');
  await pressControl('Sign in');
}

async function renderWithUnsentEntry() {
  const app = await renderApp();
  await pressControl('Stress');
  app.changeSettings({ isOnline: false });
  await pressControl('Stress level 4', 'radio');
  await pressControl('Save stress');
  await screen.findByText('Not sent yet');
  return app;
}

async function reconnectWithRejectedToken(app, code) {
  mockServer.use(http.all('*', () => HttpResponse.json({ code, message: code }, { status: 401 })));
  app.changeSettings({ isOnline: true });
  await screen.findByText('Create an account');
  mockServer.resetHandlers();
}

it('explains a short password and keeps the typed email', async () => {
  await renderApp({ isSignedIn: false, path: '/sign-up' });

  await fillField('Email', 'sam@example.com');
  await fillField('Password', 'short');
  await pressControl('Create account');

  expect(await screen.findByText('Use at least 8 characters')).toBeVisible();
  expect(screen.getByLabelText('Email')).toHaveDisplayValue('sam@example.com');
});

it('shows a retry message when sign-in cannot reach the API', async () => {
  await renderApp({ isSignedIn: false, settings: { isOnline: false } });

  await submitSignIn();

  expect(await screen.findByText(/Check your connection and try again/)).toBeVisible();
});

it('continues a session offline after a restart', async () => {
  const app = await renderWithUnsentEntry();

  app.restartApp();

  expect(await screen.findByText('Stress · 4 of 5')).toBeVisible();
});

it('replays the unsent queue when the same user signs in after a 401', async () => {
  const app = await renderWithUnsentEntry();
  await reconnectWithRejectedToken(app, 'session_revoked');

  await submitSignIn();

  await waitFor(() => expect(app.api.listRecords('stress-entries')).toHaveLength(1));
});

it("neither shows nor sends one user's unsent queue for another user", async () => {
  const app = await renderWithUnsentEntry();
  await reconnectWithRejectedToken(app, 'session_revoked');
  app.api.session.user.id = randomUUID();

  await submitSignIn();

  expect(await screen.findByText('Nothing logged today')).toBeVisible();
  expect(app.api.listRecords('stress-entries')).toEqual([]);
});

it('removes the local data after a 401 with code account_deleted', async () => {
  const app = await renderWithUnsentEntry();

  await reconnectWithRejectedToken(app, 'account_deleted');

  await waitFor(() => expect(app.services.sqlite.listDatabaseNames()).toEqual([]));
});

it('warns about unsent entries before signing out', async () => {
  await renderWithUnsentEntry();

  await pressControl('Settings');
  await pressControl(/Sign out/);

  expect(await screen.findByText(/^1 entry hasn't been sent yet/)).toBeVisible();
});

it('removes the local data on signing out', async () => {
  const app = await renderApp({ path: '/settings' });

  await pressControl(/Sign out/);
  fireEvent.press(await screen.findByLabelText('Sign out'));

  await screen.findByText('Create an account');
  await waitFor(() => expect(app.services.sqlite.listDatabaseNames()).toEqual([]));
});
