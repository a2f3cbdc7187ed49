const { expect, getScheduledNotifications, tapNotification, test } = require('./support');

test.use({ viewport: { width: 1280, height: 900 } });

const getButton = (parent, name) => parent.getByRole('button', { name, exact: true });
const getFramedApp = (page) => page.frameLocator('iframe[title="Jarful"]');

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await getButton(getFramedApp(page), 'Get started').waitFor();
  await getButton(page, 'Load sample data').click();
  await getButton(getFramedApp(page), 'Settings').waitFor();
});

test('Reset returns to onboarding', async ({ page }) => {
  await getButton(page, 'Reset').click();
  await expect(getButton(getFramedApp(page), 'Get started')).toBeVisible();
});

test('passes ?data= to the framed app', async ({ page }) => {
  await page.goto('/?data=empty');
  await expect(getButton(getFramedApp(page), 'Get started')).toBeVisible();
});

test('a second tab waits until the first one closes', async ({ context, page }) => {
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(getFramedApp(secondPage).getByText('Jarful is open in another tab')).toBeVisible();

  await page.close();

  await expect(getButton(getFramedApp(secondPage), 'Settings')).toBeVisible();
});

test('advancing the clock delivers a notification that opens its screen', async ({ page }) => {
  const app = getFramedApp(page);
  const [frame] = page.mainFrame().childFrames();
  await expect
    .poll(() => getScheduledNotifications(frame))
    .toContainEqual(
      expect.objectContaining({ route: expect.objectContaining({ name: 'SealCheck' }) }),
    );

  await getButton(page, '+12 hours').click();
  await tapNotification(app);

  await expect(app.getByRole('heading', { name: /seal/i }).first()).toBeVisible();
});
