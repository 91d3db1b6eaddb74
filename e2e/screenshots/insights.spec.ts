import { test } from '../support';
import { buildOnionDiary } from '../support/onionDiary';

test('insights', async ({ phone }) => {
  const account = await phone.launchWithAccount({ path: '/insights' });
  await phone.expectText('Nothing logged this week');
  await phone.captureScreen('insights/empty');

  await account.putRecords(buildOnionDiary());
  await phone.pressControl('Previous week');
  await phone.captureScreen('insights/week');
  await phone.getControl(/^Sunday/).scrollIntoViewIfNeeded();
  await phone.captureScreen('insights/week-days');

  await phone.pressControl('Month', 'radio');
  await phone.captureScreen('insights/month');
  await phone.pressControl('Previous month');
  await phone.captureScreen('insights/previous-month');
  await phone.getText(/^Highest stress/).scrollIntoViewIfNeeded();
  await phone.captureScreen('insights/month-charts');
});
