const path = require('node:path');
const { advanceClock, expect, loadSampleData, test } = require('../test/browser/support');
const { completeCanningFlow, PRESSURE_FLOW } = require('../test/browser/support/canning');

const OUTPUT_DIRECTORY = path.join(__dirname, '../docs/screenshots');
const ELAPSED_PROCESS_MS = 7 * 60_000;

const saveScreenshot = (page, name) =>
  page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });

test.use({ deviceScaleFactor: 1.5, contextOptions: { reducedMotion: 'reduce' } });

test.beforeEach(({ page }) => loadSampleData(page));

test('saves home.png', async ({ page }) => {
  await page.getByRole('button', { name: 'Check seals' }).waitFor();
  await saveScreenshot(page, 'home');
});

test('saves recipe.png', async ({ page }) => {
  await page.getByRole('button', { name: /^Recipes/ }).click();
  await page.getByRole('button', { name: /^Green beans/ }).click();
  await page.getByRole('button', { name: 'Start session' }).hover();
  await saveScreenshot(page, 'recipe');
});

test('saves timer.png', async ({ page }) => {
  await page.emulateMedia({ colorScheme: 'dark' });
  await completeCanningFlow(page, {
    ...PRESSURE_FLOW,
    async onScreen(name) {
      if (name !== 'process-running') return;
      await advanceClock(page, ELAPSED_PROCESS_MS);
      await page.getByRole('complementary', { name: 'Notification' }).waitFor({ state: 'hidden' });
      await expect(page.getByRole('button', { name: 'Pause' })).toBeEnabled();
      await saveScreenshot(page, 'timer');
    },
  });
});

test('saves pantry.png', async ({ page }) => {
  await page.getByRole('button', { name: /^Pantry/ }).click();
  await page.getByRole('button', { name: 'Use one: Dill pickles' }).hover();
  await saveScreenshot(page, 'pantry');
});
