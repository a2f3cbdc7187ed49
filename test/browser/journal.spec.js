const {
  chooseFiles,
  expect,
  expectNoAxeViolationsInBothThemes,
  loadSampleData,
  test,
} = require('./support');

test.beforeEach(async ({ page }) => {
  await loadSampleData(page);
  await page.getByRole('button', { name: /^Journal/ }).click();
  await expect(page.getByRole('heading', { name: 'Journal' })).toBeVisible();
});

test('notes typed before going back are found by a search', async ({ page }) => {
  await page.getByRole('button', { name: /^Tomato salsa/ }).click();
  await page.getByLabel('Notes').fill('Extra jalapeños');
  await expectNoAxeViolationsInBothThemes(page);
  await page.getByRole('button', { name: 'Back' }).click();

  await page.getByRole('searchbox').fill('JALAPENO');

  await expect(page.getByRole('button', { name: /sealed/ })).toHaveText([/Tomato salsa/]);
  await expectNoAxeViolationsInBothThemes(page);
});

test('a search after scrolling shows its first result', async ({ page }) => {
  const rows = page.getByRole('button', { name: /sealed/ });
  await rows.last().scrollIntoViewIfNeeded();

  await page.getByRole('searchbox').fill('e');

  await expect(page.getByRole('heading', { name: 'This year' })).toBeHidden();
  await expect(rows.first()).toBeInViewport({ ratio: 1 });
});

test('the delete confirmations have no axe violations', async ({ page }) => {
  await page.getByRole('button', { name: /^Tomato salsa/ }).click();
  await page.getByRole('button', { name: 'Delete batch' }).click();
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Cancel' }).click();
  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  await page.getByRole('button', { name: 'Delete photo' }).click();
  await expectNoAxeViolationsInBothThemes(page);
});

test('a chosen photo is reached by a swipe in the viewer', async ({ page }) => {
  await page.getByRole('button', { name: /^Tomato salsa/ }).click();
  const photo = { name: 'jars.png', mimeType: 'image/png', buffer: await page.screenshot() };
  await chooseFiles(page, page.getByRole('button', { name: 'Choose photos' }), photo);
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await expectNoAxeViolationsInBothThemes(page);

  await page.mouse.move(300, 400);
  await page.mouse.down();
  await page.mouse.move(100, 400, { steps: 4 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Photo 2 of 2' })).toBeVisible();
});

test('a past batch leads to its seal check', async ({ page }) => {
  await page.getByRole('button', { name: 'Add a past batch' }).click();
  await page.getByLabel('Name').fill('Plum jam');
  await page.getByRole('button', { name: /^Date canned/ }).click();
  await page.getByLabel('Date canned', { exact: true }).fill('2025-09-20');
  await page.getByRole('radio', { name: 'Half-pint' }).click();
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('button', { name: 'Save and check seals' }).click();

  await expect(page.getByRole('heading', { name: 'Seal check' })).toBeVisible();
});
