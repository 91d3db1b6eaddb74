import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  buildRecord,
  fillField,
  getTimestampHoursAgo,
  pressControl,
  renderApp,
} from '../../../../dev/testing';
import { buildCheckItem } from '../../../../dev/testing/checkItems';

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

describe('with the catalog', () => {
  it('saves the usual ingredients of a chosen dish', async () => {
    const { api } = await renderApp();
    await openMealForm('carbon');

    await pressControl('Use Carbonara');
    await pressControl('Save meal');

    await waitFor(() => expect(api.listRecords('meals')[0]?.ingredients).toContain('spaghetti'));
  });

  it('saves a removed usual ingredient as excluded', async () => {
    const { api } = await renderApp();
    await openMealForm('Carbonara');

    await pressControl('Remove garlic');
    await pressControl('Save meal');

    await waitFor(() =>
      expect(api.listRecords('meals')[0]).toMatchObject({
        ingredients: expect.not.arrayContaining(['garlic']),
        excludedIngredients: ['garlic'],
      }),
    );
  });

  it('keeps the exclusions of a chosen earlier meal', async () => {
    const meal = buildRecord('meals', { name: 'Carbonara', excludedIngredients: ['garlic'] });
    await renderApp({ records: [meal] });
    await openMealForm('carb');

    await pressControl('Use Carbonara, as last time');

    expect(await screen.findByText('Without garlic.')).toBeVisible();
  });

  it("replaces one suggestion's ingredients with the next one's", async () => {
    await renderApp({ records: [buildEarlierMeal()] });
    await openMealForm('porr');
    await pressControl('Use Porridge, as last time');

    await fillField('What did you eat?', 'carbon');
    await pressControl('Use Carbonara');

    expect(screen.queryByLabelText('Remove oats')).toBeNull();
  });

  it('completes the last of several typed ingredients', async () => {
    const { api } = await renderApp();
    await openMealForm('Lunch');

    await fillField('Add an ingredient', 'rice, cucum');
    await pressControl('Add cucumber');
    await pressControl('Save meal');

    await waitFor(() =>
      expect(api.listRecords('meals')[0]?.ingredients).toEqual(['rice', 'cucumber']),
    );
  });

  it.each([
    ['garlic', 'confirmed', 'Garlic · trigger'],
    ['fructans', 'suspected', 'Spaghetti · suspected (fructans)'],
    ['carbonara', 'suspected', 'Carbonara: suspected trigger'],
  ] as const)('points out %s when it is %s', async (name, status, expectedText) => {
    await renderApp({ records: [buildRecord('triggers', { name, status })] });

    await openMealForm('Carbonara');

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('labels a chip that is under test', async () => {
    const trigger = buildRecord('triggers', { name: 'egg', status: 'untested' });
    await renderApp({ records: [trigger, buildRecord('experiments', { triggerId: trigger.id })] });

    await openMealForm('Carbonara');

    expect(await screen.findByText('Egg · under test')).toBeVisible();
  });

  it('shows the result of the linked check', async () => {
    const item = buildCheckItem({ name: 'Risotto', level: 'high', groups: ['mannitol'] });
    const check = buildRecord('fodmap-checks', { items: [item] });
    const meal = buildRecord('meals', { name: 'Risotto', fodmapCheckId: check.id });
    await renderApp({ records: [check, meal] });

    fireEvent.press(await screen.findByHintText('Opens this entry to edit it'));

    expect(await screen.findByRole('button', { name: /From a menu/ })).toHaveTextContent(
      /Mannitol.*High/,
    );
  });
});
