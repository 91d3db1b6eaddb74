import { buildRecord, expect, test } from '../support';

test('a trigger added on another phone replaces the logged idea that has it', async ({ phone }) => {
  const account = await phone.launchWithAccount({ isSubscriber: true, path: '/meal-ideas' });
  await phone.pressControl(/Dinner ·/);
  await phone.pressControl('Log as meal');
  await phone.pressControl('Save meal');
  await expect.poll(() => account.listRecords('meals')).toMatchObject([{ source: 'recipe' }]);
  const [meal] = await account.listRecords('meals');
  await phone.pressControl('Explore', 'radio');
  await phone.pressControl('Meal ideas');
  await expect(phone.getControl(/Dinner ·/)).toContainText(String(meal?.name));

  await account.putRecords([buildRecord('triggers', { name: meal?.ingredients[0] })]);

  await phone.expectText(/^Without /);
  await expect(phone.getControl(/Dinner ·/)).not.toContainText(String(meal?.name));
});
