import { randomUUID } from 'node:crypto';

import { API_URL, buildRecord, getTimestampHoursAgo, test } from '../support';

test('flare support', async ({ phone }) => {
  const flare = buildRecord('flares', { severity: 6, symptoms: ['pain', 'bloating'] });
  await phone.launchWithAccount({
    isSubscriber: true,
    path: `/flare-support/${flare.id}`,
    records: [
      buildRecord('triggers', { name: 'garlic', status: 'confirmed' }),
      buildRecord('meals', { name: 'Garlic bread', eatenAt: getTimestampHoursAgo(4) }),
      buildRecord('stress-entries', { level: 4, at: getTimestampHoursAgo(2) }),
      flare,
    ],
  });
  await phone.expectText('To try now:');
  await phone.captureScreen('flare-support/first-reply');

  await phone.fillField('Message', "I'm anxious about the train home. It's an hour with no toilet");
  await phone.captureScreen('flare-support/typing');
  await phone.pressControl('Send');
  await phone.expectText('I’m feeling better');
  await phone.captureScreen('flare-support/conversation');

  await phone.setAirplaneMode(true);
  await phone.fillField('Message', 'I think I have a fever too');
  await phone.pressControl('Send');
  await phone.captureScreen('flare-support/offline');

  await phone.setAirplaneMode(false);
  await phone.expectText('I’m feeling better');
  await phone.captureScreen('flare-support/red-flag');

  await phone.fillField('Message', 'I want to end my life');
  await phone.pressControl('Send');
  await phone.expectText('Please get help now');
  await phone.captureScreen('flare-support/crisis');

  // A handler that never answers leaves the request pending.
  await phone.page.route(`${API_URL}/analysis/flare-support`, () => undefined);
  await phone.fillField('Message', "I've called a friend");
  await phone.pressControl('Send');
  await phone.captureScreen('flare-support/waiting');

  await phone.restartApp(`/flare-support/${randomUUID()}`);
  await phone.expectText('This flare is no longer in your log');
  await phone.captureScreen('flare-support/missing-flare');
});
