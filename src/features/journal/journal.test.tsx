import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import {
  API_URL,
  buildRecord,
  fillField,
  pressControl,
  renderApp,
  setClock,
} from '../../../dev/testing';

beforeEach(() => setClock('2027-01-08T12:00:00Z'));

async function logFlare(note?: string) {
  await pressControl('Flare');
  await pressControl('Severity 6', 'radio');
  await pressControl('Bloating', 'checkbox');
  if (note) {
    await pressControl('Add a note');
    await fillField('Note', note);
  }
  await pressControl('Save flare');
}

describe('flare', () => {
  it('is saved in four taps', async () => {
    const { api } = await renderApp();

    await logFlare();

    await waitFor(() =>
      expect(api.listRecords('flares')).toMatchObject([{ severity: 6, symptoms: ['bloating'] }]),
    );
  });

  it('is confirmed with an offer of toilets for a free user', async () => {
    await renderApp();

    await logFlare();

    expect(await screen.findByText('Flare saved')).toBeVisible();
    expect(screen.getByText('Find a toilet')).toBeVisible();
  });

  it('prompts for medical care offline when its note has a red flag', async () => {
    const app = await renderApp();
    await screen.findByText('Nothing logged today');
    app.changeSettings({ isOnline: false });

    await logFlare('There was blood in my stool');

    await screen.findByText('Flare saved');
    expect(screen.getByText(/^If you have/)).toBeVisible();
  });

  it('needs a severity', async () => {
    await renderApp();

    await pressControl('Flare');
    await pressControl('Save flare');

    expect(await screen.findByText('Choose a number from 1 to 10')).toBeVisible();
  });

  it('keeps accents, emoji, commas and line breaks in its note', async () => {
    const { api } = await renderApp();

    await logFlare('Après crème, 🍮\nthen worse');

    await waitFor(() =>
      expect(api.listRecords('flares')[0]?.note).toBe('Après crème, 🍮\nthen worse'),
    );
  });
});

describe('stress', () => {
  async function openStressForm() {
    await pressControl('Stress');
    await pressControl('Stress level 4', 'radio');
  }

  it('is saved in three taps', async () => {
    await renderApp();

    await openStressForm();
    await pressControl('Save stress');

    expect(await screen.findByText('Stress · 4 of 5')).toBeVisible();
  });

  it('is saved once after a double tap', async () => {
    await renderApp();
    await openStressForm();

    const button = screen.getByRole('button', { name: 'Save stress' });
    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findAllByText('Stress · 4 of 5')).toHaveLength(1);
  });

  it('refuses a future time', async () => {
    await renderApp();
    await openStressForm();

    await pressControl('Pick a time', 'radio');
    await fillField('Time', '12:30');
    await pressControl('Save stress');

    expect(await screen.findByText("Choose a time that isn't in the future")).toBeVisible();
  });

  it('is backdated to the day that is open', async () => {
    const { api } = await renderApp({ path: '/?date=2027-01-05' });

    await openStressForm();
    await pressControl('Save stress');

    await waitFor(() => expect(api.listRecords('stress-entries')[0]?.at).toMatch(/^2027-01-05/));
  });

  it('links to its day when it is saved on another one', async () => {
    await renderApp();
    await openStressForm();
    await pressControl('Pick a time', 'radio');
    await fillField('Date', '2027-01-05');
    await pressControl('Save stress');

    await pressControl('View');

    expect(await screen.findByText("Tuesday's log")).toBeVisible();
  });

  it('asks before an edited form closes', async () => {
    await renderApp();
    await openStressForm();

    await pressControl('Close');

    expect(await screen.findByText('Discard changes?')).toBeVisible();
  });

  it('is marked as unsent while offline', async () => {
    const app = await renderApp();
    await openStressForm();

    app.changeSettings({ isOnline: false });
    await pressControl('Save stress');

    expect(await screen.findByText('Not sent yet')).toBeVisible();
  });

  it('is marked as failed when the server refuses it', async () => {
    const refusal = http.put(
      `${API_URL}/stress-entries/:id`,
      () => new HttpResponse(null, { status: 422 }),
    );
    await renderApp({ handlers: [refusal] });

    await openStressForm();
    await pressControl('Save stress');

    expect(await screen.findByText("Couldn't send")).toBeVisible();
  });
});

describe('log entry', () => {
  it('stays on the date at which it was made in another zone', async () => {
    const meal = buildRecord('meals', { eatenAt: '2026-05-26T13:00:00Z', utcOffsetMinutes: 720 });

    await renderApp({ records: [meal], path: '/?date=2026-05-27' });

    expect(await screen.findByText('1 meal · no flares')).toBeVisible();
  });

  it('keeps its offset when its time is edited in another zone', async () => {
    const entry = buildRecord('stress-entries', {
      at: '2026-05-26T13:00:00Z',
      utcOffsetMinutes: 720,
    });
    const { api } = await renderApp({ records: [entry], path: '/?date=2026-05-27' });

    await pressControl(/^Stress · 3/);
    await fillField('Time', '08:00');
    await pressControl('Save stress');

    const expected = { at: '2026-05-26T20:00:00.000Z', utcOffsetMinutes: 720 };
    await waitFor(() => expect(api.listRecords('stress-entries')).toMatchObject([expected]));
  });

  it('does not repeat its name as its only ingredient', async () => {
    await renderApp({
      records: [buildRecord('meals', { name: 'Orange', ingredients: ['orange'] })],
    });

    expect(await screen.findByRole('button', { name: /^Orange/ })).not.toHaveTextContent(
      /Orange.*Orange/,
    );
  });

  it('is marked only if it has a photo', async () => {
    await renderApp({ records: [buildRecord('meals', { photoKey: 'key' }), buildRecord('meals')] });

    expect(await screen.findAllByLabelText('With a photo')).toHaveLength(1);
  });

  it('is marked while its photo is waiting to be uploaded', async () => {
    const app = await renderApp();
    await pressControl('Meal');
    await fillField('What did you eat?', 'Lunch');
    await pressControl('Gallery');
    await screen.findByText('Remove photo');

    app.changeSettings({ isOnline: false });
    await pressControl('Save meal');

    expect(await screen.findByLabelText('With a photo')).toBeOnTheScreen();
  });

  it('comes back when its deletion is undone', async () => {
    await renderApp({ records: [buildRecord('flares')] });
    await pressControl(/^Flare · 5/);
    await pressControl('Delete flare');
    await screen.findByText('Nothing logged today');

    await pressControl('Undo');

    expect(await screen.findByText('Flare · 5 of 10')).toBeVisible();
  });
});
