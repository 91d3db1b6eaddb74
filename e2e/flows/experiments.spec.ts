import { addCalendarDays, getLocalDate } from '@/time/localDate';

import { buildExperiment, TRIGGER_SEVERITIES } from '../../dev/testing/experiments';
import { expect, type Phone, test } from '../support';

async function startExperiment(phone: Phone, food: string) {
  await phone.fillField('Type a food', food);
  await phone.pressControl(food, 'radio');
  await phone.pressControl('Continue');
  await phone.pressControl('None of these', 'checkbox');
  await phone.pressControl('Continue');
  await phone.pressControl(/^Today/, 'radio');
  await phone.pressControl('Continue');
  await phone.pressControl('Start experiment');
}

async function saveCheckIn(phone: Phone, severity: number) {
  await phone.pressControl(`Severity ${severity}`, 'radio');
  await phone.pressControl(/^Stool form 4/, 'radio');
  await phone.pressControl('Yes', 'radio');
  await phone.pressControl('Save check-in');
}

test('acceptance 2: a second experiment is blocked on day 3 of the first', async ({ phone }) => {
  const { records } = buildExperiment({ dayIndex: 3, severities: [2, 2] });
  await phone.launchWithAccount({ isSubscriber: true, records });

  await phone.pressControl('Explore', 'radio');
  await phone.pressControl('Experiments');
  await phone.pressControl('Start new');

  await phone.expectText('Finish or end your current experiment');
});

test('acceptance 3: a trigger verdict is added to the playbook as confirmed', async ({ phone }) => {
  const { records } = buildExperiment({ dayIndex: 8, severities: TRIGGER_SEVERITIES });
  const account = await phone.launchWithAccount({ isSubscriber: true, records });

  await phone.pressControl(/^Garlic · Finished/);
  await phone.expectText('Garlic looks like a trigger');
  await phone.expectText('+2.5');
  await phone.pressControl('Add to playbook');

  await expect.poll(() => account.listRecords('triggers')).toMatchObject([{ status: 'confirmed' }]);
  await phone.pressControl('Back');
  await phone.expectText('Nothing logged today');
  await expect(phone.getText('Your result is ready.')).toBeHidden();
});

test('acceptance 4: an experiment with no check-in on days 4 and 5 is inconclusive', async ({
  phone,
}) => {
  const { records } = buildExperiment({ dayIndex: 8, severities: [2, 2, 2, null, null, 4, 4] });
  const account = await phone.launchWithAccount({
    isSubscriber: true,
    records,
    path: '/experiments',
  });

  await phone.pressControl(/^Garlic.*Inconclusive$/);

  await phone.expectText('Your garlic experiment was inconclusive');
  await phone.expectText(/^Days 4 and 5 have no check-in/);
  expect(await account.listRecords('experiments')).toMatchObject([
    { state: 'inconclusive', verdict: null },
  ]);
});

test('seven daily check-ins lead to a verdict in the playbook', async ({ phone, page }) => {
  test.slow();
  // Day 7 is the real date, so that the server's clock agrees with the phone's at the end.
  const endDate = getLocalDate(new Date());
  const setDay = (dayIndex: number) =>
    page.clock.setSystemTime(`${addCalendarDays(endDate, dayIndex - 7)}T12:00:00Z`);
  await setDay(1);
  const account = await phone.launchWithAccount({ isSubscriber: true, path: '/experiments' });
  await phone.pressControl('Start new');
  await startExperiment(phone, 'Garlic');
  await phone.expectText('Leave out garlic today');

  for (const [index, severity] of TRIGGER_SEVERITIES.entries()) {
    await setDay(index + 1);
    await phone.restartApp();
    await phone.pressControl(new RegExp(`^Garlic · Day ${index + 1} of 7`));
    await saveCheckIn(phone, severity);
    await phone.expectText("Change today's check-in");
  }

  await phone.expectText('Garlic looks like a trigger');
  await phone.expectText(/Days 4 and 5 were your hardest, just after garlic came back/);
  expect(await account.listRecords('experiments')).toMatchObject([
    { state: 'completed', verdict: 'trigger' },
  ]);
  await phone.pressControl('Add to playbook');
  await phone.pressControl('View in playbook');
  await phone.expectText('Confirmed');
});

test('an experiment started offline syncs once the one from another phone ends', async ({
  phone,
}) => {
  const account = await phone.launchWithAccount({ isSubscriber: true, path: '/experiments/new' });
  await phone.expectText('What would you like to test?');
  await phone.setAirplaneMode(true);
  await startExperiment(phone, 'Milk');
  await saveCheckIn(phone, 3);
  await account.putRecords(buildExperiment({ triggerName: 'garlic', dayIndex: 1 }).records);

  await phone.setAirplaneMode(false);
  await phone.expectText('Finish or end your current experiment');
  await phone.pressControl(/^End garlic/);
  await phone.pressControl('End it');

  await expect.poll(() => account.listRecords('experiment-days')).toMatchObject([{ severity: 3 }]);
});
