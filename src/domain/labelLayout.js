// The design of one label, shared by the printed sheet and its preview. Lengths are points.
import { POINTS_PER_UNIT } from './labelSheetLayout';
import { estimateLineCount, estimateWidthEm } from './textMetrics';

export const LABEL_STYLE = {
  inkColor: 'black',
  guideColor: 'darkgray',
  defaultAccentColor: 'seagreen',
  lineHeight: 1.25,
  ringWidth: 2.5,
  dividerWidth: 22,
  dividerHeight: 1,
};

// Printers feed paper imprecisely, so nothing is drawn this close to the die cut.
const RECTANGLE_INSET = 2 * POINTS_PER_UNIT.mm;
const CIRCLE_INSET = 3 * POINTS_PER_UNIT.mm;
const STRIPE_WIDTH = 5;
const STRIPE_GAP = 7;
const RING_GAP = 1.5;

// Android's WebView enlarges text below 8 px, which is 6 pt.
const MIN_FONT_SIZE = 6;
const MIN_UNBROKEN_WORD_FONT_SIZE = 8;
const MAX_DETAIL_FONT_SIZE = 9;
const MAX_NAME_FONT_SIZE = 20;
const FONT_SIZE_STEP = 0.5;
// Details are set in a regular sans-serif face, which is narrower than the name's bold serif.
const DETAIL_WIDTH_RATIO = 0.92;

/**
 * Returns the boxes of the accent (a ring or a stripe) and of the text, which all labels of a
 * sheet share. `start` is measured in the reading direction.
 */
export function getLabelFrame({ isRound, labelWidth, labelHeight }) {
  const createCenteredBox = (width, height) => ({
    start: (labelWidth - width) / 2,
    top: (labelHeight - height) / 2,
    width,
    height,
  });
  const dividerMargin = labelHeight / 36;

  if (isRound) {
    const ringDiameter = labelWidth - 2 * CIRCLE_INSET;
    const freeDiameter = ringDiameter - 2 * (LABEL_STYLE.ringWidth + RING_GAP);
    // The diagonal of this 4:3 rectangle is freeDiameter, so it lies inside the ring.
    const textBox = createCenteredBox(0.8 * freeDiameter, 0.6 * freeDiameter);
    return { accentBox: createCenteredBox(ringDiameter, ringDiameter), textBox, dividerMargin };
  }
  const box = createCenteredBox(
    labelWidth - 2 * RECTANGLE_INSET,
    labelHeight - 2 * RECTANGLE_INSET,
  );
  const indent = STRIPE_WIDTH + STRIPE_GAP;
  const textBox = { ...box, start: box.start + indent, width: box.width - indent };
  return { accentBox: { ...box, width: STRIPE_WIDTH }, textBox, dividerMargin };
}

function estimateHeight(text, fontSize, width) {
  return estimateLineCount(text, width / fontSize) * fontSize * LABEL_STYLE.lineHeight;
}

function getSingleLineFontSize(texts, width) {
  return Math.min(...texts.map((text) => Math.floor((10 * width) / estimateWidthEm(text)) / 10));
}

function fitNameFontSize(name, { width, height, maxFontSize }) {
  const unbrokenFontSize = getSingleLineFontSize(name.split(' '), width);
  const canKeepWords = unbrokenFontSize >= MIN_UNBROKEN_WORD_FONT_SIZE;
  let fontSize = canKeepWords ? Math.min(maxFontSize, unbrokenFontSize) : maxFontSize;
  while (fontSize > MIN_FONT_SIZE && estimateHeight(name, fontSize, width) > height) {
    fontSize -= FONT_SIZE_STEP;
  }
  return Math.max(fontSize, MIN_FONT_SIZE);
}

/** Returns the largest font sizes at which the `name` and `details` of a label fit its text box. */
export function fitLabelFontSizes({ name, details }, sheetLayout) {
  const { textBox, dividerMargin } = getLabelFrame(sheetLayout);
  const detailWidth = textBox.width / DETAIL_WIDTH_RATIO;
  const detailFontSize = Math.max(
    MIN_FONT_SIZE,
    Math.min(MAX_DETAIL_FONT_SIZE, textBox.height / 8, getSingleLineFontSize(details, detailWidth)),
  );
  const detailsHeight = details.reduce(
    (height, detail) => height + estimateHeight(detail, detailFontSize, detailWidth),
    2 * dividerMargin + LABEL_STYLE.dividerHeight,
  );
  const nameFontSize = fitNameFontSize(name, {
    width: textBox.width,
    height: textBox.height - detailsHeight,
    maxFontSize: Math.min(MAX_NAME_FONT_SIZE, textBox.height / 3.5),
  });
  return { nameFontSize, detailFontSize };
}
