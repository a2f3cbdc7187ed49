import { LABEL_STYLE } from '../domain/labelLayout';
import { escapeHtml } from './escapeHtml';

// A page box of the full paper height can overflow by rounding and add a blank page.
const PAGE_HEIGHT_RATIO = 0.98;

/** Positions are percentages because WebKit does not print absolute CSS lengths to scale. */
export function formatPercentage(length, referenceLength) {
  return `${((100 * length) / referenceLength).toFixed(3)}%`;
}

/**
 * Renders a printable document. `pages` holds one array per page with the HTML of each label
 * position, or null for a position that stays blank.
 */
export function renderSheetDocument({ pages, sheetLayout, locale, title, css }) {
  const { pageWidth, pageHeight, labelWidth, labelHeight, positions, isRound, isRtl } = sheetLayout;
  // Percentage margins and paddings refer to the container's width, on both axes.
  const formatLength = (length) => formatPercentage(length, pageWidth);
  const renderCell = (html, index) => {
    if (html === null) return '';
    const { x, y } = positions[index];
    return `<div class="cell" style="margin:${formatLength(y)} 0 0 ${formatLength(x)}">${html}</div>`;
  };
  const renderPage = (cells) => `<div class="page">${cells.map(renderCell).join('\n')}</div>`;

  return `<!DOCTYPE html>
<html lang="${escapeHtml(locale)}" dir="${isRtl ? 'rtl' : 'ltr'}">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(title)}</title>
<style>
@page { size: ${pageWidth}pt ${pageHeight}pt; margin: 0; }
* { box-sizing: border-box; }
html { -webkit-text-size-adjust: none; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { margin: 0; color: ${LABEL_STYLE.inkColor}; font-family: Helvetica, Roboto, Arial, sans-serif; }
.page { position: relative; padding-top: ${formatLength(PAGE_HEIGHT_RATIO * pageHeight)}; }
.page + .page { page-break-before: always; }
.cell { position: absolute; top: 0; left: 0; width: ${formatLength(labelWidth)}; padding-top: ${formatLength(labelHeight)}; }
.cell > * { position: absolute; }
.outline { top: 0; left: 0; width: 100%; height: 100%; border-radius: ${isRound ? '50%' : '0'}; }
${css}
</style>
</head>
<body>${pages.map(renderPage).join('')}</body>
</html>`;
}
