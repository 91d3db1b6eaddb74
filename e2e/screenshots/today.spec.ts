import demoAccounts from '../../dev/demo-accounts.json';
import { API_URL, buildRecord, getTimestampHoursAgo, test, TestAccount } from '../support';

const LONG_NAME =
  'Slow-roasted shoulder of lamb with rosemary potatoes, glazed carrots and mint sauce';

const buildLogs = () =>
  [0, 24, 48].map((hourCount) =>
    buildRecord('meals', { name: LONG_NAME, eatenAt: getTimestampHoursAgo(hourCount) }),
  );

test('Today of the demo subscriber', async ({ phone }) => {
  const { email, password } = demoAccounts.find((account) => account.isSubscriber);
  await phone.launchApp(await TestAccount.signIn(email, password));
  await phone.expectText('How this works');
  await phone.captureScreen('today/subscriber');

  await phone.pressControl('Today');
  await phone.fillField('Date', getTimestampHoursAgo(24 * 9).slice(0, 10));
  await phone.captureScreen('today/open-a-day');
  await phone.pressControl('Done');
  await phone.pressControl('Open log');
  await phone.captureScreen('today/past-day');
});

test('Today of a free account', async ({ phone }) => {
  await phone.launchWithAccount({ records: buildLogs() });
  await phone.expectText('Unlock with Plus');
  await phone.pressControl(`Log ${LONG_NAME}`);
  await phone.captureScreen('today/locked-long-text');
});

test('Today before the risk time', async ({ phone }) => {
  const records = [buildRecord('profiles', { riskTime: '23:59' }), ...buildLogs()];
  await phone.launchWithAccount({ records, isSubscriber: true });
  await phone.expectText(/^Ready at/);
  await phone.setAirplaneMode(true);
  await phone.captureScreen('today/waiting-offline');
});

test('Today before the catalog is downloaded', async ({ phone, page }) => {
  await page.route(`${API_URL}/catalog*`, (route) => route.abort());
  await phone.launchWithAccount({ records: buildLogs(), isSubscriber: true });
  await phone.expectText('Connect once');
  await phone.captureScreen('today/no-catalog');
});

test('first pull and unknown link', async ({ phone, page }) => {
  await page.route(`${API_URL}/sync*`, () => undefined);
  await phone.launchWithAccount();
  await phone.expectText('Getting your journal ready');
  await phone.captureScreen('shell/first-pull');
  await phone.setAirplaneMode(true);
  await phone.captureScreen('shell/first-pull-offline');
  await phone.restartApp('/unknown');
  await phone.expectText('Go back');
  await phone.captureScreen('shell/not-found');
});
