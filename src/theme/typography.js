const MANROPE_FAMILIES = {
  400: 'Manrope_400Regular',
  600: 'Manrope_600SemiBold',
  800: 'Manrope_800ExtraBold',
};

const TEXT_VARIANTS = {
  caption: { fontSize: 12, lineHeight: 17, weight: 400 },
  badge: { fontSize: 12, lineHeight: 17, weight: 800 },
  detail: { fontSize: 14, lineHeight: 20, weight: 400 },
  label: { fontSize: 14, lineHeight: 20, weight: 600 },
  detailStrong: { fontSize: 14, lineHeight: 20, weight: 800 },
  body: { fontSize: 16, lineHeight: 23, weight: 400 },
  bodyMedium: { fontSize: 16, lineHeight: 23, weight: 600 },
  bodyStrong: { fontSize: 16, lineHeight: 23, weight: 800 },
  step: { fontSize: 17, lineHeight: 26, weight: 400 },
  cardTitle: { fontSize: 18, lineHeight: 25, weight: 800 },
  screenTitle: { fontSize: 22, lineHeight: 30, weight: 800 },
  headline: { fontSize: 28, lineHeight: 38, weight: 800 },
  figure: { fontSize: 32, lineHeight: 40, weight: 800 },
  result: { fontSize: 48, lineHeight: 58, weight: 800 },
  timer: { fontSize: 64, lineHeight: 76, weight: 800, fontVariant: ['tabular-nums'] },
};

// Thai, Devanagari and Arabic marks extend past Latin line boxes.
const SYSTEM_FONT_LINE_HEIGHT_FACTOR = 1.1;

/** Returns the text style of each variant. `usesSystemFont` is for scripts that Manrope lacks. */
export function createTypography(usesSystemFont) {
  const entries = Object.entries(TEXT_VARIANTS).map(([variant, { weight, ...style }]) => {
    const fontStyle = usesSystemFont
      ? {
          fontWeight: String(weight),
          lineHeight: Math.round(style.lineHeight * SYSTEM_FONT_LINE_HEIGHT_FACTOR),
        }
      : { fontFamily: MANROPE_FAMILIES[weight] };
    return [variant, { ...style, ...fontStyle }];
  });
  return Object.fromEntries(entries);
}
