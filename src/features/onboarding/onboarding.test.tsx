import { screen, waitFor } from '@testing-library/react-native';
import { http } from 'msw';

import { API_URL, fillField, pressControl, renderApp } from '../../../dev/testing';

async function answerQuestions() {
  await pressControl(/^Lactose/, 'checkbox');
  await pressControl('Continue');
  await pressControl('Garlic', 'checkbox');
  await fillField('Another food', 'Tomatoes, , GARLIC');
  await pressControl('Continue');
  await pressControl('Continue');
}

it('saves chosen groups and foods as suspected and the other groups as untested', async () => {
  const { api } = await renderApp({ isOnboarded: false });
  await answerQuestions();

  await pressControl(/^I understand/, 'checkbox');
  await pressControl('Start my journal');

  await waitFor(() => expect(api.listRecords('profiles')).toMatchObject([{ riskTime: '07:00' }]));
  expect(
    Object.fromEntries(api.listRecords('triggers').map(({ name, status }) => [name, status])),
  ).toEqual({
    lactose: 'suspected',
    garlic: 'suspected',
    Tomatoes: 'suspected',
    fructans: 'untested',
    gos: 'untested',
    fructose: 'untested',
    sorbitol: 'untested',
    mannitol: 'untested',
  });
});

it('does not finish until the disclaimer is accepted', async () => {
  await renderApp({ isOnboarded: false });
  await answerQuestions();

  await pressControl('Start my journal');

  expect(await screen.findByText('Please accept this to continue')).toBeVisible();
});

it('requests the catalog on the first step', async () => {
  const onRequest = jest.fn();

  await renderApp({ isOnboarded: false, handlers: [http.get(`${API_URL}/catalog`, onRequest)] });

  await waitFor(() => expect(onRequest).toHaveBeenCalled());
});

it('waits for the first pull on a second phone instead of starting again', async () => {
  const app = await renderApp({ settings: { isOnline: false } });
  await screen.findByText(/needs a connection once/);

  app.changeSettings({ isOnline: true });

  expect(await screen.findByText('Nothing logged today')).toBeVisible();
});
