import { screen } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import {
  API_URL,
  buildRecord,
  getTimestampHoursAgo,
  pressControl,
  renderApp,
  setClock,
} from '../../../dev/testing';

beforeEach(() => setClock('2027-01-08T08:00:00Z'));

const buildFlares = (...hoursAgo) =>
  hoursAgo.map((hourCount) =>
    buildRecord('flares', { startedAt: getTimestampHoursAgo(hourCount) }),
  );

it('shows a free account that three logs on two dates are not enough', async () => {
  await renderApp({ records: buildFlares(1, 2, 24) });

  expect(await screen.findByText('Not enough data yet')).toBeVisible();
});

it('shows the score after a free account with three dates subscribes', async () => {
  await renderApp({ records: buildFlares(1, 24, 48) });

  await pressControl('Unlock with Plus');
  await pressControl('Get Lovage Plus');

  expect(await screen.findByText('30')).toBeVisible();
});

it('says when the score will be ready before riskTime', async () => {
  const records = [buildRecord('profiles', { riskTime: '09:30' }), ...buildFlares(1, 24, 48)];

  await renderApp({ records, isSubscriber: true });

  expect(await screen.findByText(/^Ready at 0?9:30/)).toBeVisible();
});

it("keeps the day's score after another flare and a restart", async () => {
  const app = await renderApp({ records: buildFlares(24, 48, 72), isSubscriber: true });
  await screen.findByText('30');

  app.api.storeRecord(buildRecord('flares'));
  app.restartApp();

  await screen.findByText('No meals · 1 flare');
  expect(await screen.findByText('30')).toBeVisible();
});

it("pulls another phone's score instead of computing its own", async () => {
  const app = await renderApp({ records: buildFlares(1, 24, 48), isSubscriber: true });
  await screen.findByText('30');

  setClock('2027-01-09T08:00:00Z');
  app.api.storeRecord(buildRecord('risk-scores', { score: 77, band: 'high' }));
  app.restartApp();

  expect(await screen.findByText('77')).toBeVisible();
});

it('shows a score while the pull hangs', async () => {
  const slowPull = http.get(`${API_URL}/sync`, async ({ request }) => {
    const isFirstPull = !Number(new URL(request.url).searchParams.get('cursor'));
    if (!isFirstPull) await new Promise(() => undefined);
  });
  await renderApp({
    records: buildFlares(1, 24, 48),
    isSubscriber: true,
    handlers: [slowPull],
  });

  // Shorter than the request's timeout, after which the score is stored.
  expect(await screen.findByText('30', {}, { timeout: 12_000 })).toBeVisible();
});

it('waits for the catalog, so that a group trigger counts', async () => {
  const failure = http.get(`${API_URL}/catalog`, () => HttpResponse.error(), { once: true });
  const records = [
    ...buildFlares(1, 24, 48),
    buildRecord('triggers', { name: 'lactose', fodmapGroup: 'lactose' }),
    buildRecord('meals', { name: 'Milk' }),
  ];
  await renderApp({ records, isSubscriber: true, handlers: [failure] });

  await pressControl('Try again');

  expect(await screen.findByText('37')).toBeVisible();
});

it('asks a subscriber to connect, not to subscribe, after three days offline', async () => {
  const app = await renderApp({ records: buildFlares(1, 24, 48), isSubscriber: true });
  await screen.findByText('30');
  app.changeSettings({ isOnline: false });

  setClock('2027-01-11T09:00:00Z');
  app.restartApp();

  expect(await screen.findByText('Connect to check')).toBeVisible();
});

it('computes no score for a past day', async () => {
  await renderApp({
    records: buildFlares(1, 24, 48),
    isSubscriber: true,
    path: '/?date=2027-01-07',
  });

  expect(await screen.findByText('No score for this day')).toBeVisible();
});

it('opens today when a link names a future date', async () => {
  await renderApp({ path: '/?date=2027-01-09' });

  expect(await screen.findByText("Today's log")).toBeVisible();
});
