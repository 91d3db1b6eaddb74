import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';
import { http, HttpResponse } from 'msw';

import type { PatternAnalysis, PatternFinding, PatternSubject } from '@/api';

import {
  API_URL,
  type AppOptions,
  buildRecord,
  fillField,
  mockServer,
  pressControl,
  renderApp,
  setClock,
} from '../../../dev/testing';

const PATTERNS_URL = `${API_URL}/analysis/patterns`;

beforeEach(() => setClock('2027-01-20T12:00:00Z'));
afterEach(() => jest.restoreAllMocks());

function buildSubject(name: string): PatternSubject {
  return { kind: 'food', name, label: name, artwork: name, fodmapGroup: null, triggerId: null };
}

function buildFinding(fields: Partial<PatternFinding> = {}): PatternFinding {
  return {
    ...buildSubject('onion'),
    confidence: 'likely',
    proposedStatus: 'suspected',
    exposed: { flareCount: 7, totalCount: 11 },
    unexposed: { flareCount: 9, totalCount: 74 },
    delay: { minHours: 4, maxHours: 9 },
    meals: [],
    indistinguishableFrom: [],
    evidence: 'A flare followed 7 of 11 meals with onion.',
    ...fields,
  };
}

function buildAnalysis(fields: Partial<PatternAnalysis> = {}): PatternAnalysis {
  const noDays = { flareCount: 0, totalCount: 0 };
  return {
    analysedAt: '2027-01-20T12:00:00Z',
    coverage: { firstDate: null, lastDate: null, dayCount: 30, mealCount: 85, flareCount: 12 },
    missingData: [],
    findings: [buildFinding()],
    stress: { status: 'unknown', highStressDays: noDays, otherDays: noDays, message: 'Log stress' },
    toleratedFoods: [],
    nextExperiment: null,
    ...fields,
  };
}

async function renderAndRefresh(fields: Partial<PatternAnalysis> = {}, options: AppOptions = {}) {
  const handlers = [http.post(PATTERNS_URL, () => HttpResponse.json(buildAnalysis(fields)))];
  const app = await renderApp({ path: '/playbook', isSubscriber: true, handlers, ...options });
  await pressControl('Refresh patterns');
  return app;
}

describe('refresh', () => {
  it('shows a free user the paywall, and runs after the purchase', async () => {
    await renderAndRefresh({}, { isSubscriber: false });

    await pressControl('Get Lovage Plus');

    expect(await screen.findByText('Onion stands out')).toBeVisible();
  });

  it('requests no analysis when the sync before it fails', async () => {
    await renderAndRefresh();
    await screen.findByText('Onion stands out');
    const respondWithAnalysis = jest.fn(() => HttpResponse.json(buildAnalysis()));
    mockServer.use(
      http.get(`${API_URL}/sync`, () => HttpResponse.json({}, { status: 500 })),
      http.post(PATTERNS_URL, respondWithAnalysis),
    );

    await pressControl('Refresh patterns');

    expect(await screen.findByText("Couldn't refresh patterns")).toBeVisible();
    expect(respondWithAnalysis).not.toHaveBeenCalled();
  });

  it('pulls the evidence that the analysis wrote', async () => {
    const { api } = await renderApp({ path: '/playbook', isSubscriber: true });
    mockServer.use(
      http.post(PATTERNS_URL, () => {
        api.storeRecord(buildRecord('triggers', { patternEvidence: '7 of 11' }));
        return HttpResponse.json(buildAnalysis());
      }),
    );

    await pressControl('Refresh patterns');

    expect(await screen.findByText('From your journal')).toBeVisible();
  });

  it('keeps the last result and its date offline, after a restart', async () => {
    const app = await renderAndRefresh();
    await screen.findByText('Onion stands out');
    app.changeSettings({ isOnline: false });

    app.restartApp();
    await pressControl('Refresh patterns');

    expect(await screen.findByText("You're offline")).toBeVisible();
    expect(screen.getByText('Onion stands out')).toBeVisible();
    expect(screen.getByText(/^Updated today/)).toBeVisible();
  });
});

describe('finding', () => {
  it('shows its counts, delay and confidence', async () => {
    await renderAndRefresh({ findings: [buildFinding({ confidence: 'possible' })] });

    expect(await screen.findByLabelText('Flare after meals with onion: 7 of 11')).toBeVisible();
    expect(screen.getByLabelText('After other meals: 9 of 74')).toBeVisible();
    expect(screen.getByText('Usually 4–9 hours later')).toBeVisible();
    expect(screen.getByText('Possible link')).toBeVisible();
  });

  it('is featured ahead of a stronger one that is already confirmed', async () => {
    const records = [buildRecord('triggers', { name: 'garlic', status: 'confirmed' })];

    await renderAndRefresh(
      { findings: [buildFinding({ name: 'garlic' }), buildFinding()] },
      { records },
    );

    expect(await screen.findByText('Onion stands out')).toBeVisible();
  });

  it('changes the status of an existing trigger only when the user asks', async () => {
    const fields = { name: 'Onions', evidence: 'Fine when cooked' };
    const records = [buildRecord('triggers', { ...fields, status: 'tolerated' })];
    const { api } = await renderAndRefresh({}, { records });
    await screen.findByText('Onion stands out');
    expect(screen.getByText('Tolerated')).toBeVisible();

    await pressControl('Mark as suspected');

    await waitFor(() =>
      expect(api.listRecords('triggers')).toMatchObject([{ ...fields, status: 'suspected' }]),
    );
  });

  it('opens a new experiment in one tap, for a new untested trigger', async () => {
    const pushRoute = jest.spyOn(router, 'push').mockImplementation();
    const { api } = await renderAndRefresh();

    await pressControl('Test onion');

    await waitFor(() =>
      expect(api.listRecords('triggers')).toMatchObject([{ status: 'untested' }]),
    );
    const params = { triggerId: api.listRecords('triggers')[0]?.id };
    expect(pushRoute).toHaveBeenCalledWith({ pathname: '/experiments/new', params });
  });

  it('lists the foods that it cannot be told apart from', async () => {
    const indistinguishableFrom = [buildSubject('garlic')];
    await renderAndRefresh({ findings: [buildFinding({ indistinguishableFrom })] });

    await pressControl(/^Onion stands out/);

    expect(await screen.findByText('Hard to tell apart from')).toBeVisible();
    expect(screen.getByText('Garlic')).toBeVisible();
  });

  it('lets the user edit a meal behind it', async () => {
    const meal = buildRecord('meals', { name: 'Onion tart', eatenAt: '2027-01-18T12:00:00Z' });
    const meals = [{ mealId: meal.id, flareId: null }];
    await renderAndRefresh({ findings: [buildFinding({ meals })] }, { records: [meal] });

    await pressControl(/^Onion stands out/);
    await pressControl(/^Onion tart/);
    await fillField('What did you eat?', "Nan's tart");
    await pressControl('Save meal');

    expect(await screen.findByText("Nan's tart")).toBeVisible();
  });

  it('says so when the meals behind it were deleted', async () => {
    const meals = [{ mealId: buildRecord('meals').id, flareId: null }];
    await renderAndRefresh({ findings: [buildFinding({ meals })] });

    await pressControl(/^Onion stands out/);

    expect(await screen.findByText('These meals are no longer in your journal.')).toBeVisible();
  });
});

describe('results', () => {
  const options = { path: '/patterns' };

  it('say what is missing with too little data', async () => {
    const message = 'Log 9 more meals.';
    await renderAndRefresh(
      { findings: [], missingData: [{ kind: 'meals', count: 6, requiredCount: 15, message }] },
      options,
    );

    expect(await screen.findByText(message)).toBeVisible();
    expect(screen.queryByText('No food stands out')).toBeNull();
  });

  it('say when no food stands out', async () => {
    await renderAndRefresh({ findings: [] }, options);

    expect(await screen.findByText('No food stands out')).toBeVisible();
  });

  it('show a link with stress without offering to test it', async () => {
    const stress = {
      status: 'likely',
      highStressDays: { flareCount: 6, totalCount: 8 },
      otherDays: { flareCount: 3, totalCount: 22 },
      message: '',
    } as const;
    const findings = [buildFinding({ kind: 'stress', name: 'stress', delay: null })];
    await renderAndRefresh({ findings, stress }, options);

    expect(await screen.findByLabelText('Flare on high-stress days: 6 of 8')).toBeVisible();
    expect(screen.queryByText('Test stress')).toBeNull();
  });

  it('list the foods often eaten without trouble', async () => {
    const rice = {
      ...buildSubject('rice'),
      counts: { flareCount: 1, totalCount: 20 },
      delay: { minHours: 1, maxHours: 8 },
    };
    await renderAndRefresh({ toleratedFoods: [rice] }, options);

    expect(await screen.findByText('No flare after 19 of 20 meals')).toBeVisible();
  });

  it('offer the most useful next experiment', async () => {
    const nextExperiment = { ...buildSubject('milk'), reason: 'Only a test can tell.' };
    await renderAndRefresh({ nextExperiment }, options);

    expect(await screen.findByRole('button', { name: 'Test milk' })).toBeVisible();
  });
});
