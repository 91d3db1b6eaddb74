import { screen } from '@testing-library/react-native';

import { buildRecord, pressControl, renderApp, setClock } from '../../../dev/testing';

beforeEach(() => setClock('2027-01-08T12:00:00Z'));

function renderInsights() {
  const records = [
    buildRecord('flares', { startedAt: '2026-12-30T09:00:00Z', severity: 3 }),
    buildRecord('flares', { startedAt: '2027-01-04T20:00:00Z', severity: 7 }),
    buildRecord('meals', { eatenAt: '2027-01-05T08:00:00Z' }),
  ];
  return renderApp({ path: '/insights', records });
}

it('says when nothing was logged', async () => {
  await renderApp({ path: '/insights' });

  expect(await screen.findByText('Nothing logged this week')).toBeVisible();
});

it('tells "No flares" from "Not logged" in the text alternative of the chart', async () => {
  await renderInsights();

  const name = /Monday: 1 flare, 7 of 10\. Tuesday: No flares\. Wednesday: Not logged/;
  expect(await screen.findByRole('img', { name })).toBeVisible();
});

it('does not step past the current period', async () => {
  await renderInsights();

  expect(await screen.findByRole('button', { name: 'Next week' })).toBeDisabled();
});

it('steps back as far as the first log', async () => {
  await renderInsights();

  await pressControl('Previous week');

  expect(await screen.findByText('1 flare, 3 of 10')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
});

it('opens Today on a day of the calendar', async () => {
  await renderInsights();
  await pressControl('Month', 'radio');
  await screen.findByText(/^The month before/);

  await pressControl(/1 flare, 7 of 10$/);

  expect(await screen.findByText('Flare · 7 of 10')).toBeVisible();
});
