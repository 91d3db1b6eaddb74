import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { type FodmapCheck, zFoodAnalysisInput } from '@/api';

import {
  API_URL,
  type AppOptions,
  buildRecord,
  fillField,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import { buildCheckItem } from '../../../dev/testing/checkItems';
import type { FakeApi } from '../../../dev/testing/FakeApi';

const RATING_URL = `${API_URL}/analysis/foods`;
const ONION = buildRecord('triggers', { name: 'onion' });
const MENU = {
  items: [buildCheckItem({ name: 'Salmon' }), buildCheckItem({ name: 'Onion soup' })],
};
const RECOGNIZED_PLATE = {
  kind: 'plate' as const,
  items: ['salmon', 'quinoa'].map((name) => buildCheckItem({ name, isConfirmed: false })),
};

/** Rates a name with "onion" as a conflict, and any other as low. */
const ratingHandler = http.post(RATING_URL, async ({ request }) => {
  const conflicts = [{ triggerId: ONION.id, reason: 'Onion is on the menu', isGroupOnly: false }];
  const items = zFoodAnalysisInput
    .parse(await request.json())
    .items.map(({ name }) =>
      buildCheckItem({ name, conflicts: /onion/i.test(name) ? conflicts : [] }),
    );
  return HttpResponse.json({ items });
});
const photoHandler = http.get(`${API_URL}/media/:key`, () => new HttpResponse('photo'));

async function openCheck(fields: Partial<FodmapCheck>, options: AppOptions = {}) {
  const check = buildRecord('fodmap-checks', fields);
  const app = await renderApp({
    path: options.path ?? `/snap-check/${check.id}`,
    isSubscriber: true,
    records: [ONION, check, ...(options.records ?? [])],
    handlers: [...(options.handlers ?? []), ratingHandler, photoHandler],
  });
  return { ...app, checkId: check.id };
}

async function expectStoredItems(api: FakeApi, items: object[]) {
  await waitFor(() => expect(api.listRecords('fodmap-checks')).toMatchObject([{ items }]));
}

describe('a reopened check', () => {
  it('is rated again for the current triggers', async () => {
    await openCheck(MENU);
    expect(await screen.findByText('Onion is on the menu')).toBeVisible();
  });

  it('flags a new trigger when the server is unreachable', async () => {
    await openCheck(MENU, { handlers: [http.post(RATING_URL, () => HttpResponse.error())] });
    expect(await screen.findByText('Matches your trigger “onion”')).toBeVisible();
  });

  it('is rated in batches when it has more than 50 items', async () => {
    const dishes = Array.from({ length: 50 }, (_, index) =>
      buildCheckItem({ name: `Dish ${index}` }),
    );
    await openCheck({ items: [...dishes, buildCheckItem({ name: 'Onion soup' })] });
    expect(await screen.findByText('Onion is on the menu')).toBeVisible();
  });

  it('says so when it has been deleted', async () => {
    await openCheck(MENU, { path: '/snap-check/missing-id' });
    expect(await screen.findByText('This check has been deleted')).toBeVisible();
  });
});

describe('a menu', () => {
  it('stores a corrected dish at the same index', async () => {
    const { api } = await openCheck(MENU);
    await pressControl('Salmon');
    await pressControl('Correct');
    await fillField('Name', ' Salmon with onion ');
    await pressControl('Check this dish');
    await expectStoredItems(api, [
      { name: 'Salmon with onion', conflictsTriggerIds: [ONION.id] },
      { name: 'Onion soup' },
    ]);
  });

  it('stores a typed dish', async () => {
    const { api } = await openCheck({ items: [] });
    await pressControl('Add a dish');
    await fillField('Name', 'Risotto');
    await fillField("What's in it?", 'Peas');
    await pressControl('Check this dish');
    await expectStoredItems(api, [{ name: 'Risotto', description: 'Peas' }]);
  });

  it('refuses a dish with no name', async () => {
    await openCheck(MENU);
    await pressControl('Add a dish');
    await pressControl('Check this dish');
    expect(await screen.findByText('Enter a name')).toBeVisible();
  });

  it('keeps a dish that was typed offline in its form', async () => {
    const { changeSettings } = await openCheck(MENU);
    await pressControl('Add a dish');
    changeSettings({ isOnline: false });
    await fillField('Name', 'Risotto');
    await pressControl('Check this dish');
    await screen.findByText(/You're offline/);
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Risotto');
  });

  it('restores a removed dish at its index on Undo', async () => {
    const { api } = await openCheck(MENU);
    await pressControl('Salmon');
    await pressControl('Remove');
    await expectStoredItems(api, [{ name: 'Onion soup' }]);
    await pressControl('Undo');
    await expectStoredItems(api, [{ name: 'Salmon' }, { name: 'Onion soup' }]);
  });

  it('tells stated ingredients from usual ones', async () => {
    const fields = { ingredients: ['rice', 'garlic'], usualIngredients: ['garlic'] };
    await openCheck(
      { items: [buildCheckItem({ name: 'Rice', ...fields })] },
      { handlers: [http.post(RATING_URL, () => HttpResponse.error())] },
    );
    await pressControl('Rice');
    expect(await screen.findByLabelText('On the menu: rice')).toBeVisible();
    expect(screen.getByLabelText('Usually made with: garlic')).toBeVisible();
  });

  it('logs a dish as a meal that is linked to the check', async () => {
    const { api, checkId } = await openCheck(MENU);
    await pressControl('Salmon');
    await pressControl('Log as meal');
    await pressControl('Save meal');
    const expectedMeal = { name: 'Salmon', source: 'snap', fodmapCheckId: checkId };
    await waitFor(() => expect(api.listRecords('meals')).toMatchObject([expectedMeal]));
  });
});

describe('a plate', () => {
  it('stores only the recognised foods that the user confirms', async () => {
    const { api } = await openCheck(RECOGNIZED_PLATE);
    await pressControl('Remove Quinoa');
    await pressControl('Check 1 food');
    await screen.findByText('This plate looks gentle');
    await expectStoredItems(api, [{ name: 'Salmon' }]);
  });

  it('adds a typed list of foods without repeats', async () => {
    const { api } = await openCheck(RECOGNIZED_PLATE);
    await fillField('Search foods', 'SALMON, peas,');
    await pressControl('Add “SALMON, peas,”');
    await pressControl('Check 3 foods');
    await expectStoredItems(api, [{ name: 'Salmon' }, { name: 'Quinoa' }, { name: 'Peas' }]);
  });

  it('rates a frequent meal as the user makes it', async () => {
    const meal = { name: 'Risotto', ingredients: ['peas'], excludedIngredients: ['garlic'] };
    const { api } = await openCheck({ kind: 'plate' }, { records: [buildRecord('meals', meal)] });
    await pressControl('Risotto', 'checkbox');
    await pressControl('Check 1 food');
    await expectStoredItems(api, [{ name: 'Risotto', description: 'Peas, no garlic' }]);
  });

  it('gives its photo to the meal', async () => {
    const { api } = await openCheck({ ...RECOGNIZED_PLATE, photoKey: 'plate-key' });
    await pressControl('Check 2 foods');
    await pressControl('Log as meal');
    await pressControl('Save meal');
    await waitFor(() =>
      expect(api.listRecords('meals')).toMatchObject([{ photoKey: 'plate-key' }]),
    );
  });
});

describe('past checks', () => {
  it('reopens a check', async () => {
    await openCheck(MENU, { path: '/snap-check/history' });
    await pressControl('Salmon, Onion soup');
    expect(await screen.findByText('1 dish looks gentler')).toBeVisible();
  });

  it('deletes a check', async () => {
    const { api } = await openCheck(MENU, { path: '/snap-check/history' });
    await pressControl(/Delete menu check/);
    await screen.findByText('No checks yet');
    await waitFor(() => expect(api.listRecords('fodmap-checks')).toEqual([]));
  });
});
