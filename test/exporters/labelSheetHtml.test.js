import { renderAlignmentPageHtml } from '../../src/exporters/alignmentPageHtml';
import { renderLabelSheetHtml } from '../../src/exporters/labelSheetHtml';
import { buildLabel, buildPrintJob, buildSheetLayout } from '../support/labels';

const renderHtml = (overrides) => renderLabelSheetHtml(buildPrintJob(overrides));
const countElements = (html, className) => html.split(`class="${className}"`).length - 1;

describe('renderLabelSheetHtml', () => {
  test.each([
    ['name', { name: `<b>Mom's</b> & "Dad's"` }],
    ['details', { details: [`<b>Mom's</b> & "Dad's"`] }],
  ])('escapes markup in the %s', (_, overrides) => {
    expect(renderHtml({ labels: [buildLabel(overrides)] })).toContain(
      '&lt;b&gt;Mom&#39;s&lt;/b&gt; &amp; &quot;Dad&#39;s&quot;',
    );
  });

  test('puts 300 labels on 10 sheets of 30', () => {
    expect(countElements(renderHtml({ labels: Array(300).fill(buildLabel()) }), 'page')).toBe(10);
  });

  test.each([
    ['plain-a4', 1],
    ['avery-l7160', 0],
  ])('draws %s with %i cut outline per label', (sheetId, expectedCount) => {
    const html = renderHtml({ sheetLayout: buildSheetLayout(sheetId) });
    expect(countElements(html, 'outline')).toBe(expectedCount);
  });

  test('omits the divider from a label without a name', () => {
    expect(countElements(renderHtml({ labels: [buildLabel({ name: '' })] }), 'divider')).toBe(0);
  });

  test('declares the language and its direction', () => {
    const sheetLayout = buildSheetLayout('avery-5160', { isRtl: true });
    expect(renderHtml({ sheetLayout, locale: 'ar' })).toContain('<html lang="ar" dir="rtl">');
  });
});

describe('renderAlignmentPageHtml', () => {
  test('outlines every position, including used ones', () => {
    const html = renderAlignmentPageHtml(buildPrintJob({ firstPositionIndex: 5 }));
    expect(countElements(html, 'outline')).toBe(30);
  });
});
