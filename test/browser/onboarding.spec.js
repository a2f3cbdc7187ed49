const {
  completeOnboarding,
  expect,
  expectNoAxeViolationsInBothThemes,
  openApp,
  test,
} = require('./support');

test('a new user detects the altitude, which survives a reload', async ({ page }) => {
  await openApp(page);
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('checkbox', { name: /^I understand/ }).click();
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('button', { name: 'Detect altitude' }).click();
  await page.getByRole('heading', { name: 'Does this look right?' }).waitFor();
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Use this altitude' }).click();
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Settings' }).waitFor();
  await openApp(page);

  await expect(page.getByRole('button', { name: /2,297 ft/ })).toBeVisible();
});

test('a dial gauge chosen in Settings gives 25 min at 12 psi for quarts of beans', async ({
  page,
}) => {
  await completeOnboarding(page, { altitude: 2500 });

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /^Gauge/ }).click();
  await page.getByRole('radio', { name: 'Dial gauge' }).click();
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('button', { name: /^Recipes/ }).click();
  await page.getByLabel('Search foods').fill('green beans');
  await page.getByRole('button', { name: /^Green beans/ }).click();

  await expect(page.getByRole('group', { name: 'Quart: 25 min' })).toBeVisible();
  await expect(page.getByRole('group', { name: 'Dial gauge: 12 psi' })).toBeVisible();
});

test('the dialogs of Altitude have no accessibility violations', async ({ page }) => {
  await completeOnboarding(page, { altitude: 600, unit: 'm' });
  await page.getByRole('button', { name: /Change/ }).click();

  await page.getByRole('button', { name: 'My canner has both' }).click();
  await expectNoAxeViolationsInBothThemes(page);
  await page.getByRole('button', { name: 'Close' }).click();

  await page.getByRole('textbox', { name: 'Altitude' }).fill('700');
  await page.getByRole('radio', { name: 'Feet' }).click();
  await expectNoAxeViolationsInBothThemes(page);
  await page.getByRole('button', { name: '700 m' }).click();

  await page.getByRole('button', { name: 'Back', exact: true }).click();
  await page.getByRole('heading', { name: 'Leave without saving?' }).waitFor();
  await expectNoAxeViolationsInBothThemes(page);
});

test('Settings and About have no accessibility violations', async ({ page }) => {
  await completeOnboarding(page);

  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('heading', { name: 'Settings' }).waitFor();
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'About and safety' }).click();
  await page.getByRole('heading', { name: 'About and safety' }).waitFor();
  await expectNoAxeViolationsInBothThemes(page);
});
