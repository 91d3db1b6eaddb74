import { expect, test } from '../support';
import { recordTranscript } from '../support/voice';

test.use({ timezoneId: 'Asia/Kathmandu' });

test("a spoken meal is saved, once confirmed, at the speaker's local time", async ({ phone }) => {
  const account = await phone.launchWithAccount();
  await phone.pressControl('Voice');

  await recordTranscript(phone, 'I had a burrito without beans last night at 8');
  await phone.expectText('Log a meal');
  expect(await account.listRecords('meals')).toEqual([]);
  await phone.pressControl('Save meal');

  await expect
    .poll(() => account.listRecords('meals'))
    .toMatchObject([
      {
        name: expect.stringMatching(/^Burrito/),
        source: 'voice',
        excludedIngredients: ['beans'],
        // 20:00 at UTC+05:45.
        eatenAt: expect.stringContaining('T14:15:00'),
        utcOffsetMinutes: 345,
      },
    ]);
});

test('a meal and a flare in one recording are saved in turn', async ({ phone }) => {
  const account = await phone.launchWithAccount();
  await phone.pressControl('Voice');

  await recordTranscript(phone, "I ate pizza two hours ago and now I'm bloated, about a 6");
  await phone.pressControl('Log both');
  await phone.pressControl('Save meal');
  await phone.pressControl('Save flare');

  await expect
    .poll(() => account.listRecords('flares'))
    .toMatchObject([{ source: 'voice', severity: 6, symptoms: ['bloating'] }]);
  expect(await account.listRecords('meals')).toMatchObject([{ name: 'Pizza', source: 'voice' }]);
});

test('a transcript recorded offline is corrected and read after reconnecting', async ({
  phone,
}) => {
  await phone.launchWithAccount();
  await phone.pressControl('Voice');
  await phone.setAirplaneMode(true);
  await recordTranscript(phone, 'really floated');

  await phone.fillField('What you said', 'really bloated');
  await phone.setAirplaneMode(false);
  await phone.pressControl('Continue');

  await expect(phone.getControl('Bloating', 'checkbox')).toBeChecked();
});

test('one tap starts a recording and the next one ends it', async ({ phone }) => {
  await phone.launchWithAccount({
    settings: { speechTranscript: 'Bloated, about a 6' },
  });
  await phone.pressControl('Voice');

  await phone.pressControl('Start recording');
  await phone.expectText('Bloated, about a 6');
  await phone.pressControl('Finish recording');

  await expect(phone.getControl('Severity 6', 'radio')).toBeChecked();
});

test('a draft with no spoken time starts at Now', async ({ phone }) => {
  await phone.launchWithAccount();
  await phone.pressControl('Voice');

  await recordTranscript(phone, 'I had a banana');

  await expect(phone.getControl('Now', 'radio')).toBeChecked();
});

test('denying the microphone hides the Voice tile', async ({ phone }) => {
  await phone.launchWithAccount({ settings: { permissionAnswer: 'denied' } });

  await phone.pressControl('Voice');
  await phone.pressControl('Close');

  await phone.expectText('Voice needs the microphone');
  await expect(phone.getControl('Voice')).toBeHidden();
});
