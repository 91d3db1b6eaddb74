import { execFileSync } from 'node:child_process';

import { addCalendarDays, getLocalDate } from '@/time/localDate';

import { buildSampleEntries, buildSampleTriggers } from '../../dev/testing/sampleJournal';
import { buildRecord, getTimestampHoursAgo, Phone, test } from '../support';
import { downloadPrintJob, printPages } from '../support/printedPdf';

const today = getLocalDate(new Date());

function buildJournal(dayCount: number) {
  return [
    ...buildSampleEntries(addCalendarDays(today, 1 - dayCount), addCalendarDays(today, -1)),
    ...buildSampleTriggers(today),
    buildRecord('flares', {
      startedAt: getTimestampHoursAgo(150),
      severity: 7,
      note: 'Woke at 3 with cramps. A little blood when I wiped.',
    }),
  ];
}

test('report', async ({ phone }) => {
  await phone.launchWithAccount({ path: '/report', isSubscriber: true, records: buildJournal(30) });
  await phone.expectText('Meals');
  await phone.captureScreen('report/form');
  await phone.pressControl('Create report');
  await phone.getControl('Share PDF').waitFor();
  await phone.captureScreen('report/preview');
  await phone.pressControl('Delete report');
  await phone.captureScreen('report/delete');
  await phone.pressControl('Cancel');
  await phone.pressControl('Back');
  await phone.pressControl('Pick dates', 'radio');
  await phone.fillField('Start date', addCalendarDays(today, -200));
  await phone.captureScreen('report/range-error');
});

test('report states', async ({ phone }) => {
  const range = { from: addCalendarDays(today, -89), to: today };
  const pendingReport = buildRecord('reports', range);
  await phone.launchWithAccount({ path: '/report', isSubscriber: true, records: [pendingReport] });
  await phone.expectText('Nothing logged in this range');
  await phone.captureScreen('report/empty');
  await phone.pressControl(/Not backed up yet/);
  await phone.captureScreen('report/not-uploaded');
  await phone.restartApp('/report/missing');
  await phone.expectText('This report is no longer here');
  await phone.captureScreen('report/missing');
});

test('report on an offline second phone', async ({ phone, browser }) => {
  const account = await phone.launchWithAccount({ path: '/report', isSubscriber: true });
  await phone.pressControl('Create report');
  await downloadPrintJob(account);
  await phone.captureScreen('report/preview-empty');

  const secondPhone = new Phone(await browser.newPage());
  await secondPhone.launchApp(account, { path: '/report' });
  await secondPhone.expectText('Past reports');
  await secondPhone.setAirplaneMode(true);
  await secondPhone.pressControl(/ – /);
  await secondPhone.expectText("You're offline");
  await secondPhone.captureScreen('report/offline');
  await secondPhone.page.close();
});

test('export', async ({ phone }) => {
  await phone.launchWithAccount({ path: '/export' });
  await phone.expectText(/^Your journal is empty/);
  await phone.captureScreen('export/empty');
  await phone.pressControl(/^Everything/, 'radio');
  await phone.captureScreen('export/json');
});

for (const [dayCount, paper] of [
  [30, 'A4'],
  [180, 'US Letter'],
] as const) {
  test(`pages of a ${dayCount}-day report`, async ({ phone, context }) => {
    const records = buildJournal(dayCount);
    const account = await phone.launchWithAccount({ path: '/report', isSubscriber: true, records });
    await phone.pressControl(`${dayCount} days`, 'radio');
    await phone.fillField('Name on the report', 'Sam Okafor');
    await phone.pressControl(paper, 'radio');
    await phone.pressControl('Create report');

    const basePath = `screenshots/report-pages/${dayCount}-days`;
    await printPages(await context.newPage(), await downloadPrintJob(account), `${basePath}.pdf`);
    execFileSync('pdftoppm', ['-png', '-gray', '-r', '110', `${basePath}.pdf`, basePath]);
  });
}
