import labelSheets from '../../src/content/labelSheets.json';
import { fitLabelFontSizes, getLabelFrame } from '../../src/domain/labelLayout';
import { paginateLabels, POINTS_PER_UNIT } from '../../src/domain/labelSheetLayout';
import { estimateLineCount } from '../../src/domain/textMetrics';
import { buildLabel, buildSheetLayout } from '../support/labels';

const ROUND_LAYOUT = buildSheetLayout('avery-5294');

describe('getSheetLayout', () => {
  test.each(labelSheets)('centers the labels of $id on the page within 1 mm', ({ id }) => {
    const { positions, pageWidth, pageHeight, labelWidth, labelHeight } = buildSheetLayout(id);
    const rightMargin = pageWidth - positions.at(-1).x - labelWidth;
    const bottomMargin = pageHeight - positions.at(-1).y - labelHeight;
    expect(Math.abs(rightMargin - positions[0].x)).toBeLessThan(POINTS_PER_UNIT.mm);
    expect(Math.abs(bottomMargin - positions[0].y)).toBeLessThan(POINTS_PER_UNIT.mm);
  });

  test('orders positions row by row', () => {
    expect(buildSheetLayout('avery-5160').positions.slice(2, 4)).toEqual([
      { x: 409.5, y: 36 },
      { x: 13.5, y: 108 },
    ]);
  });

  test('starts at the top right in a right-to-left language', () => {
    const { positions } = buildSheetLayout('avery-5160', { isRtl: true });
    expect(positions[0]).toEqual({ x: 409.5, y: 36 });
  });
});

describe('paginateLabels', () => {
  test('adds no page after a full one', () => {
    expect(paginateLabels(Array(12).fill('a'), ROUND_LAYOUT, 0)).toHaveLength(1);
  });

  test('skips used positions on the first page only', () => {
    const expectedPages = [[...Array(11).fill(null), 'a'], ['b']];
    expect(paginateLabels(['a', 'b'], ROUND_LAYOUT, 11)).toEqual(expectedPages);
  });
});

describe('getLabelFrame', () => {
  test('keeps the corners of the text box 3 mm inside a round label', () => {
    const { width, height } = getLabelFrame(ROUND_LAYOUT).textBox;
    const clearance = (ROUND_LAYOUT.labelWidth - Math.hypot(width, height)) / 2;
    expect(clearance).toBeGreaterThan(3 * POINTS_PER_UNIT.mm);
  });
});

describe('fitLabelFontSizes', () => {
  const fitName = (overrides) =>
    fitLabelFontSizes(buildLabel(overrides), ROUND_LAYOUT).nameFontSize;
  const name = 'Bread and butter pickles from the north bed';

  test('sets a long name smaller than a short one', () => {
    expect(fitName({ name })).toBeLessThan(fitName({ name: 'Pears' }));
  });

  test('gives the name the space of omitted details', () => {
    expect(fitName({ name, details: [] })).toBeGreaterThan(fitName({ name }));
  });
});

describe('estimateLineCount', () => {
  test('wraps at spaces', () => {
    expect(estimateLineCount('桃桃桃 桃桃桃 桃桃桃', 6)).toBe(3);
  });

  test('wraps inside a word that is wider than a line', () => {
    expect(estimateLineCount('桃'.repeat(9), 6)).toBe(2);
  });
});
