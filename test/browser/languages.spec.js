const {
  expect,
  expectNoAxeViolationsInBothThemes,
  loadSampleData,
  openApp,
  test,
} = require('./support');
const { completeCanningFlow, getTextPattern, PRESSURE_FLOW } = require('./support/canning');

test('the language picker has no axe violation', async ({ page }) => {
  await openApp(page);
  await page.getByRole('button', { name: /^Language/ }).click();
  await page.getByRole('radio', { name: /^Deutsch/ }).waitFor();

  await expectNoAxeViolationsInBothThemes(page);
});

test.describe('on a phone set to Arabic', () => {
  test.use({ locale: 'ar' });

  const getButton = (page, key) => page.getByRole('button', { name: getTextPattern('ar', key) });

  test('the layout is right-to-left', async ({ page }) => {
    await loadSampleData(page);

    const firstTile = await getButton(page, 'home.recipes').boundingBox();
    const secondTile = await getButton(page, 'home.calculator').boundingBox();

    expect(firstTile.x).toBeGreaterThan(secondTile.x);
  });

  test('pressure canning goes from recipe to pantry', async ({ page }) => {
    const useOneButtons = getButton(page, 'pantry.useOneOf');
    await loadSampleData(page);
    await getButton(page, 'home.pantry').click();
    await page.getByText(getTextPattern('ar', 'pantry.total')).waitFor();
    const initialItemCount = await useOneButtons.count();
    await getButton(page, 'common.back').click();

    await completeCanningFlow(page, { ...PRESSURE_FLOW, languageTag: 'ar' });

    await expect(useOneButtons).toHaveCount(initialItemCount + 1);
  });
});
