import { renderSheetDocument } from './sheetDocumentHtml';

const ALIGNMENT_CSS = `.outline { display: flex; align-items: center; justify-content: center;
  border: 0.75pt solid; font-size: 14pt; }`;

/** Renders the numbered outline of every position, to compare with a sheet of labels. */
export function renderAlignmentPageHtml({ sheetLayout, locale, title }) {
  const cells = sheetLayout.positions.map((_, index) => `<div class="outline">${index + 1}</div>`);
  return renderSheetDocument({ pages: [cells], sheetLayout, locale, title, css: ALIGNMENT_CSS });
}
