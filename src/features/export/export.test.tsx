import { screen, waitFor } from '@testing-library/react-native';
import { parse } from 'papaparse';

import { COLLECTION_NAMES } from '@/sync';

import { buildJournalCsv } from './journalCsv';
import { decodeDataUri } from '../../../dev/fakes/dataUris';
import { buildRecord, pressControl, renderApp } from '../../../dev/testing';

function buildFlareCsv(fields, decimalSeparator = '.') {
  const record = buildRecord('flares', fields).fields;
  const entry = { collection: 'flares', record, timestamp: record.startedAt };
  return buildJournalCsv([entry], decimalSeparator);
}

const parseRows = (csv) => parse(csv, { header: true }).data;

async function readSharedFile({ sharing }) {
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  const [file] = sharing.shareFile.mock.lastCall;
  return { ...file, text: Buffer.from(decodeDataUri(file.uri)).toString() };
}

describe('buildJournalCsv', () => {
  it('keeps commas, quotes, line breaks, accents and emoji', () => {
    const note = 'Crème, "fraîche";\nthen 🍜 拉麺';
    expect(parseRows(buildFlareCsv({ note }))).toMatchObject([{ Note: note }]);
  });

  it.each(['=1+1', '+1', '-1', '@SUM(A1)', '=1+1\nsecond line', '\t=1+1'])(
    'keeps the note %j as text',
    (note) => {
      expect(parseRows(buildFlareCsv({ note }))).toMatchObject([{ Note: `'${note}` }]);
    },
  );

  it('starts with a byte order mark', () => {
    expect(buildFlareCsv({})).toMatch(/^\ufeffDate,Time,/);
  });

  it('uses semicolons when decimalSeparator is a comma', () => {
    expect(buildFlareCsv({}, ',')).toContain('Date;Time;');
  });

  it.each([
    [345, { Date: '2026-05-28', Time: '01:45', 'Time zone': 'UTC+05:45' }],
    [-210, { Date: '2026-05-27', Time: '16:30', 'Time zone': 'UTC-03:30' }],
  ])('writes the wall-clock time at utcOffsetMinutes %i', (utcOffsetMinutes, expectedRow) => {
    const csv = buildFlareCsv({ startedAt: '2026-05-27T20:00:00Z', utcOffsetMinutes });
    expect(parseRows(csv)).toMatchObject([expectedRow]);
  });
});

describe('ExportScreen', () => {
  const records = [
    buildRecord('stress-entries', { at: '2026-05-03T09:00:00Z', level: 4 }),
    buildRecord('meals', { eatenAt: '2021-05-01T09:00:00Z', ingredients: ['oats', 'milk'] }),
    buildRecord('flares', { startedAt: '2026-05-02T09:00:00Z', severity: 7 }),
    buildRecord('triggers'),
  ];

  it('shares the whole journal in date order, offline and without a subscription', async () => {
    const { services, changeSettings } = await renderApp({ path: '/export', records });
    await screen.findByText('Take a copy');
    changeSettings({ isOnline: false });
    await pressControl('Share CSV');

    expect(parseRows((await readSharedFile(services)).text)).toMatchObject([
      { Type: 'Meal', Meal: 'Porridge', Ingredients: 'oats, milk' },
      { Type: 'Flare', 'Severity (1-10)': '7', Symptoms: 'Pain' },
      { Type: 'Stress', 'Stress (1-5)': '4' },
    ]);
  });

  async function shareJson() {
    const { api, services } = await renderApp({ path: '/export', records });
    await pressControl(/^Everything/, 'radio');
    await pressControl('Share JSON');
    return { api, json: (await readSharedFile(services)).text };
  }

  it('shares every collection as JSON', async () => {
    const { json } = await shareJson();
    expect(Object.keys(JSON.parse(json).records)).toEqual(COLLECTION_NAMES);
  });

  it("writes JSON records in the API's shape", async () => {
    const { api, json } = await shareJson();
    expect(JSON.parse(json).records.triggers).toEqual(api.listRecords('triggers'));
  });

  it('omits the session token from the JSON', async () => {
    const { api, json } = await shareJson();
    expect(json).not.toContain(api.session.token);
  });

  it('confirms a saved file', async () => {
    await renderApp({ path: '/export', records });
    await pressControl('Save to a folder');
    expect(await screen.findByText('File saved')).toBeVisible();
  });

  it('reports a failed save', async () => {
    const { services } = await renderApp({ path: '/export', records });
    services.sharing.saveFile.mockRejectedValue(new Error('read-only directory'));
    await pressControl('Save to a folder');
    expect(await screen.findByText(/^Couldn't save the file/)).toBeVisible();
  });

  it('disables the CSV of an empty journal', async () => {
    await renderApp({ path: '/export' });
    await screen.findByText(/^Your journal is empty/);
    expect(screen.getByRole('button', { name: 'Share CSV' })).toBeDisabled();
  });
});
