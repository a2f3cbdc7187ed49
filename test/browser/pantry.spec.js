const { expect, expectNoAxeViolationsInBothThemes, loadSampleData, test } = require('./support');

test.beforeEach(async ({ page }) => {
  await loadSampleData(page);
  await page.getByRole('button', { name: /^Pantry/ }).click();
  await page.getByRole('tab', { name: 'Use soon' }).click();
  await expect(page.getByText('Total: 5 jars')).toBeVisible();
});

test('Undo returns a used jar', async ({ page }) => {
  const row = page.getByRole('button', { name: /^Dill pickles/ });
  await page.getByRole('button', { name: 'Use one: Dill pickles' }).click();
  await expect(row).toContainText('2 quarts left');
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Undo' }).click();

  await expect(row).toContainText('3 quarts left');
});

test('a moved item appears under its new location', async ({ page }) => {
  await page.getByRole('button', { name: /^Dill pickles/ }).click();
  await page.getByLabel('Location').fill('Garage');
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Garage' })).toBeVisible();
});
