const {
  completeOnboarding,
  expect,
  expectNoAxeViolationsInBothThemes,
  test,
} = require('./support');
const { completeCanningFlow, PRESSURE_FLOW, WATER_BATH_FLOW } = require('./support/canning');

// The vent and cool timers use the same components as the process timer.
const AUDITED_SCREEN_PATTERN = /^(jars|equipment|fill|process|cool-waiting|finish)/;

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
