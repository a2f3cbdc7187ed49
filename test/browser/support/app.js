// Each function takes a Playwright page whose context has a `baseURL`, in a test or in a script.

async function waitForApp(page) {
  await page.waitForFunction(() => window.jarfulDev?.platform.splash.isVisible() === false);
}

/** Opens the app with the data that it has. In a new context that is none. */
async function openApp(page) {
  await page.goto('/');
  await waitForApp(page);
}

/** Opens the app with no data and goes through onboarding to Home. `unit` is 'ft' or 'm'. */
async function completeOnboarding(page, { altitude = 2500, unit = 'ft' } = {}) {
  await page.goto('/?data=empty');
  await page.getByRole('button', { name: 'Get started' }).click();
  await page.getByRole('checkbox', { name: /^I understand/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: { ft: 'Feet', m: 'Meters' }[unit] }).click();
  await page.getByRole('textbox', { name: 'Altitude' }).fill(String(altitude));
  await page.getByRole('button', { name: 'Done' }).click();
  await page.getByRole('button', { name: 'Settings' }).waitFor();
}

/** Replaces all data with the sample data and opens Home. It needs no earlier `openApp`. */
async function loadSampleData(page) {
  await page.goto('/?data=sample');
  await waitForApp(page);
}

function advanceClock(page, durationMs) {
  return page.evaluate((offsetMs) => window.jarfulDev.advanceClock(offsetMs), durationMs);
}

function getScheduledNotifications(page) {
  return page.evaluate(() => window.jarfulDev.platform.notifier.getScheduledNotifications());
}

function tapNotification(page) {
  return page.getByRole('complementary', { name: 'Notification' }).getByRole('button').click();
}

function isAlarmPlaying(page) {
  return page.evaluate(() => window.jarfulDev.platform.alarm.isPlaying());
}

/** Gives a PNG to the scanner, which must be on screen. */
function scanQrImage(page, buffer) {
  return page
    .locator('.scanner input')
    .setInputFiles({ name: 'qr.png', mimeType: 'image/png', buffer });
}

/** Clicks `locator` and answers the file chooser with paths or `{ name, mimeType, buffer }`. */
async function chooseFiles(page, locator, files) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), locator.click()]);
  await chooser.setFiles(files);
}

/** Clicks `locator` and returns the name and local path of the file that the app shares. */
async function downloadSharedFile(page, locator) {
  const [download] = await Promise.all([page.waitForEvent('download'), locator.click()]);
  return { name: download.suggestedFilename(), path: await download.path() };
}

module.exports = {
  advanceClock,
  chooseFiles,
  completeOnboarding,
  downloadSharedFile,
  getScheduledNotifications,
  isAlarmPlaying,
  loadSampleData,
  openApp,
  scanQrImage,
  tapNotification,
};
