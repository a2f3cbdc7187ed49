import { convertFeetToMeters } from '../domain/altitude';
import { convertToMetric, getBracketLimitM, JAR_VOLUMES_ML } from '../domain/metric';
import { isolateLeftToRight, LEFT_TO_RIGHT_MARK, RIGHT_TO_LEFT_MARK } from './bidi';

const FRACTION_GLYPHS = {
  0.13: '⅛',
  0.19: '³⁄₁₆',
  0.25: '¼',
  0.33: '⅓',
  0.5: '½',
  0.67: '⅔',
  0.75: '¾',
};

const NO_BREAK_SPACE = '\u00a0';
const WORD_JOINER = '\u2060';
// A left-to-right range that wraps inside right-to-left text reads as two unrelated numbers.
const LEFT_TO_RIGHT_DASH = `${LEFT_TO_RIGHT_MARK}–${WORD_JOINER}${LEFT_TO_RIGHT_MARK}`;

export function createQuantityFormatters({ locale, unit: altitudeUnit, t, isRtl }) {
  const numberFormat = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const isMetric = altitudeUnit === 'm';

  const formatNumber = (number) => numberFormat.format(number);

  const isolateAmount = (text) => (isRtl ? isolateLeftToRight(text) : text);

  function formatFraction(number) {
    const wholeNumber = Math.floor(number);
    const glyph = FRACTION_GLYPHS[Math.round((number - wholeNumber) * 100) / 100];
    if (!glyph) {
      return formatNumber(number);
    }
    return wholeNumber === 0 ? glyph : isolateAmount(formatNumber(wholeNumber) + glyph);
  }

  function formatMeasure({ amount, maxAmount, unit }, formatAmount = formatNumber) {
    const dash = isRtl ? LEFT_TO_RIGHT_DASH : '–';
    const amountText =
      maxAmount === undefined
        ? formatAmount(amount)
        : isolateAmount(formatAmount(amount) + dash + formatAmount(maxAmount));
    if (unit === 'count') {
      return amountText;
    }
    // A fraction below one takes the singular: "½ cup".
    const text = t(`units.${unit}`, {
      amount: amountText,
      count: Math.max(1, maxAmount ?? amount),
    });
    // A range that cannot wrap at its dash must wrap before its unit to fit a table column.
    return text.includes(WORD_JOINER) ? text : text.replace(' ', NO_BREAK_SPACE);
  }

  /** Returns `{ text, metricText }`; `metricText` is null in feet and for units such as minutes. */
  function formatQuantityParts(quantity) {
    const metricQuantity = isMetric ? convertToMetric(quantity) : null;
    return {
      text: formatMeasure(quantity, formatFraction),
      metricText: metricQuantity && formatMeasure(metricQuantity),
    };
  }

  function joinParts({ text, metricText }) {
    if (!metricText) return text;
    // Without the mark, a Latin unit such as psi joins the parenthesis and leaves its own number.
    return `${text}${isRtl ? RIGHT_TO_LEFT_MARK : ''} (${metricText})`;
  }

  const formatQuantity = (quantity) => joinParts(formatQuantityParts(quantity));

  const formatJarSizeParts = (jarSize) => ({
    text: t(`common.jarSize.${jarSize}`),
    metricText: isMetric ? formatMeasure({ amount: JAR_VOLUMES_ML[jarSize], unit: 'ml' }) : null,
  });

  const formatAltitudeRangeParts = ({ minFt, maxFt }) => ({
    text: formatMeasure({ amount: minFt, maxAmount: maxFt, unit: 'ft' }),
    metricText: isMetric
      ? formatMeasure({
          amount: minFt === 0 ? 0 : getBracketLimitM(minFt - 1) + 1,
          maxAmount: getBracketLimitM(maxFt),
          unit: 'm',
        })
      : null,
  });

  return {
    formatNumber,
    formatQuantity,
    formatQuantityParts,
    formatJarSizeParts,
    formatAltitudeRangeParts,
    formatMinutes: (minutes) => formatQuantity({ amount: minutes, unit: 'min' }),
    formatPressure: (psi) => formatQuantity({ amount: psi, unit: 'psi' }),
    formatJarSize: (jarSize) => joinParts(formatJarSizeParts(jarSize)),
    formatJarCount: (count, jarSize) => t(`common.jarCount.${jarSize ?? 'any'}`, { count }),
    formatAltitudeRange: (bracket) => joinParts(formatAltitudeRangeParts(bracket)),
    formatAltitude: (altitudeFt, unit = altitudeUnit) =>
      formatMeasure({ amount: unit === 'm' ? convertFeetToMeters(altitudeFt) : altitudeFt, unit }),
    /** Formats the quantities of a content text for use as its placeholder values. */
    formatValues: (quantities = {}) =>
      Object.fromEntries(
        Object.entries(quantities).map(([name, quantity]) => [name, formatQuantity(quantity)]),
      ),
  };
}
