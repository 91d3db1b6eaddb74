import { API_URL, buildRecord, expect, getTimestampHoursAgo, type Phone, test } from '../support';

const CLINICIAN_LINE = /please see a clinician\.$/;

async function openConversation(phone: Phone) {
  const flare = buildRecord('flares');
  const path = `/flare-support/${flare.id}`;
  const account = await phone.launchWithAccount({ isSubscriber: true, records: [flare], path });
  await phone.expectText(CLINICIAN_LINE);
  return account;
}

async function sendMessage(phone: Phone, text: string) {
  await phone.fillField('Message', text);
  await phone.pressControl('Send');
}

test('the first reply to a new flare names a recent meal with a trigger', async ({ phone }) => {
  await phone.launchWithAccount({
    isSubscriber: true,
    records: [
      buildRecord('triggers', { name: 'garlic', status: 'confirmed' }),
      buildRecord('meals', { name: 'Garlic bread', eatenAt: getTimestampHoursAgo(3) }),
    ],
  });
  await phone.pressControl('Flare');
  await phone.pressControl('Severity 6', 'radio');
  await phone.pressControl('Bloating', 'checkbox');
  await phone.pressControl('Save flare');

  await phone.pressControl(/^Flare Support/);

  await phone.expectText(/bloating at 6 out of 10/);
  await phone.expectText(/^Garlic bread, 3 hours before/);
});

test('a retry after a lost response stores the message once', async ({ phone }) => {
  const account = await openConversation(phone);
  await phone.page.route(
    `${API_URL}/analysis/flare-support`,
    async (route) => {
      await phone.setAirplaneMode(true);
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await sendMessage(phone, 'I feel anxious');
  await phone.expectText("You're offline");

  await phone.setAirplaneMode(false);

  await expect(phone.page.getByText(CLINICIAN_LINE)).toHaveCount(2);
  expect(await account.listRecords('flare-support-messages')).toHaveLength(3);
});

test('a reply to a red flag is scrolled to its prompt', async ({ phone }) => {
  await phone.page.setViewportSize({ width: 320, height: 568 });
  await openConversation(phone);

  await sendMessage(phone, 'I have cramps and there is blood in my stool');

  await expect(phone.page.getByText(CLINICIAN_LINE)).toHaveCount(2);
  await expect(phone.getText(/^If you have blood/)).toBeInViewport({ ratio: 1 });
});

test('the toilet shortcut stays in reach as the conversation grows', async ({ phone }) => {
  await openConversation(phone);
  await phone.pressControl('Why now?');
  await expect(phone.page.getByText(CLINICIAN_LINE)).toHaveCount(2);

  await expect(phone.getControl('Toilets')).toBeInViewport();
  await phone.pressControl('Toilets');

  await expect(phone.page).toHaveURL('/toilets');
});

test('a mention of self-harm offers a call to each crisis line', async ({ phone }) => {
  const flare = buildRecord('flares');
  const path = `/flare-support/${flare.id}`;
  await phone.launchWithAccount({ isSubscriber: true, path, records: [flare] });

  await phone.fillField('Message', 'I want to end my life');
  await phone.pressControl('Send');

  await expect(phone.page.getByRole('button', { name: /Call \d/ })).toHaveCount(3);
});
