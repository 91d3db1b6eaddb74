import { randomUUID } from 'node:crypto';

import { API_URL, buildRecord, test } from '../support';
import { renderBlurredMenu, renderPlatePhoto } from '../support/photos';

const LAUNCH_OPTIONS = { isSubscriber: true, path: '/snap-check' };

function buildTriggers() {
  return [
    buildRecord('triggers', { name: 'onion' }),
    buildRecord('triggers', { name: 'garlic', status: 'confirmed' }),
  ];
}

test('menu check', async ({ phone }) => {
  await phone.launchWithAccount({ ...LAUNCH_OPTIONS, records: buildTriggers() });
  await phone.pressControl('Torch', 'switch');
  await phone.captureScreen('snap-check/camera');

  await phone.pressControl('Take photo');
  await phone.expectText('Has your triggers');
  await phone.captureScreen('snap-check/menu-results');
  await phone.getControl('How this works').scrollIntoViewIfNeeded();
  await phone.captureScreen('snap-check/menu-results-end');

  await phone.pressControl(/^French onion soup/);
  await phone.captureScreen('snap-check/dish-conflict');
  await phone.pressControl('Log as meal');
  await phone.captureScreen('snap-check/dish-log');
  await phone.pressControl('Close');

  await phone.pressControl(/^Chef/);
  await phone.captureScreen('snap-check/dish-unknown');
  await phone.pressControl('Correct');
  await phone.fillField(
    'Name',
    'Slow-roasted shoulder of lamb with flageolet beans and salsa verde',
  );
  await phone.captureScreen('snap-check/dish-form');
  await phone.pressControl('Check this dish');
  await phone.expectText('FODMAP groups');
  await phone.captureScreen('snap-check/dish-long-name');
  await phone.pressControl('Close');

  await phone.pressControl('View photo');
  await phone.captureScreen('snap-check/photo');
});

test('plate check', async ({ phone }) => {
  const mealNames = ['Chicken curry', 'Porridge', 'Eggs on toast'];
  await phone.launchWithAccount({
    ...LAUNCH_OPTIONS,
    records: [...buildTriggers(), ...mealNames.map((name) => buildRecord('meals', { name }))],
  });
  await phone.pressControl('Take photo');
  await phone.pressControl('Check another photo');
  await phone.changeSettings({ photoUri: await renderPlatePhoto() });
  await phone.pressControl('Plate', 'radio');
  await phone.pressControl('Take photo');
  await phone.expectText('Nothing added yet');
  await phone.captureScreen('snap-check/plate-picker');

  await phone.pressControl('Chicken curry', 'checkbox');
  await phone.pressControl('Rice', 'checkbox');
  await phone.fillField('Search foods', 'yog');
  await phone.captureScreen('snap-check/plate-search');
  await phone.pressControl('Yoghurt');
  await phone.pressControl('Check 3 foods');
  await phone.expectText('Has your triggers');
  await phone.captureScreen('snap-check/plate-results');

  await phone.pressControl('Check another photo');
  await phone.pressControl('Past checks');
  await phone.captureScreen('snap-check/past-checks');
});

test('snap check states', async ({ phone }) => {
  await phone.launchWithAccount({ ...LAUNCH_OPTIONS, settings: { cameraPermission: 'denied' } });
  await phone.expectText('Camera access is off');
  await phone.captureScreen('snap-check/state-denied');

  await phone.pressControl('Past checks');
  await phone.captureScreen('snap-check/state-no-checks');
  await phone.changeSettings({ cameraPermission: 'granted' });
  await phone.restartApp(`/snap-check/${randomUUID()}`);
  await phone.expectText('This check has been deleted');
  await phone.captureScreen('snap-check/state-missing');
  await phone.pressControl('Check a photo');

  // A handler that never answers leaves the request pending.
  await phone.page.route(`${API_URL}/analysis/photo`, () => undefined, { times: 1 });
  await phone.pressControl('Take photo');
  await phone.expectText('Reading the menu');
  await phone.captureScreen('snap-check/state-progress');
  await phone.pressControl('Cancel');

  await phone.setAirplaneMode(true);
  await phone.captureScreen('snap-check/state-offline-camera');
  await phone.pressControl('Take photo');
  await phone.expectText('Try again');
  await phone.captureScreen('snap-check/state-offline-retry');

  await phone.setAirplaneMode(false);
  await phone.pressControl('Try another photo');
  await phone.changeSettings({ photoUri: await renderBlurredMenu() });
  await phone.pressControl('Take photo');
  await phone.expectText("Couldn't read this image, try again in better light");
  await phone.captureScreen('snap-check/state-unreadable');
});
