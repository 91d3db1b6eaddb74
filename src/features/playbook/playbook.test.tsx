import { screen, waitFor } from '@testing-library/react-native';

import type { Trigger } from '@/api';

import { buildRecord, fillField, pressControl, renderApp, setClock } from '../../../dev/testing';
import { buildExperiment, TRIGGER_SEVERITIES } from '../../../dev/testing/experiments';

const NAME_LABEL = 'Food, drink or FODMAP group';

beforeEach(() => setClock('2027-01-20T12:00:00Z'));

function renderPlaybook(...triggers: Partial<Trigger>[]) {
  const records = triggers.map((fields) => buildRecord('triggers', fields));
  return renderApp({ path: '/playbook', records });
}

async function addTrigger(name: string) {
  await pressControl('Add a trigger');
  await fillField(NAME_LABEL, name);
  await pressControl('Add to playbook');
}

describe('list', () => {
  it.each([
    [10, TRIGGER_SEVERITIES, /^Experiment: \+2\.5 · /],
    [10, [2, 2, 2, 2, 2, 2, 2], /^Experiment: no change · /],
    [10, [2, 2, 2], 'Experiment: inconclusive'],
    [4, [2, 2, 2], 'Testing now · day 4'],
    [0, [], 'Testing from tomorrow'],
  ])('describes day %i with severities %j', async (dayIndex, severities, expectedText) => {
    const { records } = buildExperiment({ dayIndex, severities });

    await renderApp({ path: '/playbook', records });

    expect(await screen.findByText(expectedText)).toBeVisible();
  });

  it('explains a group by its foods, beside its evidence', async () => {
    await renderPlaybook({ name: 'fructans', fodmapGroup: 'fructans', patternEvidence: '7 of 11' });

    expect(await screen.findByText('Onion, garlic, wheat From your journal')).toBeVisible();
  });

  it('collapses untested triggers until their heading is pressed', async () => {
    await renderPlaybook({ name: 'garlic' }, { name: 'honey', status: 'untested' });
    await screen.findByText('Garlic');
    expect(screen.queryByText('Honey')).toBeNull();

    await pressControl('Untested · 1');

    expect(screen.getByText('Honey')).toBeVisible();
  });
});

describe('adding', () => {
  it('works offline for a free user', async () => {
    const app = await renderPlaybook();
    await screen.findByText('Your playbook is empty');
    app.changeSettings({ isOnline: false });

    await addTrigger("  Nan's crème brûlée ");

    expect(await screen.findByRole('button', { name: /^Nan's crème brûlée/ })).toBeVisible();
  });

  it.each([
    ['ONIONS', 'Your playbook already lists onion as suspected'],
    ['   ', 'Enter a food, a drink or a FODMAP group'],
    ['a'.repeat(201), 'Keep the name to 200 characters'],
  ])('explains invalid name %# and keeps it in the field', async (name, expectedError) => {
    await renderPlaybook({ name: 'onion' });

    await addTrigger(name);

    expect(await screen.findByText(expectedError)).toBeVisible();
    expect(screen.getByLabelText(NAME_LABEL)).toHaveProp('value', name);
  });
});

describe('trigger page', () => {
  it('keeps the note when the status changes', async () => {
    const { api } = await renderPlaybook({ evidence: 'Worse when raw' });

    await pressControl(/^Garlic/);
    await pressControl('Tolerated', 'radio');

    await waitFor(() =>
      expect(api.listRecords('triggers')).toMatchObject([
        { status: 'tolerated', evidence: 'Worse when raw' },
      ]),
    );
  });

  it('stores a cleared note as empty evidence', async () => {
    const { api } = await renderPlaybook({ evidence: 'Worse when raw' });

    await pressControl(/^Garlic/);
    await pressControl('Edit note');
    await fillField('What have you noticed?', '');
    await pressControl('Save note');

    await waitFor(() => expect(api.listRecords('triggers')).toMatchObject([{ evidence: '' }]));
  });

  it('shows pattern evidence from an analysis on another phone', async () => {
    const patternEvidence = 'A flare followed 7 of 11 meals with garlic.';
    await renderPlaybook({ patternEvidence });

    await pressControl(/^Garlic/);

    expect(await screen.findByText(patternEvidence)).toBeVisible();
  });

  it('names the experiments that a removal deletes', async () => {
    const { records } = buildExperiment({ dayIndex: 10, severities: TRIGGER_SEVERITIES });
    const activeExperiment = buildRecord('experiments', { triggerId: records[0]?.id });
    await renderApp({ path: '/playbook', records: [...records, activeExperiment] });

    await pressControl(/^Garlic/);
    await pressControl('Remove from playbook');

    expect(screen.getByText(/its 2 experiments \(in progress now and .*Jan.*\)/)).toBeVisible();
  });

  it('says so when the trigger no longer exists', async () => {
    await renderApp({ path: '/playbook/deleted' });

    expect(await screen.findByText('This is no longer in your playbook')).toBeVisible();
  });
});
