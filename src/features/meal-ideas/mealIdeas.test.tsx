import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { http, HttpResponse } from 'msw';

import {
  API_URL,
  type AppOptions,
  buildRecord,
  pressControl,
  renderApp,
  setClock,
} from '../../../dev/testing';
import { buildRecipe } from '../../../dev/testing/recipes';

const RECIPES_URL = `${API_URL}/recipes/daily`;
const RECIPES = [
  buildRecipe('Omelette', { mealType: 'breakfast', ingredientNames: ['eggs'] }),
  buildRecipe('Salad A', { mealType: 'lunch', ingredientNames: ['cucumber'] }),
  buildRecipe('Salad B', { mealType: 'lunch', ingredientNames: ['cucumber'] }),
  buildRecipe('Bolognese', { ingredientNames: ['beef mince', 'tomatoes'] }),
];

const prefetchImages = jest.spyOn(Image, 'prefetch').mockResolvedValue(true);

function renderIdeas({ handlers = [], ...options }: AppOptions = {}) {
  return renderApp({
    path: '/meal-ideas',
    isSubscriber: true,
    handlers: [...handlers, http.get(RECIPES_URL, () => HttpResponse.json({ items: RECIPES }))],
    ...options,
  });
}

async function findLunchTitle() {
  return (await screen.findByText(/^Salad/)).props.children;
}

describe('Meal ideas', () => {
  it('shows the paywall to a free user', async () => {
    await renderIdeas({ isSubscriber: false });

    expect(await screen.findByText('Three recipes a day without your triggers.')).toBeVisible();
  });

  it('shows what is left when fewer than three recipes remain', async () => {
    await renderIdeas({ records: [buildRecord('triggers', { name: 'Cucumber' })] });

    expect(await screen.findByText('Few recipes match your triggers')).toBeVisible();
    expect(screen.getByText(/^Two for/)).toBeVisible();
  });

  it('keeps a recipe with a tolerated food', async () => {
    await renderIdeas({ records: [buildRecord('triggers', { name: 'egg', status: 'tolerated' })] });

    expect(await screen.findByText('Omelette')).toBeVisible();
  });

  it("excludes the active experiment's trigger", async () => {
    const trigger = buildRecord('triggers', { name: 'egg', status: 'untested' });
    const experiment = buildRecord('experiments', { triggerId: trigger.id });
    await renderIdeas({ records: [trigger, experiment] });

    await screen.findByText('Bolognese');

    expect(screen.queryByText('Omelette')).toBeNull();
  });

  it('shows the same ideas offline after a restart', async () => {
    setClock('2027-03-01T12:00:00Z');
    const app = await renderIdeas();
    const lunchTitle = await findLunchTitle();

    await app.changeSettings({ isOnline: false });
    app.restartApp();

    expect(await screen.findByText("You're offline")).toBeVisible();
    expect(await findLunchTitle()).toBe(lunchTitle);
  });

  it('shows another recipe on the next day', async () => {
    setClock('2027-03-01T12:00:00Z');
    const app = await renderIdeas();
    const lunchTitle = await findLunchTitle();

    setClock('2027-03-02T12:00:00Z');
    app.restartApp();

    expect(await findLunchTitle()).not.toBe(lunchTitle);
  });

  it('caches the image of every recipe', async () => {
    await renderIdeas();
    await screen.findByText('Omelette');

    const expectedUrls = RECIPES.map((recipe) => API_URL + recipe.imageUrl);
    expect(prefetchImages).toHaveBeenLastCalledWith(expectedUrls, 'disk');
  });

  it.each([RECIPES_URL, `${API_URL}/catalog`])('offers a retry when %s fails', async (url) => {
    const failure = http.get(url, () => new HttpResponse(null, { status: 500 }), { once: true });
    await renderIdeas({ handlers: [failure] });

    await pressControl('Try again');

    expect(await screen.findByText('Omelette')).toBeVisible();
  });
});

describe('Recipe', () => {
  const path = '/meal-ideas/Bolognese';

  it('opens from a meal that was logged from it', async () => {
    await renderIdeas({ path: '/', records: [buildRecord('meals', { recipeId: 'Bolognese' })] });
    fireEvent.press(await screen.findByHintText('Opens this entry to edit it'));

    await pressControl('Open recipe');

    expect(await screen.findByText('Serves 2')).toBeVisible();
  });

  it('ticks an ingredient', async () => {
    await renderIdeas({ path });

    await pressControl(/Tomatoes/, 'checkbox');

    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Tomatoes/);
  });

  it('points out a trigger among the ingredients', async () => {
    await renderIdeas({ path, records: [buildRecord('triggers', { name: 'Tomato' })] });

    expect(await screen.findByText('Its ingredients match tomato in your playbook.')).toBeVisible();
  });

  it('logs a meal without the usual ingredients that the recipe lacks', async () => {
    const { api } = await renderIdeas({ path });

    await pressControl('Log as meal');
    await pressControl('Save meal');

    await waitFor(() =>
      expect(api.listRecords('meals')[0]).toMatchObject({
        source: 'recipe',
        recipeId: 'Bolognese',
        ingredients: ['beef mince', 'tomatoes'],
        excludedIngredients: expect.arrayContaining(['onion']),
      }),
    );
  });
});
