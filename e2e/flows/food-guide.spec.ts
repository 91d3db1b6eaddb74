import { expect, test } from '../support';

test('a dish found offline is logged without a removed ingredient', async ({ phone }) => {
  const account = await phone.launchWithAccount();
  await phone.pressControl('Search foods');
  await phone.expectText('Vegetables');
  await phone.setAirplaneMode(true);
  await phone.restartApp('/foods');

  await phone.fillField('Search foods and dishes', 'carbonra');
  await phone.getText('Carbonara').click();
  await phone.pressControl('Log as meal');
  await phone.pressControl('Remove garlic');
  await phone.pressControl('Save meal');
  await phone.expectText('In 1 meal');
  await phone.setAirplaneMode(false);

  await expect
    .poll(() => account.listRecords('meals'))
    .toMatchObject([
      {
        name: 'Carbonara',
        ingredients: expect.arrayContaining(['spaghetti']),
        excludedIngredients: ['garlic'],
      },
    ]);
});
