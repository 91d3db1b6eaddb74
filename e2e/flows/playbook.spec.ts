import { buildRecord, expect, test } from '../support';
import { buildOnionDiary } from '../support/onionDiary';

test('a free user adds a trigger and edits its status and note', async ({ phone }) => {
  const account = await phone.launchWithAccount({ path: '/playbook' });

  await phone.pressControl('Add a trigger');
  await phone.fillField('Food, drink or FODMAP group', 'garl');
  await phone.pressControl('Garlic', 'radio');
  await phone.pressControl('Add to playbook');
  await phone.pressControl('Garlic Not tested yet');
  await phone.pressControl('Confirmed', 'radio');
  await phone.pressControl('Add a note');
  await phone.fillField('What have you noticed?', 'Worse when raw');
  await phone.pressControl('Save note');
  await phone.pressControl('Back');

  await expect(phone.getControl('Garlic Worse when raw')).toBeVisible();
  await expect
    .poll(() => account.listRecords('triggers'))
    .toMatchObject([
      { name: 'Garlic', fodmapGroup: 'fructans', status: 'confirmed', evidence: 'Worse when raw' },
    ]);
});

test('removing a trigger removes its experiment from the server', async ({ phone }) => {
  const trigger = buildRecord('triggers');
  const records = [trigger, buildRecord('experiments', { triggerId: trigger.id })];
  const account = await phone.launchWithAccount({ path: '/playbook', records });

  await phone.pressControl(/^Garlic/);
  await phone.pressControl('Remove from playbook');
  await phone.pressControl('Remove');

  await phone.expectText('Your playbook is empty');
  await expect.poll(() => account.listRecords('experiments')).toEqual([]);
});

test('an obvious trigger gives a finding that one tap marks as suspected', async ({ phone }) => {
  const records = buildOnionDiary();
  const account = await phone.launchWithAccount({ path: '/playbook', records, isSubscriber: true });

  await phone.pressControl('Refresh patterns');
  await phone.expectText('Onion stands out');
  await phone.expectText('12 of 12');
  await phone.pressControl('Mark as suspected');

  await expect(phone.getControl('Onion From your journal')).toBeVisible();
  await expect
    .poll(() => account.listRecords('triggers'))
    .toMatchObject([{ name: 'onion', status: 'suspected' }]);
});
