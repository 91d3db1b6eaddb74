import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildRecord,
  fillField,
  getTimestampHoursAgo,
  pressControl,
  renderApp,
} from '../../../../dev/testing';

async function openMealForm(name: string) {
  await pressControl('Meal');
  await fillField('What did you eat?', name);
}

const buildEarlierMeal = () =>
  buildRecord('meals', {
    name: 'Porridge',
    ingredients: ['oats'],
    eatenAt: getTimestampHoursAgo(48),
  });

it('logs a frequent meal with its ingredients in one tap', async () => {
  const { api } = await renderApp({ records: [buildEarlierMeal()] });

  await pressControl('Log Porridge');

  await waitFor(() => expect(api.listRecords('meals')[1]?.ingredients).toEqual(['oats']));
});

it('opens a frequent meal in the form on a long press', async () => {
  await renderApp({ records: [buildEarlierMeal()] });

  fireEvent(await screen.findByLabelText('Log Porridge'), 'longPress');

  expect(await screen.findByLabelText('What did you eat?')).toHaveDisplayValue('Porridge');
});

it('saves typed ingredients without blanks or repeats', async () => {
  const { api } = await renderApp();
  await openMealForm('Lunch');

  await fillField('Add an ingredient', 'rice, , Rice; tofu');
  await pressControl('Save meal');

  await waitFor(() => expect(api.listRecords('meals')[0]?.ingredients).toEqual(['rice', 'tofu']));
});

it('explains a missing name', async () => {
  await renderApp();
  await openMealForm('  ');

  await pressControl('Save meal');

  expect(await screen.findByText('Enter what you ate')).toBeVisible();
});

it('uploads a photo and links it to its meal', async () => {
  const { api } = await renderApp();
  await openMealForm('Lunch');

  await pressControl('Gallery');
  await screen.findByText('Remove photo');
  await pressControl('Save meal');

  await waitFor(() => expect(api.listRecords('meals')[0]?.photoKey).toEqual(expect.any(String)));
});

it('links to the system settings when camera access is denied', async () => {
  await renderApp({ settings: { cameraPermission: 'denied' } });
  await openMealForm('Lunch');

  await pressControl('Camera');

  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();
});
