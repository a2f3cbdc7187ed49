import { fitLabelFontSizes, getLabelFrame, LABEL_STYLE } from '../domain/labelLayout';
import { paginateLabels } from '../domain/labelSheetLayout';
import { escapeHtml } from './escapeHtml';
import { formatPercentage, renderSheetDocument } from './sheetDocumentHtml';

function renderLabelCss(sheetLayout) {
  const { labelWidth, labelHeight, isRound, isRtl } = sheetLayout;
  const { accentBox, textBox, dividerMargin } = getLabelFrame(sheetLayout);
  const { ringWidth, dividerWidth, dividerHeight } = LABEL_STYLE;
  const startSide = isRtl ? 'right' : 'left';
  const renderBox = ({ start, top, width, height }) =>
    `${startSide}: ${formatPercentage(start, labelWidth)}; top: ${formatPercentage(top, labelHeight)};
  width: ${formatPercentage(width, labelWidth)}; height: ${formatPercentage(height, labelHeight)};`;

  return `.outline { outline: 0.5pt solid ${LABEL_STYLE.guideColor}; outline-offset: -0.25pt; }
.ring { ${renderBox(accentBox)} border: ${ringWidth}pt solid; border-radius: 50%; }
.stripe { ${renderBox(accentBox)} background: currentColor; border-radius: ${accentBox.width}pt; }
.text { ${renderBox(textBox)} display: flex; flex-direction: column; justify-content: center;
  text-align: ${isRound ? 'center' : startSide}; line-height: ${LABEL_STYLE.lineHeight}; overflow-wrap: break-word; }
.name { font-family: Georgia, 'Noto Serif', serif; font-weight: bold; }
.divider { align-self: ${isRound ? 'center' : 'flex-start'}; width: ${dividerWidth}pt;
  margin: ${dividerMargin.toFixed(2)}pt 0; border-top: ${dividerHeight}pt solid; }`;
}

function renderLabel(label, sheetLayout) {
  const { name, details, accentColor } = label;
  const { nameFontSize, detailFontSize } = fitLabelFontSizes(label, sheetLayout);
  const renderAccent = (className) =>
    `<div class="${className}" style="color:${escapeHtml(accentColor)}"></div>`;
  const nameHtml =
    name &&
    `<div class="name" dir="auto" style="font-size:${nameFontSize.toFixed(2)}pt">${escapeHtml(name)}</div>`;
  const detailsHtml = details
    .map(
      (text) => `<div style="font-size:${detailFontSize.toFixed(2)}pt">${escapeHtml(text)}</div>`,
    )
    .join('');
  const textHtml = [nameHtml, detailsHtml].filter(Boolean).join(renderAccent('divider'));

  return [
    sheetLayout.hasCutLines ? '<div class="outline"></div>' : '',
    renderAccent(sheetLayout.isRound ? 'ring' : 'stripe'),
    `<div class="text">${textHtml}</div>`,
  ].join('');
}

/** Renders `labels`, each `{ name, details, accentColor }`, from `firstPositionIndex` onwards. */
export function renderLabelSheetHtml({ labels, sheetLayout, firstPositionIndex, locale, title }) {
  // Copies are one object, so their text is fitted once.
  const htmlByLabel = new Map(
    Array.from(new Set(labels), (label) => [label, renderLabel(label, sheetLayout)]),
  );
  const cells = labels.map((label) => htmlByLabel.get(label));
  const pages = paginateLabels(cells, sheetLayout, firstPositionIndex);
  const css = renderLabelCss(sheetLayout);
  return renderSheetDocument({ pages, sheetLayout, locale, title, css });
}
