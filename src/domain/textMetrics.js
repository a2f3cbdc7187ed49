// The print engine chooses the font, so text cannot be measured in advance. These widths, in em,
// are generous for a bold serif face. The first matching pattern applies.
const CHARACTER_WIDTHS = [
  [/[\u0300-\u036f]/, 0],
  [/[ fijlt.,:;'’!|]/, 0.38],
  [/[mwMW@%ÆŒæœЖМФШЩЫЮжмфшщыю]/, 1.15],
  [/[A-Z&À-ÞΑ-ΩЀ-Я]/, 0.85],
  [/[\u0020-\u08ff]/, 0.66],
  [/[\u{10000}-\u{10ffff}]/u, 1.4],
];
// Indic, Southeast Asian and East Asian scripts.
const DEFAULT_CHARACTER_WIDTH = 1.08;

const getCharacterWidth = (character) =>
  CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character))?.[1] ?? DEFAULT_CHARACTER_WIDTH;

export function estimateWidthEm(text) {
  return Array.from(text).reduce((width, character) => width + getCharacterWidth(character), 0);
}

/** Counts lines when `text` wraps at spaces, and inside any word that is wider than a line. */
export function estimateLineCount(text, lineWidthEm) {
  const segments = text
    .split(/( )/)
    .flatMap((word) => (estimateWidthEm(word) > lineWidthEm ? ['\n', ...word] : [word]));
  let lineCount = 1;
  let usedWidthEm = 0;
  for (const segment of segments) {
    const isLineBreak = segment === '\n';
    const widthEm = isLineBreak ? 0 : estimateWidthEm(segment);
    const isOverflowing = segment !== ' ' && usedWidthEm + widthEm > lineWidthEm;
    if (usedWidthEm > 0 && (isLineBreak || isOverflowing)) {
      lineCount += 1;
      usedWidthEm = 0;
    }
    usedWidthEm += widthEm;
  }
  return lineCount;
}
