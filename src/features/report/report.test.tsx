import { screen, waitFor } from '@testing-library/react-native';
import { http, HttpResponse } from 'msw';

import { decodeDataUri } from '../../../dev/fakes/dataUris';
import { parseFakePdf } from '../../../dev/fakes/fakePrint';
import {
  API_URL,
  buildRecord,
  fillField,
  pressControl,
  renderApp,
  setClock,
} from '../../../dev/testing';

const openReports = (options = {}) =>
  renderApp({ path: '/report', isSubscriber: true, ...options });

async function sharePdf({ sharing }) {
  await pressControl('Share PDF');
  await waitFor(() => expect(sharing.shareFile).toHaveBeenCalled());
  await screen.findByRole('button', { name: 'Share PDF', busy: false });
  return sharing.shareFile.mock.lastCall[0];
}

beforeEach(() => setClock('2026-06-30T12:00:00Z'));

describe('creating a report', () => {
  it('prints only the last 30 days by default', async () => {
    const records = [
      buildRecord('meals', { name: 'Risotto', eatenAt: '2026-06-01T00:00:00Z' }),
      buildRecord('meals', { name: 'Paella', eatenAt: '2026-05-31T23:59:00Z' }),
    ];
    const { services } = await openReports({ records });
    await pressControl('Create report');

    const file = await sharePdf(services);
    const { html } = parseFakePdf(decodeDataUri(file.uri));
    expect(html).toContain('Risotto');
    expect(html).not.toContain('Paella');
  });

  it('names the file after its date range', async () => {
    const { services } = await openReports();
    await pressControl('Create report');

    expect((await sharePdf(services)).name).toBe('lovage-report-2026-06-01-to-2026-06-30.pdf');
  });

  it.each([
    ['Start date', '2026-01-01', 'A report covers up to 180 days. This range has 181.'],
    ['End date', '2026-05-01', "The start date can't be after the end date."],
    ['End date', '2026-07-01', "The end date can't be in the future."],
  ])('refuses a %s of %s', async (label, date, expectedMessage) => {
    await openReports();
    await pressControl('Pick dates', 'radio');
    await fillField(label, date);
    expect(screen.getByText(expectedMessage)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Create report' })).toBeDisabled();
  });

  it('says that a range is empty', async () => {
    await openReports();
    expect(await screen.findByText('Nothing logged in this range')).toBeVisible();
  });

  it('stores no report when printing fails', async () => {
    const print = { printToPdf: () => Promise.reject(new Error('no space left')) };
    await openReports({ services: { print } });
    await pressControl('Create report');
    expect(await screen.findByText(/^Couldn't create the report/)).toBeVisible();
    expect(screen.getByText('No reports yet')).toBeVisible();
  });

  it("deletes the print service's temporary file", async () => {
    const pdf = { uri: 'data:application/pdf;base64,JVBERi0=', delete: jest.fn() };
    await openReports({ services: { print: { printToPdf: async () => pdf } } });
    await pressControl('Create report');
    await screen.findByLabelText('Report preview');
    expect(pdf.delete).toHaveBeenCalled();
  });
});

describe("another phone's report", () => {
  function openReport(pdfKey, getResponse = () => new HttpResponse('%PDF-1.4')) {
    const report = buildRecord('reports', { pdfKey });
    const handlers = [http.get(`${API_URL}/media/${pdfKey}`, getResponse)];
    return openReports({ path: `/report/${report.id}`, records: [report], handlers });
  }

  it('shares the downloaded PDF', async () => {
    const { services } = await openReport('key');
    const { uri } = await sharePdf(services);
    expect(Buffer.from(decodeDataUri(uri)).toString()).toBe('%PDF-1.4');
  });

  it('retries a failed download', async () => {
    let status = 500;
    await openReport('key', () => new HttpResponse('%PDF-1.4', { status }));
    await screen.findByText("That didn't load");
    status = 200;
    await pressControl('Try again');
    expect(await screen.findByLabelText('Report preview')).toBeVisible();
  });

  it('explains a PDF that is not uploaded yet', async () => {
    await openReport(null);
    expect(await screen.findByText('Not backed up yet')).toBeVisible();
  });

  it('is deleted on the server after a confirmation', async () => {
    const { api } = await openReport('key');
    await pressControl('Delete report');
    await pressControl('Delete');
    expect(await screen.findByText('No reports yet')).toBeVisible();
    await waitFor(() => expect(api.listRecords('reports')).toEqual([]));
  });
});
