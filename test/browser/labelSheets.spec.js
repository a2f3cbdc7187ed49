const labelSheets = require('../../src/content/labelSheets.json');
const { renderLabelSheetHtml } = require('../../src/exporters/labelSheetHtml');
const { buildLabel, buildPrintJob, buildSheetLayout } = require('../support/labels');
const { expect, test } = require('./support');
const { getPdfPageCount, getPdfText, listInkPoints, renderPdf } = require('./support/pdf');

const TOLERANCE_MM = 1;
const INSETS_MM = { rectangle: 2, circle: 3 };
const LONG_NAMES = [
  "Grandma Wilhelmina's bread and butter pickles with mustard",
  'W'.repeat(60),
  '桃'.repeat(60),
  'Sauerkirschkonfitürenzubereitung mit Bourbonvanille',
  'Маринованные помидоры по-домашнему с чесноком и укропом',
  'مربى الفراولة من حديقة جدتي مع الليمون وماء الورد',
];
const LONG_DETAILS = [
  'Eingekocht am 28. September 2027',
  'Mindestens haltbar bis 28. September 2028',
  'Charge 270928-12 Kellerwand',
];

function renderLabelsPdf(page, sheet, labels, { isRtl, firstPositionIndex = 0 } = {}) {
  const sheetLayout = buildSheetLayout(sheet.id, { isRtl });
  return renderPdf(
    page,
    renderLabelSheetHtml(buildPrintJob({ labels, sheetLayout, firstPositionIndex })),
  );
}

/** Returns each label's distance from its die cut to the nearest ink, from the sheet's own data. */
function measureClearancesMm(pdf, sheet) {
  const mmPerUnit = sheet.unit === 'in' ? 25.4 : 1;
  const clearancesByCell = new Map();
  for (const point of listInkPoints(pdf)) {
    const x = point.x / mmPerUnit - sheet.marginLeft - sheet.labelWidth / 2;
    const y = point.y / mmPerUnit - sheet.marginTop - sheet.labelHeight / 2;
    const columnIndex = Math.round(x / sheet.horizontalPitch);
    const rowIndex = Math.round(y / sheet.verticalPitch);
    const offsetX = Math.abs(x - columnIndex * sheet.horizontalPitch);
    const offsetY = Math.abs(y - rowIndex * sheet.verticalPitch);
    const clearance =
      sheet.shape === 'circle'
        ? sheet.labelWidth / 2 - Math.hypot(offsetX, offsetY)
        : Math.min(sheet.labelWidth / 2 - offsetX, sheet.labelHeight / 2 - offsetY);
    const cell = `${columnIndex},${rowIndex}`;
    clearancesByCell.set(cell, Math.min(clearance, clearancesByCell.get(cell) ?? Infinity));
  }
  return [...clearancesByCell.values()].map((clearance) => clearance * mmPerUnit);
}

for (const sheet of labelSheets) {
  const positionCount = sheet.columnCount * sheet.rowCount;
  const insetMm = INSETS_MM[sheet.shape];
  const fullSheet = Array(positionCount).fill(buildLabel({ accentColor: 'black' }));

  test.describe(sheet.id, () => {
    // The stripe changes sides, so the two directions together measure all four edges.
    test('prints every label within 1 mm of its position', async ({ page }) => {
      for (const isRtl of [false, true]) {
        const pdf = await renderLabelsPdf(page, sheet, fullSheet, { isRtl });
        const errorsMm = measureClearancesMm(pdf, sheet).map((value) => Math.abs(value - insetMm));
        expect(errorsMm).toHaveLength(positionCount);
        expect(Math.max(...errorsMm)).toBeLessThan(TOLERANCE_MM);
      }
    });

    test('adds no blank page after filling two sheets', async ({ page }) => {
      const firstPositionIndex = positionCount - 1;
      const labels = [buildLabel(), ...fullSheet];
      const pdf = await renderLabelsPdf(page, sheet, labels, { firstPositionIndex });
      expect(getPdfPageCount(pdf)).toBe(2);
    });

    test('keeps long text inside its label', async ({ page }) => {
      const labels = LONG_NAMES.map((name) => ({
        name,
        details: LONG_DETAILS,
        accentColor: 'white',
      }));
      const clearancesMm = measureClearancesMm(await renderLabelsPdf(page, sheet, labels), sheet);
      expect(clearancesMm).toHaveLength(labels.length);
      expect(Math.min(...clearancesMm)).toBeGreaterThan(insetMm - 0.5);
    });
  });
}

test('prints markup in a name as typed', async ({ page }) => {
  const name = `<b>Mom's</b> & "Dad's"`;
  const pdf = await renderLabelsPdf(page, labelSheets[0], [buildLabel({ name })]);
  expect(getPdfText(pdf)).toContain(name);
});
