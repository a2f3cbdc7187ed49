import { darkColors, lightColors } from '../../src/theme/colors';

const MIN_CONTRAST_RATIO = 4.5;

const TEXT_AND_SURFACE_PAIRS = [
  ...['text', 'secondaryText', 'primary'].flatMap((text) =>
    ['background', 'card', 'muted', 'successSurface', 'warningSurface'].map((surface) => [
      text,
      surface,
    ]),
  ),
  ...['success', 'warning', 'danger', 'info'].flatMap((tone) => [
    [`${tone}Text`, `${tone}Surface`],
    [`${tone}Text`, 'card'],
  ]),
  ...['success', 'warning', 'danger'].map((fill) => ['onFill', fill]),
  ['onPrimary', 'primary'],
  ['onPrimary', 'infoText'],
];

// The WCAG 2 definition of relative luminance.
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor.match(/\w\w/g).map((hexChannel) => {
    const channel = parseInt(hexChannel, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
  ['light', lightColors],
  ['dark', darkColors],
])('%s theme', (_, colors) => {
  test.each(TEXT_AND_SURFACE_PAIRS)('%s on %s has a contrast of at least 4.5', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(
      MIN_CONTRAST_RATIO,
    );
  });

  test.each(colors.headerGradient)('header text on %s has a contrast of at least 4.5', (color) => {
    expect(getContrastRatio(colors.onHeader, color)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });
});
