const {
  chooseFiles,
  downloadSharedFile,
  expect,
  expectNoAxeViolationsInBothThemes,
  loadSampleData,
  openApp,
  test,
} = require('./support');

const FIXTURE_PATH = require.resolve('../fixtures/backup-v1.zip');

const getButton = (page, name) => page.getByRole('button', { name });

/** Resolves with the contents of all stored photo files as base64, sorted. */
function readPhotoFiles(page) {
  return page.evaluate(async () => {
    const { files } = window.jarfulDev.platform;
    const directoryUri = `${files.documentDirectoryUri}photos/`;
    const fileNames = await files.listFileNames(directoryUri);
    return (
      await Promise.all(fileNames.map((name) => files.readBase64(directoryUri + name)))
    ).sort();
  });
}

async function openSettingsRow(page, name) {
  await loadSampleData(page);
  await getButton(page, 'Settings').click();
  await getButton(page, name).click();
}

async function downloadBackup(page) {
  await openSettingsRow(page, /^Backup/);
  await getButton(page, 'Make backup file').click();
  return (await downloadSharedFile(page, getButton(page, 'Save or send'))).path;
}

async function restoreBackup(page, backupPath) {
  await chooseFiles(page, getButton(page, 'Choose backup file'), backupPath);
  await getButton(page, 'Restore this backup').click();
  await getButton(page, 'Replace').click();
}

test('batches, photos and pantry items return after the app data is deleted', async ({ page }) => {
  const backupPath = await downloadBackup(page);
  const expectedPhotos = await readPhotoFiles(page);
  expect(expectedPhotos).toHaveLength(9);

  await page.goto('/?data=empty');
  await getButton(page, /Restore/).click();
  await restoreBackup(page, backupPath);
  await expect(page.getByText('Your canning is back')).toBeVisible();
  await page.reload();

  await expect(getButton(page, /^Journal/)).toContainText('12 batches');
  await expect(getButton(page, /^Pantry/)).toContainText('40 jars');
  expect(await readPhotoFiles(page)).toEqual(expectedPhotos);
});

test('a backup replaces a database that a newer version wrote', async ({ page }) => {
  await openApp(page);
  await page.evaluate(async () => {
    const connection = await window.jarfulDev.platform.sqlite.openDatabase('jarful.db');
    await connection.execAsync('PRAGMA user_version = 999');
  });
  await page.reload();
  await expect(page.getByText('Nothing has been deleted')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Restore a backup').click();
  await restoreBackup(page, FIXTURE_PATH);
  await expect(getButton(page, /^Journal/)).toContainText('12 batches');
});

test('Backup and its dialog have no axe violations', async ({ page }) => {
  await downloadBackup(page);
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Make backup file').click();
  await expect(getButton(page, 'Save or send')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
});

test('no step of a restore has axe violations', async ({ page }) => {
  await openSettingsRow(page, /^Restore/);
  await expect(getButton(page, 'Choose backup file')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await chooseFiles(page, getButton(page, 'Choose backup file'), FIXTURE_PATH);
  await expect(page.getByText('In this backup')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Restore this backup').click();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Replace').click();
  await expect(page.getByText('Your canning is back')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
});

test('Replace does not overlap the button that opens its dialog', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 320 });
  await openSettingsRow(page, /^Restore/);
  await chooseFiles(page, getButton(page, 'Choose backup file'), FIXTURE_PATH);
  const startBox = await getButton(page, 'Restore this backup').boundingBox();
  await getButton(page, 'Restore this backup').click();
  const confirmBox = await getButton(page, 'Replace').boundingBox();
  expect(confirmBox.y + confirmBox.height).toBeLessThan(startBox.y);
});
