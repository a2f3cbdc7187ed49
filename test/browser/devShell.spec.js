const { expect, test } = require('./support');

test.use({ viewport: { width: 1280, height: 900 } });

const getButton = (parent, name) => parent.getByRole('button', { name, exact: true });
const getFramedApp = (page) => page.frameLocator('iframe[title="Jarful"]');

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getButton(getFramedApp(page), 'Get started').waitFor();
});

test('loads sample data, and Reset removes it', async ({ page }) => {
  await getButton(page, 'Load sample data').click();
  await getButton(getFramedApp(page), 'Settings').waitFor();
  await getButton(page, 'Reset').click();
  await expect(getButton(getFramedApp(page), 'Get started')).toBeVisible();
});

test('delivers a notification once the clock is advanced', async ({ page }) => {
  const [frame] = page.mainFrame().childFrames();
  await frame.evaluate(() => {
    const { clock, notifier } = window.jarfulDev.platform;
    const fireAtMs = clock.getNowMs() + 600_000;
    return notifier.scheduleNotification({ id: 'test', fireAtMs, title: 'Test reminder' });
  });
  await getButton(page, '+1 hour').click();
  await expect(getButton(getFramedApp(page), 'Test reminder')).toBeVisible();
});
