import { test } from '../support';

test('journal', async ({ phone }) => {
  await phone.launchWithAccount();
  await phone.expectText('Nothing logged today');
  await phone.captureScreen('today/empty');

  await phone.pressControl('Flare');
  await phone.pressControl('Severity 6', 'radio');
  await phone.pressControl('Pain', 'checkbox');
  await phone.pressControl('Bloating', 'checkbox');
  await phone.captureScreen('journal/flare');
  await phone.pressControl('Pick a time', 'radio');
  await phone.pressControl('Add stool form');
  await phone.pressControl(/^Stool form 5/, 'radio');
  await phone.pressControl('Add a note');
  await phone.fillField('Note', 'Some blood when I wiped');
  await phone.getText(/^If you have/).scrollIntoViewIfNeeded();
  await phone.captureScreen('journal/flare-red-flag');
  await phone.pressControl('Close');
  await phone.captureScreen('journal/discard');
  await phone.pressControl('Keep editing');
  await phone.pressControl('Save flare');
  await phone.expectText('Flare saved');
  await phone.captureScreen('journal/flare-saved');
  await phone.pressControl('Done');

  await phone.pressControl('Meal');
  await phone.fillField('What did you eat?', 'Chicken and rice');
  await phone.pressControl('Save meal');

  await phone.setAirplaneMode(true);
  await phone.pressControl('Stress');
  await phone.pressControl('Stress level 3', 'radio');
  await phone.captureScreen('journal/stress');
  await phone.pressControl('Save stress');
  await phone.pressControl('Open log');
  await phone.captureScreen('today/log-offline');
  await phone.pressControl('Close log');
  await phone.pressControl('Explore', 'radio');
  await phone.captureScreen('today/explore');
});
