const {
  advanceClock,
  expect,
  expectNoAxeViolationsInBothThemes,
  getScheduledNotifications,
  loadSampleData,
  tapNotification,
  test,
} = require('./support');

const HOUR_MS = 3_600_000;

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

// The sample data has 7 pints of peaches that finished 14 hours ago.
test.beforeEach(({ page }) => loadSampleData(page));

test('a notification leads through the seal check to the pantry', async ({ page }) => {
  await expect.poll(() => getScheduledNotifications(page)).not.toEqual([]);
  await advanceClock(page, 8 * HOUR_MS);
  await tapNotification(page);

  await getButton(page, 'Mark the rest sealed').click();
  await getButton(page, 'Jar 5: Sealed').click();
  await page.getByRole('textbox', { name: 'Location' }).fill('Back room');
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Add 6 jars to pantry').click();
  await expect(page.getByText('6 of 7 sealed')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Open pantry').click();
  await expect(page.getByRole('heading', { name: 'Back room' })).toBeVisible();
});

test('an early seal check shows a warning first', async ({ page }) => {
  await advanceClock(page, -8 * HOUR_MS);
  await getButton(page, 'Open seal check').click();
  await expect(getButton(page, 'Check early')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Check early').click();
  await expect(getButton(page, 'Check anyway')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Check anyway').click();
  await expect(getButton(page, 'Jar 1: Unmarked')).toBeVisible();
});

test('the emergency answer is in view without scrolling', async ({ page }) => {
  await getButton(page, 'Something went wrong?').click();
  await page.getByRole('button', { name: /botulism symptoms/ }).click();

  await expect(page.getByText(/call your local emergency number/)).toBeInViewport();
  await expectNoAxeViolationsInBothThemes(page);
});
