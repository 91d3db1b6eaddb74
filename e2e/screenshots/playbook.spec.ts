import type { Trigger } from '@/api';

import { buildExperiment, TRIGGER_SEVERITIES } from '../../dev/testing/experiments';
import { API_URL, buildRecord, test } from '../support';
import { buildOnionDiary } from '../support/onionDiary';

function buildTestedTrigger(fields: Partial<Trigger>, dayIndex: number, severities: number[]) {
  const [trigger, ...experimentRecords] = buildExperiment({ dayIndex, severities }).records;
  return [buildRecord('triggers', { id: trigger?.id, ...fields }), ...experimentRecords];
}

function buildPlaybook() {
  const garlic = {
    status: 'confirmed',
    fodmapGroup: 'fructans',
    evidence: 'Garlic-infused oil is fine. Raw is the worst, even a little in a dressing.',
  } as const;
  const groups = (['gos', 'fructose', 'sorbitol', 'mannitol'] as const).map((name) =>
    buildRecord('triggers', { name, fodmapGroup: name, status: 'untested' }),
  );
  return [
    ...groups,
    ...buildTestedTrigger({ name: 'apple', status: 'tolerated' }, 30, [2, 2, 2, 2, 2, 2, 2]),
    ...buildTestedTrigger(garlic, 14, TRIGGER_SEVERITIES),
    ...buildTestedTrigger({ name: 'milk', fodmapGroup: 'lactose' }, 4, [2, 3, 2]),
  ];
}

test('playbook with patterns', async ({ phone }) => {
  const records = [...buildOnionDiary(), ...buildPlaybook()];
  await phone.launchWithAccount({ path: '/playbook', records, isSubscriber: true });
  await phone.pressControl('Refresh patterns');
  await phone.expectText('Onion stands out');
  await phone.captureScreen('playbook/list');

  await phone.pressControl(/^Garlic/);
  await phone.captureScreen('playbook/trigger');
  await phone.pressControl('Remove from playbook');
  await phone.captureScreen('playbook/remove');
  await phone.pressControl('Cancel');
  await phone.pressControl('Back');
  await phone.pressControl(/^Untested/);
  await phone.pressControl(/^Sorbitol/);
  await phone.captureScreen('playbook/group');
  await phone.pressControl('Add a note');
  await phone.captureScreen('playbook/note');
  await phone.pressControl('Close');
  await phone.pressControl('Back');

  await phone.pressControl('Full results');
  await phone.captureScreen('patterns/results');
  await phone.getControl('How this works').scrollIntoViewIfNeeded();
  await phone.setAirplaneMode(true);
  await phone.pressControl('Refresh patterns');
  await phone.expectText("You're offline");
  await phone.captureScreen('patterns/results-end-offline');
  await phone.pressControl(/^Onion stands out/);
  await phone.captureScreen('patterns/finding');
  await phone.getControl('How this works').scrollIntoViewIfNeeded();
  await phone.captureScreen('patterns/finding-meals');

  await phone.pressControl('Mark as suspected');
  await phone.pressControl('Back');
  await phone.pressControl('Back');
  await phone.captureScreen('playbook/list-suspected');
  await phone.pressControl('Onion From your journal');
  await phone.captureScreen('playbook/trigger-with-pattern');
});

test('playbook of a free user', async ({ phone }) => {
  await phone.launchWithAccount({ path: '/playbook' });
  await phone.expectText('Your playbook is empty');
  await phone.captureScreen('playbook/empty-locked');

  const longName = "The mushroom and blue cheese pie from the café by my grandmother's old flat";
  await phone.pressControl('Add a trigger');
  await phone.captureScreen('playbook/add');
  await phone.fillField('Food, drink or FODMAP group', longName);
  await phone.pressControl('Add to playbook');
  await phone.pressControl('Add a trigger');
  await phone.fillField('Food, drink or FODMAP group', longName);
  await phone.pressControl('Add to playbook');
  await phone.captureScreen('playbook/add-duplicate');
  await phone.pressControl('Close');
  await phone.pressControl('Discard');
  await phone.pressControl(/^The mushroom/);
  await phone.captureScreen('playbook/trigger-long-name');

  await phone.restartApp('/playbook/deleted');
  await phone.expectText('This is no longer in your playbook');
  await phone.captureScreen('playbook/trigger-missing');
});

test('patterns without a finding', async ({ phone }) => {
  const account = await phone.launchWithAccount({ path: '/patterns', isSubscriber: true });
  await phone.page.route(
    `${API_URL}/analysis/patterns`,
    (route) =>
      route.fulfill({ status: 500, json: {}, headers: { 'Access-Control-Allow-Origin': '*' } }),
    { times: 1 },
  );
  await phone.pressControl('Refresh patterns');
  await phone.expectText("Couldn't refresh patterns");
  await phone.captureScreen('patterns/empty-failed');

  const diary = buildOnionDiary().map((record) =>
    record.collection === 'meals'
      ? { ...record, fields: { ...record.fields, name: 'Rice', ingredients: [] } }
      : record,
  );
  await account.putRecords(diary.slice(0, 13));
  await phone.pressControl('Refresh patterns');
  await phone.expectText('Not enough data yet');
  await phone.captureScreen('patterns/missing-data');

  await account.putRecords(diary.slice(13));
  await phone.pressControl('Refresh patterns');
  await phone.expectText('No food stands out');
  await phone.captureScreen('patterns/nothing-found');
});
