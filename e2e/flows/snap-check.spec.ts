import { buildRecord, expect, test } from '../support';
import { renderBlurredMenu, renderPlatePhoto } from '../support/photos';

const buildOnionTrigger = () =>
  buildRecord('triggers', { name: 'onion', status: 'suspected', fodmapGroup: 'fructans' });

test('acceptance 6: a free user meets the paywall, and the camera opens after a purchase', async ({
  phone,
}) => {
  await phone.launchWithAccount();
  await phone.pressControl('Explore', 'radio');
  await phone.pressControl(/^Snap Check/);
  await phone.expectText('Part of Lovage Plus');

  await phone.pressControl('Get Lovage Plus');

  await expect(phone.page.getByTestId('camera-preview')).toBeVisible();
  await expect(phone.getControl('Take photo')).toBeEnabled();
});

test('acceptance 7: French onion soup conflicts with a suspected onion trigger', async ({
  phone,
}) => {
  const onion = buildOnionTrigger();
  const account = await phone.launchWithAccount({
    isSubscriber: true,
    path: '/snap-check',
    records: [onion],
  });

  await phone.pressControl('Take photo');

  await expect(phone.getControl(/^French onion soup/)).toContainText('Onion is on the menu');
  const [check] = await account.listRecords('fodmap-checks');
  expect(check?.items).toContainEqual(
    expect.objectContaining({ name: 'French onion soup', conflictsTriggerIds: [onion.id] }),
  );
});

test('a reopened check reflects a trigger that was added later', async ({ phone }) => {
  const account = await phone.launchWithAccount({ isSubscriber: true, path: '/snap-check' });
  await phone.pressControl('Take photo');
  await expect(phone.getControl(/^French onion soup/)).not.toContainText('on the menu');
  await phone.pressControl('Check another photo');

  await account.putRecords([buildOnionTrigger()]);
  await phone.pressControl('Past checks');
  await phone.pressControl(/^Menu check/);

  await expect(phone.getControl(/^French onion soup/)).toContainText('Onion is on the menu');
});

test('a plate is confirmed, rated and logged with its photo', async ({ phone }) => {
  const account = await phone.launchWithAccount({
    isSubscriber: true,
    path: '/snap-check',
    records: [buildOnionTrigger()],
    settings: { photoUri: await renderPlatePhoto() },
  });
  await phone.pressControl('Plate', 'radio');
  await phone.pressControl('Take photo');
  await phone.pressControl('Rice', 'checkbox');
  await phone.fillField('Search foods', 'onio');
  await phone.pressControl('Onion');
  await phone.pressControl('Check 2 foods');
  await phone.expectText('Onion is on your plate');

  await phone.pressControl('Log as meal');
  await phone.pressControl('Save meal');

  const [check] = await account.listRecords('fodmap-checks');
  await expect
    .poll(() => account.listRecords('meals'))
    .toMatchObject([
      {
        name: 'Rice and onion',
        source: 'snap',
        fodmapCheckId: check?.id,
        photoKey: check?.photoKey,
      },
    ]);
});

test('a blurred photo is reported as unreadable', async ({ phone }) => {
  const settings = { photoUri: await renderBlurredMenu() };
  await phone.launchWithAccount({ isSubscriber: true, path: '/snap-check', settings });

  await phone.pressControl('Take photo');

  await phone.expectText("Couldn't read this image, try again in better light");
});
