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
  await phone.expectText('1 meal · no flares');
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

test("Save stays on a small screen when a dish's chips fill the form", async ({ phone, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await phone.launchWithAccount();
  await phone.pressControl('Meal');

  await phone.fillField('What did you eat?', 'lasa');
  await phone.pressControl('Use Lasagne');
  await phone.expectText('Beef mince');

  await expect(phone.getControl('Save meal')).toBeInViewport({ ratio: 1 });
});
