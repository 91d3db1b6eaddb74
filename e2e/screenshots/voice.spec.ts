import { type Phone, test } from '../support';
import { holdRecordButton, recordTranscript } from '../support/voice';

async function recordAgain(phone: Phone) {
  await phone.pressControl('Record again');
  await phone.pressControl('Discard');
}

test('voice', async ({ phone }) => {
  await phone.launchWithAccount();
  await phone.pressControl('Voice');
  await phone.captureScreen('voice/ready');

  await recordTranscript(phone, '');
  await phone.captureScreen('voice/no-speech');

  await holdRecordButton(phone, "I had pizza two hours ago and now I'm bloated, about a 6");
  await phone.captureScreen('voice/recording');
  await phone.page.mouse.up();
  await phone.expectText('Log both');
  await phone.captureScreen('voice/meal-and-flare');

  await phone.fillField('What you said', 'Not a great morning');
  await phone.pressControl('Continue');
  await phone.expectText('Is this a meal or a flare?');
  await phone.captureScreen('voice/unclear');

  await recordAgain(phone);
  await phone.changeSettings({ speechTranscript: 'Bad cramps', speechFailure: 'interrupted' });
  await phone.pressControl('Start recording');
  await phone.expectText('Recording interrupted');
  await phone.captureScreen('voice/interrupted');

  await phone.setAirplaneMode(true);
  await phone.pressControl('Continue');
  await phone.captureScreen('voice/offline');

  await phone.setAirplaneMode(false);
  await phone.pressControl('Try again');
  await phone.expectText('Log a flare');
  await phone.captureScreen('voice/draft');
});

test('voice at the time limit', async ({ phone }) => {
  const speechTranscript = 'I had porridge with banana and then a coffee on the train. '.repeat(20);
  await phone.launchWithAccount({ settings: { speechTranscript } });
  await phone.pressControl('Voice');
  await phone.pressControl('Start recording');
  await phone.getText(/^\d s left$/).waitFor({ timeout: 90_000 });
  await phone.captureScreen('voice/long-recording');
  await phone.expectText('Recording stops at 60 seconds');
  await phone.captureScreen('voice/time-limit');
});

test('voice without the permission', async ({ phone }) => {
  await phone.launchWithAccount({ settings: { permissionAnswer: 'denied' } });
  await phone.pressControl('Voice');
  await phone.captureScreen('voice/denied');
  await phone.pressControl('Close');
  await phone.captureScreen('voice/hidden-tile');
});
