const geoidGrid = require('../../src/domain/geoidGrid.json');
const finnish = require('../../src/i18n/locales/fi.json');
const { expect, loadSampleData, openApp, test } = require('./support');

// Each marker is a string literal that identifies one module in a minified bundle.
const MODULE_MARKERS = {
  i18next: 'i18next is already initialized',
  jszip: 'Corrupted zip',
  zod: 'Asynchronous transform encountered',
  qrcode: 'too big to be stored in a QR Code',
  geoidGrid: geoidGrid.rows[90],
  otherLanguage: finnish.recipes['strawberry-jam'].name,
};

/** Metro wraps each module in a factory function, `__d(function ...)`, that runs on first use. */
function isModuleEvaluated({ source, functions }, marker) {
  const markerOffset = source.indexOf(marker);
  if (markerOffset === -1) throw new Error(`The bundle does not contain the marker "${marker}"`);
  const factoryOffset = source.lastIndexOf('__d(function', markerOffset) + '__d('.length;
  return functions.some(
    ({ ranges: [range] }) => range.startOffset === factoryOffset && range.count > 0,
  );
}

test('evaluates no large module before Home except i18next', async ({ page }) => {
  await loadSampleData(page);
  await page.goto('about:blank');

  await page.coverage.startJSCoverage();
  await openApp(page);
  await expect(page.getByRole('button', { name: 'Settings' })).toBeVisible();
  const scripts = await page.coverage.stopJSCoverage();

  const bundle = scripts.find(({ source }) => source?.includes(MODULE_MARKERS.i18next));
  const evaluatedNames = Object.keys(MODULE_MARKERS).filter((name) =>
    isModuleEvaluated(bundle, MODULE_MARKERS[name]),
  );
  expect(evaluatedNames).toEqual(['i18next']);
});
