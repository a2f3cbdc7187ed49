const {
  completeOnboarding,
  expect,
  expectNoAxeViolationsInBothThemes,
  test,
} = require('./support');

async function selectRecipe(page, name) {
  await page.getByRole('searchbox').fill(name);
  await page.getByRole('button', { name: new RegExp(`^${name}`) }).click();
}

async function openFoodPicker(page) {
  await page.getByRole('button', { name: 'Calculator' }).click();
  await page.getByRole('button', { name: 'Choose a food' }).click();
}

test.beforeEach(({ page }) => completeOnboarding(page));

test('Recipe Detail shows every answer without scrolling', async ({ page }) => {
  await page.getByRole('button', { name: 'Recipes', exact: true }).click();
  await selectRecipe(page, 'Green beans');

  for (const name of [
    'Pint: 20 min',
    'Quart: 25 min',
    'Dial gauge: 12 psi',
    'Weighted gauge: 15 psi',
  ]) {
    await expect(page.getByRole('group', { name })).toBeInViewport({ ratio: 1 });
  }
});

test('Home has no accessibility violations', async ({ page }) => {
  await expectNoAxeViolationsInBothThemes(page);
});

for (const screenName of ['Recipes', 'Glossary']) {
  test(`${screenName} has no accessibility violations`, async ({ page }) => {
    await page.getByRole('button', { name: screenName, exact: true }).click();

    await expectNoAxeViolationsInBothThemes(page);
  });
}

test('Recipe Detail has no accessibility violations', async ({ page }) => {
  await page.getByRole('button', { name: 'Recipes', exact: true }).click();
  await selectRecipe(page, 'Peaches');

  await expectNoAxeViolationsInBothThemes(page);
});

test('a glossary definition has no accessibility violations', async ({ page }) => {
  await page.getByRole('button', { name: 'Glossary' }).click();
  await page.getByRole('link', { name: 'botulism' }).first().click();

  await expectNoAxeViolationsInBothThemes(page);
});

test('the food picker has no accessibility violations', async ({ page }) => {
  await openFoodPicker(page);

  await expectNoAxeViolationsInBothThemes(page);
});

test('Calculator shows the pressure together with the gauge and jar size', async ({ page }) => {
  await openFoodPicker(page);
  await selectRecipe(page, 'Green beans');

  await page.getByRole('radio', { name: 'Dial gauge' }).click();

  await expect(page.getByRole('group', { name: 'Dial gauge: 12 psi' })).toBeInViewport({
    ratio: 1,
  });
  await expect(page.getByRole('radio', { name: 'Quart' })).toBeInViewport({ ratio: 1 });
});

test('Calculator has no accessibility violations', async ({ page }) => {
  await openFoodPicker(page);
  await selectRecipe(page, 'Green beans');

  await expectNoAxeViolationsInBothThemes(page);
});
