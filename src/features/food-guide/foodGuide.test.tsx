import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { buildFoodIndex, findFood } from '@/features/foods';

import { FOOD_CATEGORIES, listCategoryFoods } from './search/categories';
import { findMatchingAlias, listSearchResults } from './search/searchResults';
import {
  API_URL,
  buildRecord,
  fillField,
  getTimestampHoursAgo,
  pressControl,
  renderApp,
} from '../../../dev/testing';
import { loadTestCatalog } from '../../../dev/testing/catalog';

const SEARCH_LABEL = 'Search foods and dishes';
const index = buildFoodIndex(loadTestCatalog());

function buildMeal(name: string, hourCount: number) {
  return buildRecord('meals', { name, eatenAt: getTimestampHoursAgo(hourCount) });
}

describe('search', () => {
  it('has every food in exactly one category', () => {
    const foods = FOOD_CATEGORIES.flatMap(({ id }) => listCategoryFoods(index, id));

    expect(foods).toHaveLength(index.foods.size);
  });

  it('has a page for every food', () => {
    const foods = [...index.foods.values()];

    expect(foods.filter((food) => findFood(index, food.name) !== food)).toEqual([]);
  });

  it('lists each food that a longer query names', () => {
    const foods = listSearchResults(index, 'salmon with leeks');

    expect(foods.map((food) => food.name)).toEqual(['salmon', 'leek']);
  });

  it('explains a result by the alias that has a word starting with the query', () => {
    const food = { name: 'milk', aliases: ['whole milk', 'leche'] };

    expect(findMatchingAlias(food, 'le')).toBe('leche');
  });

  it('finds a food by its alias offline, after a restart', async () => {
    const app = await renderApp({ path: '/foods' });
    await screen.findByText('Vegetables');
    await app.changeSettings({ isOnline: false });
    app.restartApp();

    await fillField(SEARCH_LABEL, 'scallion');

    expect(await screen.findByText('Matches “scallion”')).toBeVisible();
  });

  it('shows the offline state before the first download', async () => {
    const handlers = [http.get(`${API_URL}/catalog`, () => HttpResponse.error())];
    await renderApp({ path: '/foods', handlers });

    expect(await screen.findByText("You're offline")).toBeVisible();
  });

  it('opens a food from a recent meal', async () => {
    await renderApp({ path: '/foods', records: [buildMeal('Kiwi', 2)] });

    await pressControl('Kiwi');

    expect(await screen.findByText('Low FODMAP')).toBeVisible();
  });

  it('offers to log a food that the catalog lacks', async () => {
    await renderApp({ path: '/foods' });
    await fillField(SEARCH_LABEL, 'xyzzy');

    await pressControl('Log as meal');

    expect(await screen.findByLabelText('What did you eat?')).toHaveDisplayValue('Xyzzy');
  });

  it('filters a category by level', async () => {
    await renderApp({ path: '/foods/categories/fruit' });
    await screen.findByText('Apple');

    await pressControl('Low', 'radio');

    expect(screen.queryByText('Apple')).toBeNull();
  });
});

describe('food page', () => {
  it('shows the smaller serving', async () => {
    await renderApp({ path: '/foods/milk' });

    expect(await screen.findByText('1 tablespoon (20 ml)')).toBeVisible();
  });

  it('points out a trigger in a swap', async () => {
    await renderApp({ path: '/foods/milk', records: [buildRecord('triggers', { name: 'dairy' })] });

    expect(await screen.findByText('Dairy: suspected trigger')).toBeVisible();
  });

  it.each([
    ['garlic', 'In your playbook'],
    ['pesto', 'Usually in this'],
    ['leek', 'Same FODMAP group'],
  ])('relates %s to a garlic trigger', async (name, expectedText) => {
    const trigger = buildRecord('triggers', { name: 'Garlic', fodmapGroup: 'fructans' });
    await renderApp({ path: `/foods/${name}`, records: [trigger] });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('adds the food to the playbook with the chosen status', async () => {
    const { api } = await renderApp({ path: '/foods/leek' });
    await pressControl('Add to playbook');

    await pressControl(/^Tolerated/, 'radio');
    await pressControl('Add as tolerated');

    await waitFor(() =>
      expect(api.listRecords('triggers')).toMatchObject([{ name: 'leek', status: 'tolerated' }]),
    );
  });

  it('counts the meals that a flare followed within 24 hours', async () => {
    const records = [
      ...[1, 10, 26, 28, 90].map((hourCount) => buildMeal('Pesto', hourCount)),
      ...[12, 40, 50, 60, 70, 80].map((hourCount) => buildMeal('Pesto, no garlic', hourCount)),
      buildRecord('flares', { startedAt: getTimestampHoursAgo(3) }),
    ];
    await renderApp({ path: '/foods/garlic', records });

    expect(await screen.findByText('2 of 5')).toBeVisible();
    expect(screen.getByText('1 of 6')).toBeVisible();
  });

  it('includes meals older than 90 days only for all time', async () => {
    const records = [buildMeal('Garlic', 2), buildMeal('Garlic', 400 * 24)];
    await renderApp({ path: '/foods/garlic', records });
    await screen.findByText('In 1 meal');

    await pressControl('All time', 'radio');

    expect(await screen.findByText('In 2 meals')).toBeVisible();
  });
});
