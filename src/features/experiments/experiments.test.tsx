import { act, screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';
import { AppState } from 'react-native';

import {
  API_URL,
  type AppOptions,
  fillField,
  pressControl,
  renderApp,
  setClock,
} from '../../../dev/testing';
import {
  buildExperiment,
  type ExperimentOptions,
  TRIGGER_SEVERITIES,
} from '../../../dev/testing/experiments';

const SUMMARY_URL = `${API_URL}/analysis/experiment-summary`;
const SUMMARY = 'This points to garlic as a trigger.';
const COMPLETED = { dayIndex: 8, severities: TRIGGER_SEVERITIES };

const summaryHandler = http.post(SUMMARY_URL, () =>
  HttpResponse.json({ state: 'completed', verdict: 'trigger', summary: SUMMARY }),
);

beforeEach(() => setClock('2027-01-08T12:00:00Z'));

function renderExperiment(experiment: ExperimentOptions, options: AppOptions = {}) {
  return renderApp({
    isSubscriber: true,
    handlers: [summaryHandler],
    ...buildExperiment(experiment),
    ...options,
  });
}

async function answerCheckIn(severity: number) {
  await pressControl(`Severity ${severity}`, 'radio');
  await pressControl('No bowel movement today', 'radio');
  await pressControl('Yes', 'radio');
}

describe('check-in', () => {
  it('stores no bowel movement as a null stoolForm', async () => {
    const { api } = await renderExperiment({ dayIndex: 1 });

    await answerCheckIn(0);
    await pressControl('Save check-in');

    await waitFor(() =>
      expect(api.listRecords('experiment-days')).toMatchObject([
        { dayIndex: 1, phase: 'eliminate', severity: 0, stoolForm: null, adhered: true },
      ]),
    );
  });

  it('keeps its answers over midnight, and says which day they now count for', async () => {
    await renderExperiment({ dayIndex: 1 });
    await answerCheckIn(3);

    setClock('2027-01-09T00:01:00Z');
    const listeners = jest
      .mocked(AppState.addEventListener)
      .mock.calls.map(([, listener]) => listener);
    act(() => listeners.forEach((listener) => listener('active')));

    expect(await screen.findByText(/these answers are for day 2/)).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Severity 3' })).toBeChecked();
  });

  it('explains an unanswered question beside it', async () => {
    await renderExperiment({ dayIndex: 1 });

    await pressControl('Save check-in');

    expect(await screen.findByText('Choose a form, or no bowel movement')).toBeOnTheScreen();
  });

  it('is replaced by a change on the same day', async () => {
    const { api } = await renderExperiment({ dayIndex: 1, severities: [2] });

    await pressControl("Change today's check-in");
    await pressControl('Severity 6', 'radio');
    await pressControl('Save check-in');

    await waitFor(() =>
      expect(api.listRecords('experiment-days')).toMatchObject([{ severity: 6 }]),
    );
  });

  it('names the time at which the day ends after a flight', async () => {
    await renderExperiment({ dayIndex: 1, timeZone: 'Asia/Kathmandu' });

    expect(await screen.findByText(/^Each day ends at (18|6):15/)).toBeOnTheScreen();
  });

  it('cannot be changed after midnight', async () => {
    await renderExperiment(COMPLETED);

    await screen.findByText(SUMMARY);

    expect(screen.queryByText("Change today's check-in")).toBeNull();
  });

  it.each([
    { dayIndex: 4, severity: 8, isOffered: true },
    { dayIndex: 4, severity: 7, isOffered: false },
    { dayIndex: 3, severity: 8, isOffered: false },
  ])(
    'of $severity on day $dayIndex offers to end: $isOffered',
    async ({ dayIndex, severity, isOffered }) => {
      await renderExperiment({ dayIndex, severities: [2, 2] });

      await answerCheckIn(severity);
      await pressControl('Save check-in');
      await screen.findByText('Check-in saved');

      expect(screen.queryByText('End experiment') !== null).toBe(isOffered);
    },
  );

  it('prompts to seek care after saving a note with a red flag', async () => {
    await renderExperiment({ dayIndex: 1 });

    await answerCheckIn(4);
    await pressControl('Add a note');
    await fillField('Note', 'Blood in my stool');
    await pressControl('Save check-in');
    await screen.findByText('Check-in saved');

    expect(screen.getByText(/^If you have/)).toBeOnTheScreen();
  });
});

describe('without a subscription', () => {
  it('ends an active experiment', async () => {
    const { api } = await renderExperiment({ dayIndex: 2 }, { isSubscriber: false });

    await pressControl('End experiment');
    await pressControl('End it');

    await waitFor(() =>
      expect(api.listRecords('experiments')).toMatchObject([{ state: 'abandoned' }]),
    );
  });

  it('asks a subscriber to connect after three days offline', async () => {
    const app = await renderExperiment({ dayIndex: 4, severities: [2, 2, 2, 2, 2, 2] });
    await screen.findByText('Check-in saved');
    app.changeSettings({ isOnline: false });

    setClock('2027-01-11T13:00:00Z');
    app.restartApp();

    expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  });

  it('ends one of two active experiments', async () => {
    const records = ['garlic', 'milk'].flatMap(
      (triggerName) => buildExperiment({ triggerName, dayIndex: 1 }).records,
    );
    await renderApp({ records, path: '/experiments' });

    await pressControl('End milk (day 1 of 7)');
    await pressControl('End it');

    expect(await screen.findByText('Ended early')).toBeOnTheScreen();
    expect(screen.queryByText('Finish or end your current experiment')).toBeNull();
  });
});

describe('outcome', () => {
  it.each([
    ['confirmed', TRIGGER_SEVERITIES],
    ['tolerated', [2, 2, 2, 2, 2, 2, 2]],
    ['suspected', [2, 2, 2, 4, 4, 3, 3]],
  ])(
    'changes only the status, to %s, when %j is added to the playbook',
    async (status, severities) => {
      const { api } = await renderExperiment({ dayIndex: 8, severities });

      await pressControl('Add to playbook');

      await waitFor(() =>
        expect(api.listRecords('triggers')).toMatchObject([{ status, evidence: '' }]),
      );
    },
  );

  it('follows a change to the check-in of day 7', async () => {
    await renderExperiment({ dayIndex: 7, severities: TRIGGER_SEVERITIES });
    await pressControl('Add to playbook');
    await screen.findByText('View in playbook');

    await pressControl("Change today's check-in");
    await pressControl('Severity 0', 'radio');
    await pressControl('Save check-in');

    expect(await screen.findByText('The result for garlic is unclear')).toBeOnTheScreen();
    expect(screen.getByText('Add to playbook')).toBeOnTheScreen();
  });

  it('shows the verdict offline', async () => {
    await renderExperiment(COMPLETED, {
      handlers: [http.post(SUMMARY_URL, () => HttpResponse.error())],
    });

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText('Garlic looks like a trigger')).toBeOnTheScreen();
  });

  it('loads the summary on a retry', async () => {
    const failure = http.post(SUMMARY_URL, () => new HttpResponse(null, { status: 500 }), {
      once: true,
    });
    await renderExperiment(COMPLETED, { handlers: [failure, summaryHandler] });

    await pressControl('Try again');

    expect(await screen.findByText(SUMMARY)).toBeOnTheScreen();
  });

  it('withholds a summary that contradicts the verdict', async () => {
    await renderExperiment({ triggerName: 'beans', dayIndex: 8, severities: Array(7).fill(2) });

    expect(await screen.findByText("The summary didn't load")).toBeOnTheScreen();
    expect(screen.getByText('Beans look well tolerated')).toBeOnTheScreen();
  });

  it('is deleted with its check-ins', async () => {
    const { api } = await renderExperiment(COMPLETED);

    await pressControl('Delete experiment');
    await pressControl('Delete');

    await waitFor(() => expect(api.listRecords('experiment-days')).toEqual([]));
  });
});
