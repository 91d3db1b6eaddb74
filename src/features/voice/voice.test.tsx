import { focusManager } from '@tanstack/react-query';
import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import type { FlareDraft, MealDraft, VoiceDrafts, VoiceInput } from '@/api';

import type { FakeSettings } from '../../../dev/fakes/fakeSettings';
import { API_URL, fillField, pressControl, renderApp, setClock } from '../../../dev/testing';

const MEAL: MealDraft = {
  name: 'burrito',
  eatenAt: '2027-01-07T20:00:00Z',
  ingredients: ['burrito'],
  excludedIngredients: ['beans'],
};
const FLARE: FlareDraft = {
  startedAt: '2027-01-08T11:00:00Z',
  severity: 6,
  symptoms: ['bloating'],
  stoolForm: null,
};
const DRAFTS_BY_TRANSCRIPT: Record<string, VoiceDrafts> = {
  'a burrito': { intent: 'meal', meal: MEAL, flare: null },
  'a burrito, and I have a fever': { intent: 'meal', meal: MEAL, flare: null },
  bloated: { intent: 'flare', meal: null, flare: FLARE },
  'a burrito, now bloated': { intent: 'unclear', meal: MEAL, flare: FLARE },
  'is this working': { intent: 'unclear', meal: null, flare: null },
};

const analysisHandler = http.post<never, VoiceInput>(
  `${API_URL}/analysis/voice`,
  async ({ request }) => {
    const drafts = DRAFTS_BY_TRANSCRIPT[(await request.json()).transcript];
    return drafts ? HttpResponse.json(drafts) : new HttpResponse(null, { status: 500 });
  },
);

async function openVoiceLog(settings: Partial<FakeSettings>) {
  const app = await renderApp({ settings, handlers: [analysisHandler] });
  await pressControl('Voice');
  return app;
}

function findButton(name: string) {
  return screen.findByRole('button', { name });
}

async function holdRecordButton(durationMs = 1000) {
  const button = await findButton('Start recording');
  const releaseTime = Date.now() + durationMs;
  await fireEventAsync(button, 'pressIn');
  jest.setSystemTime(releaseTime);
  await fireEventAsync.press(button);
}

async function recordTranscript(speechTranscript: string, { isOnline = true } = {}) {
  const app = await openVoiceLog({ speechTranscript });
  app.changeSettings({ isOnline });
  await holdRecordButton();
  return app;
}

beforeEach(() => setClock('2027-01-08T12:00:00Z'));

describe('recording', () => {
  it('continues after a tap, and shows the words as they arrive', async () => {
    await openVoiceLog({ speechTranscript: 'a burrito' });

    await holdRecordButton(0);

    expect(await screen.findByText('a burrito')).toBeVisible();
    expect(screen.getByText('Tap to finish')).toBeVisible();
  });

  it("starts and ends with a screen reader's activation", async () => {
    await openVoiceLog({ speechTranscript: 'a burrito' });

    await pressControl('Start recording');
    await pressControl('Finish recording');

    expect(await screen.findByText('Log a meal')).toBeVisible();
  });

  it('says so when there was no speech', async () => {
    await recordTranscript('');

    expect(await screen.findByText("Didn't hear anything")).toBeVisible();
  });

  it('keeps the words before an interruption', async () => {
    await openVoiceLog({ speechTranscript: 'a burrito', speechFailure: 'interrupted' });

    await holdRecordButton();

    expect(await screen.findByText('Recording interrupted')).toBeVisible();
    expect(screen.getByLabelText('What you said')).toHaveDisplayValue('a burrito');
  });
});

describe('draft', () => {
  it('is saved as a meal with the source voice', async () => {
    const { api } = await recordTranscript('a burrito');

    await pressControl('Save meal');

    const ingredients = expect.arrayContaining(MEAL.ingredients);
    const expectedMeal = { ...MEAL, name: 'Burrito', ingredients, source: 'voice' };
    await waitFor(() => expect(api.listRecords('meals')).toMatchObject([expectedMeal]));
  });

  it('is saved as a flare with the transcript as its note', async () => {
    const { api } = await recordTranscript('bloated');

    await pressControl('Save flare');

    const expectedFlare = { ...FLARE, note: 'Bloated', source: 'voice' };
    await waitFor(() => expect(api.listRecords('flares')).toMatchObject([expectedFlare]));
  });

  it('is not saved unless it is confirmed', async () => {
    const app = await recordTranscript('a burrito');
    await screen.findByText('Log a meal');

    app.restartApp();

    expect(await screen.findByText('Nothing logged today')).toBeVisible();
  });

  it.each([
    ['a burrito', 'Log a meal'],
    ['bloated', 'Log a flare'],
  ])('of "%s" is not discarded without a confirmation', async (transcript, formTitle) => {
    await recordTranscript(transcript);
    await screen.findByText(formTitle);

    await pressControl('Close');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });

  it('needs a choice when the intent is unclear', async () => {
    await recordTranscript('is this working');

    expect(await screen.findByText('Is this a meal or a flare?')).toBeVisible();
  });

  it('can be saved as a meal and then as a flare', async () => {
    const { api } = await recordTranscript('a burrito, now bloated');

    await pressControl('Log both');
    await pressControl('Save meal');
    await pressControl('Save flare');

    await waitFor(() => expect(api.listRecords('flares')).toHaveLength(1));
    expect(api.listRecords('meals')).toHaveLength(1);
  });

  it('prompts for medical care when a meal is spoken with a red flag', async () => {
    await recordTranscript('a burrito, and I have a fever');

    expect(await screen.findByText(/^If you have/)).toBeVisible();
  });
});

describe('failed analysis', () => {
  it('keeps the transcript while offline', async () => {
    await recordTranscript('a burrito', { isOnline: false });

    expect(await screen.findByLabelText('What you said')).toHaveDisplayValue('a burrito');
    expect(screen.getByText("You're offline")).toBeVisible();
  });

  it('can be retried', async () => {
    const app = await recordTranscript('a burrito', { isOnline: false });
    await screen.findByLabelText('What you said');

    app.changeSettings({ isOnline: true });
    await pressControl('Try again');

    expect(await screen.findByLabelText('What did you eat?')).toHaveDisplayValue('Burrito');
  });

  it('can be repeated with a corrected transcript', async () => {
    await recordTranscript('floated');
    await screen.findByText("Couldn't make a draft");

    await fillField('What you said', 'bloated');
    await pressControl('Continue');

    expect(await screen.findByRole('checkbox', { name: 'Bloating' })).toBeChecked();
  });

  it('passes the transcript to the chosen form', async () => {
    await recordTranscript('a burrito', { isOnline: false });

    await pressControl(/^Log as a meal/);

    expect(await screen.findByLabelText('What did you eat?')).toHaveDisplayValue('A burrito');
  });
});

describe('denied permission', () => {
  it("offers the system's settings as soon as it is denied", async () => {
    await openVoiceLog({ permissionAnswer: 'denied' });

    expect(await findButton('Open settings')).toBeVisible();
  });

  it('replaces the Voice tile with a link to Settings', async () => {
    await renderApp({ settings: { microphonePermission: 'denied' } });

    expect(await screen.findByText('Voice needs the microphone')).toBeVisible();
    expect(screen.queryByText('Voice')).toBeNull();
  });

  it('is checked again on return to the foreground', async () => {
    const app = await renderApp({ settings: { microphonePermission: 'denied' } });
    await screen.findByText('Voice needs the microphone');

    act(() => focusManager.setFocused(false));
    app.changeSettings({ microphonePermission: 'granted' });
    act(() => focusManager.setFocused(true));

    expect(await findButton('Voice')).toBeVisible();
  });
});
