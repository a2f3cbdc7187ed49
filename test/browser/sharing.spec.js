const jsQR = require('jsqr');
const { PNG } = require('pngjs');
const batchFile = require('../fixtures/batch-v1.json');
const {
  chooseFiles,
  expect,
  expectNoAxeViolationsInBothThemes,
  loadSampleData,
  scanQrImage,
  test,
} = require('./support');

const LARGEST_BATCH_FILE = {
  ...batchFile,
  batch: {
    ...batchFile.batch,
    name: '桃のシロップ漬け',
    jarCount: 30,
    notes: '庭の桃で作りました。'.repeat(200),
  },
  seals: '1'.repeat(30),
};

const getButton = (page, name) => page.getByRole('button', { name, exact: true });

async function openImport(page) {
  await loadSampleData(page);
  await getButton(page, 'Import a batch').click();
}

function openBatchFile(page, contents) {
  const buffer = Buffer.from(JSON.stringify(contents));
  const file = { name: 'batch.json', mimeType: 'application/json', buffer };
  return chooseFiles(page, getButton(page, 'Open a file'), file);
}

async function captureQrScreen(page) {
  await openImport(page);
  await openBatchFile(page, LARGEST_BATCH_FILE);
  await getButton(page, 'Save').click();
  await getButton(page, 'Share batch').click();
  await expect(page.getByRole('img', { name: /QR code for/ })).toBeInViewport({ ratio: 1 });
  return page.screenshot();
}

for (const colorScheme of ['light', 'dark']) {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme, deviceScaleFactor: 2 });

    test('shows a readable code for 30 jars and 2,000 Japanese characters', async ({ page }) => {
      const { data, width, height } = PNG.sync.read(await captureQrScreen(page));
      expect(
        JSON.parse(jsQR(data, width, height, { inversionAttempts: 'dontInvert' }).data),
      ).toMatchObject({
        batch: { name: '桃のシロップ漬け', jarCount: 30 },
        areNotesShortened: true,
      });
    });
  });
}

test('a second app instance imports a screenshot of the code', async ({ page, browser }) => {
  const screenshot = await captureQrScreen(page);
  const receiver = await browser.newPage();

  await openImport(receiver);
  await getButton(receiver, 'Scan a QR code').click();
  await scanQrImage(receiver, screenshot);
  await getButton(receiver, 'Save').click();

  await expect(receiver.getByText('Imported', { exact: true })).toBeVisible();
  await expect(receiver.getByText('30 of 30 sealed')).toBeVisible();
  await receiver.close();
});

test('refuses a file whose photo does not decode', async ({ page }) => {
  await openImport(page);
  await openBatchFile(page, { ...batchFile, photos: [{ id: 'photo-1', base64: '/9j/AAAA' }] });
  await expect(page.getByText("One of its photos can't be read.")).toBeVisible();
});

test('the import and share screens have no axe violations', async ({ page }) => {
  await openImport(page);
  await getButton(page, 'Scan a QR code').click();
  await expectNoAxeViolationsInBothThemes(page);

  await openBatchFile(page, { ...batchFile, version: 2 });
  await expect(page.getByText('Not a valid batch')).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await openBatchFile(page, batchFile);
  await expect(page.getByRole('heading', { name: 'Preview' })).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Save').click();
  await getButton(page, 'Share batch').click();
  await expectNoAxeViolationsInBothThemes(page);
});

test('the label screens have no axe violations', async ({ page }) => {
  await loadSampleData(page);
  await getButton(page, /^Journal/).click();
  await getButton(page, 'Print labels').click();
  await getButton(page, 'Choose batches').click();
  await page
    .getByRole('checkbox', { name: /Peaches/ })
    .first()
    .click();
  await expectNoAxeViolationsInBothThemes(page);

  await getButton(page, 'Done').click();
  await getButton(page, /Plain paper with cut lines/).click();
  await expectNoAxeViolationsInBothThemes(page);

  await page.getByRole('radio', { name: /Avery 5294/ }).click();
  await page.getByRole('radio', { name: 'Label 12' }).click();
  await expect(page.getByText(/Pages: 2/)).toBeVisible();
  await expectNoAxeViolationsInBothThemes(page);
});
