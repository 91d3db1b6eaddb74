import { readFile } from 'node:fs/promises';

import { DISCLAIMER } from '@/features/safety/disclaimer';
import { addCalendarDays, getLocalDate } from '@/time/localDate';

import { buildSampleEntries, buildSampleTriggers } from '../../dev/testing/sampleJournal';
import { buildRecord, expect, Phone, test } from '../support';
import { downloadPrintJob, listOverflowingLines, printPages } from '../support/printedPdf';

const today = getLocalDate(new Date());
const getTimestamp = (dayOffset: number) => `${addCalendarDays(today, dayOffset)}T12:00:00Z`;
const removeSpaces = (text: string) => text.replace(/\s/g, '');

function expectFooters(pages: string[]) {
  pages.forEach((text, index) => {
    expect(text).toContain(DISCLAIMER);
    expect(text).toContain(`Page ${index + 1} of ${pages.length}`);
  });
}

/** The browser's stand-in for the share sheet is a download. */
async function shareFile(phone: Phone, buttonLabel: string): Promise<string> {
  const download = phone.page.waitForEvent('download');
  await phone.pressControl(buttonLabel);
  return readFile(await (await download).path(), 'utf8');
}

test('acceptance 10: a 30-day report lists 10 meals, 3 flares and the experiments, and is shared', async ({
  phone,
  context,
}, testInfo) => {
  const meals = Array.from({ length: 10 }, (_, index) =>
    buildRecord('meals', {
      name: `Crème brûlée ${index + 1}`,
      ingredients: ['cream', 'egg'],
      eatenAt: getTimestamp(index * 3 - 28),
    }),
  );
  const flares = [3, 6, 9].map((severity) =>
    buildRecord('flares', {
      severity,
      note: `<b>Cramps</b> & "wind"`,
      startedAt: getTimestamp(-severity),
    }),
  );
  const olderMeal = buildRecord('meals', { name: 'Paella', eatenAt: getTimestamp(-30) });
  const records = [...meals, ...flares, olderMeal, ...buildSampleTriggers(today)];
  const account = await phone.launchWithAccount({ path: '/report', isSubscriber: true, records });

  await phone.pressControl('Create report');
  await expect(phone.page.frameLocator('iframe').getByText('Crème brûlée 10')).toBeAttached();
  const job = await downloadPrintJob(account);
  expect(await shareFile(phone, 'Share PDF')).toBe(job.html);

  const pages = await printPages(await context.newPage(), job, testInfo.outputPath('report.pdf'));
  const text = pages.join(' ');
  expect(text.match(/(?<=Meal ).*?(?= cream, egg)/g)).toEqual(
    meals.map(({ fields }) => fields.name),
  );
  for (const { fields } of flares) {
    expect(text).toContain(`Flare ${fields.severity}/10 Pain ${fields.note}`);
  }
  expect(text).not.toContain('Paella');
  expect(pages[0]).toContain('3 flares were recorded on 3 of 13 logged days');
  expect(pages[0]).toMatch(/Garlic Trigger \d+ \w+ 2\.0 4\.5 \+2\.5 7 of 7 7 of 7/);
  expectFooters(pages);
});

const LONG_NOTES = [
  { unit: 'Douleur après dîner, très gênée.', separator: ' ', count: 120 },
  { unit: 'Woke again', separator: '\n', count: 130 },
  { unit: '味噌汁を飲んだ後で腹痛', separator: '', count: 300 },
  { unit: 'Ouch😖🍜', separator: '', count: 200 },
  { unit: 'Щи и жаркое', separator: ' ', count: 100 },
  { unit: 'W', separator: '', count: 4000 },
].map(({ unit, separator, count }) => Array(count).fill(unit).join(separator));

for (const paper of ['A4', 'US Letter']) {
  test(`a 180-day report on ${paper} loses no text in any font`, async ({
    phone,
    context,
  }, testInfo) => {
    const flares = LONG_NOTES.map((note, index) =>
      buildRecord('flares', { note, startedAt: getTimestamp(-170 + index * 30) }),
    );
    const entries = buildSampleEntries(addCalendarDays(today, -20), addCalendarDays(today, -1));
    const longName = buildRecord('meals', {
      name: 'Überbackene '.repeat(16),
      eatenAt: getTimestamp(-2),
    });
    const records = [...flares, ...entries, longName, ...buildSampleTriggers(today)];
    const account = await phone.launchWithAccount({ path: '/report', isSubscriber: true, records });
    await phone.pressControl('180 days', 'radio');
    await phone.pressControl(paper, 'radio');
    await phone.pressControl('Create report');
    const job = await downloadPrintJob(account);
    expect(job.height).toBe(paper === 'A4' ? 842 : 792);

    const page = await context.newPage();
    // Liberation Sans has Helvetica's widths, and DejaVu Sans is about 13% wider.
    for (const font of ['Roboto', 'Liberation Sans', 'DejaVu Sans']) {
      const html = job.html.replace('</style>', `body { font-family: '${font}' }</style>`);
      const pages = await printPages(page, { ...job, html }, testInfo.outputPath(`${font}.pdf`));
      expectFooters(pages);
      expect(await listOverflowingLines(page)).toEqual([]);
      const expectedPages = await page.locator('.page').allTextContents();
      expect(pages.map(removeSpaces)).toEqual(expectedPages.map(removeSpaces));
    }
    const noteColumn = await page.locator('.row.shaded > :last-child').allTextContents();
    for (const note of LONG_NOTES) {
      expect(removeSpaces(noteColumn.join(''))).toContain(removeSpaces(note));
    }
  });
}

test('a report made offline has unsent logs, and reaches a second phone', async ({
  phone,
  browser,
}) => {
  const account = await phone.launchWithAccount({ path: '/report', isSubscriber: true });
  await phone.expectText('No reports yet');
  await phone.setAirplaneMode(true);
  await phone.pressControl('Back');
  await phone.pressControl('Stress');
  await phone.pressControl('Stress level 4', 'radio');
  await phone.pressControl('Save stress');
  await expect(phone.getControl('Save stress')).toBeHidden();
  await phone.restartApp('/report');
  await phone.pressControl('Create report');
  expect(await shareFile(phone, 'Share PDF')).toContain('Stress 4/5');

  await phone.setAirplaneMode(false);
  const job = await downloadPrintJob(account);
  const secondPhone = new Phone(await browser.newPage());
  await secondPhone.launchApp(account, { path: '/report' });
  await secondPhone.pressControl(/ – /);
  expect(await shareFile(secondPhone, 'Share PDF')).toBe(job.html);

  await secondPhone.pressControl('Delete report');
  await secondPhone.pressControl('Delete');
  await phone.expectText('This report is no longer here');
  await secondPhone.page.close();
});

test('a free account sees the paywall for a report, and exports its journal', async ({ phone }) => {
  const records = [buildRecord('flares', { note: '=1+1, "très" mal\nall night' })];
  await phone.launchWithAccount({ path: '/report', records });
  await phone.expectText('A PDF of your journal for your next appointment.');
  await expect(phone.getControl('Create report')).toBeHidden();

  await phone.restartApp('/export');
  expect(await shareFile(phone, 'Share CSV')).toContain(`"'=1+1, ""très"" mal\nall night"`);
});
