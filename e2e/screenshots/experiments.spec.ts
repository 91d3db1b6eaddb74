import {
  buildExperiment,
  type ExperimentOptions,
  TRIGGER_SEVERITIES,
} from '../../dev/testing/experiments';
import { buildRecord, getTimestampHoursAgo, test } from '../support';

const LONG_NAME =
  "Grandma's slow-cooked Sunday special with the secret sauce and all the trimmings";

test('starting an experiment', async ({ phone }) => {
  const records = [
    buildRecord('triggers', { name: 'garlic' }),
    buildRecord('triggers', { name: 'lactose', fodmapGroup: 'lactose' }),
  ];
  await phone.launchWithAccount({ isSubscriber: true, path: '/experiments', records });
  await phone.expectText('Test one food in 7 days');
  await phone.captureScreen('experiments/start-0-empty');

  await phone.pressControl('Start new');
  await phone.pressControl(/^Garlic/, 'radio');
  await phone.captureScreen('experiments/start-1-food');
  await phone.pressControl('Continue');
  await phone.pressControl(/^I'm allergic/, 'checkbox');
  await phone.captureScreen('experiments/start-2-safety');
  await phone.pressControl('Continue');
  await phone.captureScreen('experiments/start-3-unsafe');
  await phone.pressControl('Choose another food');
  await phone.fillField('Type a food', 'oni');
  await phone.pressControl('Onion', 'radio');
  await phone.captureScreen('experiments/start-4-search');
  await phone.pressControl('Continue');
  await phone.pressControl("I'm pregnant", 'checkbox');
  await phone.pressControl('Continue');
  await phone.captureScreen('experiments/start-5-caution');
  await phone.pressControl('I understand');
  await phone.pressControl(/^Tomorrow/, 'radio');
  await phone.captureScreen('experiments/start-6-day');
  await phone.pressControl('Continue');
  await phone.captureScreen('experiments/start-7-plan');
  await phone.pressControl('Start experiment');
  await phone.expectText('Eat as usual today');
  await phone.captureScreen('experiments/start-8-tomorrow');
  await phone.pressControl('Done');
  await phone.pressControl('Start new');
  await phone.captureScreen('experiments/start-9-blocked');
});

test('a day of an experiment', async ({ phone }) => {
  const { records, path } = buildExperiment({
    triggerName: 'milk',
    dayIndex: 4,
    severities: [2, 1, 2],
  });
  const account = await phone.launchWithAccount({ isSubscriber: true, records });
  await phone.expectText(/250 ml/);
  await phone.captureScreen('experiments/day-0-today');
  await phone.pressControl(/^Milk · Day 4/);
  await phone.pressControl('Save check-in');
  await phone.captureScreen('experiments/day-1-errors');
  await phone.pressControl('Severity 5', 'radio');
  await phone.pressControl(/^Stool form 5/, 'radio');
  await phone.pressControl('Yes', 'radio');
  await phone.captureScreen('experiments/day-2-check-in');
  await phone.pressControl('Save check-in');
  await phone.expectText('Check-in saved');
  await phone.captureScreen('experiments/day-3-saved');
  await phone.pressControl("Change today's check-in");
  await phone.pressControl('Severity 9', 'radio');
  await phone.pressControl('Add a note');
  await phone.fillField('Note', 'Cramps all evening, and a fever');
  await phone.pressControl('Save check-in');
  await phone.expectText('Check-in saved');
  await phone.captureScreen('experiments/day-4-severe');
  await phone.pressControl('Plan and options');
  await phone.expectText('Your plan');
  await phone.captureScreen('experiments/day-5-plan');

  await account.sendRequest('POST', '/dev/entitlement', { active: false });
  await phone.restartApp(path);
  await phone.expectText('Check-ins need Lovage Plus');
  await phone.captureScreen('experiments/day-6-locked');
});

test('experiments from two phones', async ({ phone }) => {
  const account = await phone.launchWithAccount({ isSubscriber: true, path: '/experiments/new' });
  await phone.fillField('Type a food', LONG_NAME);
  await phone.setAirplaneMode(true);
  await account.putRecords(buildExperiment({ dayIndex: 3, severities: [2] }).records);
  await phone.pressControl(LONG_NAME, 'radio');
  await phone.pressControl('Continue');
  await phone.pressControl('None of these', 'checkbox');
  await phone.pressControl('Continue');
  await phone.pressControl('Continue');
  await phone.pressControl('Start experiment');
  await phone.expectText('How was your gut today?');
  await phone.captureScreen('experiments/day-7-long-name');
  await phone.setAirplaneMode(false);
  await phone.restartApp('/experiments');
  await phone.expectText('Finish or end your current experiment');
  await phone.captureScreen('experiments/day-8-conflict');
  await phone.pressControl(/^End grandma/);
  await phone.pressControl('End it');
  await phone.expectText('Ended early');
  await phone.pressControl(/^Garlic · Day 3/);
  await phone.expectText('How was your gut today?');
  await phone.captureScreen('experiments/day-9-missed');
});

const OUTCOMES: Record<string, ExperimentOptions> = {
  trigger: {
    dayIndex: 8,
    severities: TRIGGER_SEVERITIES,
    checkInFields: { 4: { stoolForm: 6, note: 'Bloated by mid-afternoon' }, 5: { stoolForm: 6 } },
  },
  tolerated: { triggerName: 'apples', dayIndex: 20, severities: [1, 0, 2, 2, null, 1, 0] },
  unclear: {
    triggerName: 'coffee',
    dayIndex: 30,
    severities: [3, 4, 3, 10, 7, 4, 3],
    checkInFields: { 2: { adhered: false }, 6: { adhered: false } },
  },
  inconclusive: { triggerName: 'onion', dayIndex: 40, severities: [2, 3, 2] },
};

test('outcomes', async ({ phone }) => {
  const past = Object.entries(OUTCOMES).map(([name, options]) => ({
    name,
    ...buildExperiment(options),
  }));
  const active = buildExperiment({ triggerName: 'lactose', dayIndex: 3, severities: [3, 2] });
  const records = [
    buildRecord('stress-entries', { at: getTimestampHoursAgo(72), level: 2 }),
    ...[...past, active].flatMap((experiment) => experiment.records),
  ];
  await phone.launchWithAccount({ isSubscriber: true, path: '/experiments', records });
  await phone.expectText('Past');
  await phone.captureScreen('experiments/outcome-list');
  await phone.pressControl(/^Lactose/);
  await phone.pressControl('Plan and options');
  await phone.pressControl('End experiment');
  await phone.captureScreen('experiments/outcome-end-dialog');
  await phone.pressControl('End it');
  await phone.expectText('Your lactose experiment ended early');
  await phone.captureScreen('experiments/outcome-ended');

  for (const { name, path } of past.reverse()) {
    await phone.restartApp(path);
    await phone.expectText('What happened');
    await phone.captureScreen(`experiments/outcome-${name}`);
  }
  await phone.getText('Day 4').scrollIntoViewIfNeeded();
  await phone.captureScreen('experiments/outcome-trigger-days');

  await phone.restartApp('/experiments/unknown');
  await phone.expectText('This experiment was deleted');
  await phone.captureScreen('experiments/outcome-deleted');
});

test('finishing an experiment offline', async ({ phone }) => {
  const experiment = buildExperiment({ dayIndex: 7, severities: TRIGGER_SEVERITIES.slice(0, 6) });
  await phone.launchWithAccount({ isSubscriber: true, ...experiment });
  await phone.expectText(/Also look out for/);
  await phone.setAirplaneMode(true);
  await phone.pressControl('Severity 4', 'radio');
  await phone.pressControl('No bowel movement today', 'radio');
  await phone.pressControl('Yes', 'radio');
  await phone.pressControl('Save check-in');
  await phone.expectText("You're offline");
  await phone.captureScreen('experiments/finish-0-offline');
  await phone.pressControl('Back');
  await phone.expectText('Your result is ready.');
  await phone.captureScreen('experiments/finish-1-today');
  await phone.pressControl(/^Garlic · Finished/);
  await phone.pressControl('Add to playbook');
  await phone.expectText('View in playbook');
  await phone.captureScreen('experiments/finish-2-added');
  await phone.pressControl('View in playbook');
  await phone.captureScreen('experiments/finish-3-playbook');
});

test.describe('after a flight', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('check-in', async ({ phone }) => {
    await phone.launchWithAccount({ isSubscriber: true, ...buildExperiment({ dayIndex: 1 }) });
    await phone.expectText(/^Each day ends at/);
    await phone.captureScreen('experiments/after-flight');
  });
});
