const {
  advanceClock,
  completeOnboarding,
  expect,
  expectNoAxeViolationsInBothThemes,
  openApp,
  test,
} = require('./support');
const { completeCanningFlow, PRESSURE_FLOW, WATER_BATH_FLOW } = require('./support/canning');

const HOUR_MS = 3_600_000;

// The vent and cool timers use the same components as the process timer.
const AUDITED_SCREEN_PATTERN = /^(jars|equipment|fill|process|cool-waiting|cool-complete|finish)/;

const getPantryRow = (page, name) =>
  page.getByRole('button', { name }).filter({ hasText: '7 quarts' });

test('pressure canning goes from recipe to pantry with no axe violation', async ({ page }) => {
  test.slow();
  await completeOnboarding(page);
  await completeCanningFlow(page, {
    ...PRESSURE_FLOW,
    onScreen: (name) =>
      AUDITED_SCREEN_PATTERN.test(name) && expectNoAxeViolationsInBothThemes(page),
  });
  await expect(getPantryRow(page, /Green beans/)).toBeVisible();
});

test('a water bath goes from recipe to pantry', async ({ page }) => {
  await completeOnboarding(page);
  await completeCanningFlow(page, WATER_BATH_FLOW);
  await expect(getPantryRow(page, /Tomato juice/)).toBeVisible();
});

test("a session's dialogs and its expiry have no axe violation", async ({ page }) => {
  const getButton = (name) => page.getByRole('button', { name });
  async function auditAndClick(name) {
    await expect(getButton(name)).toBeEnabled();
    await expectNoAxeViolationsInBothThemes(page);
    await getButton(name).click();
  }
  async function startApplesauce() {
    for (const name of [/^Recipes/, 'Applesauce', 'Start session']) await getButton(name).click();
  }

  test.slow();
  await completeOnboarding(page);
  await startApplesauce();
  await page.getByRole('radio', { name: /^Pint/ }).click();
  for (const name of ['New lids', 'headspace']) {
    await getButton('Continue').click();
    await page.getByRole('checkbox', { name }).waitFor();
    for (const checkbox of await page.getByRole('checkbox').all()) await checkbox.click();
  }
  for (const name of ['Continue', 'start timer', 'Boil stopped']) await getButton(name).click();
  await auditAndClick('Cancel');

  await getButton('Pause').click();
  await auditAndClick('Resume');
  await auditAndClick('No, or not sure');
  await getButton('start timer').waitFor();

  await getButton('More options').click();
  await auditAndClick('Abandon');
  await auditAndClick('Cancel');

  await advanceClock(page, 2 * HOUR_MS);
  await openApp(page);
  await startApplesauce();
  await auditAndClick('Return to that session');
  await auditAndClick('End session');
});
