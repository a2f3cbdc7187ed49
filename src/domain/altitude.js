import { normalizeDigits } from './digits';
import { MAX_ALTITUDE_FT, MAX_ALTITUDE_M } from './limits';

export const ALTITUDE_UNITS = ['ft', 'm'];

const FEET_PER_METER = 3.28084;

const DIRECTION_MARKS = /[\u061c\u200e\u200f]/g;
// Arabic comma, Arabic thousands separator, full-width comma.
const COMMA_VARIANTS = /[\u060c\u066c\uff0c]/g;

// Digits alone, or groups of three digits with the same separator throughout.
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,.'’\s])\d{3}(\2\d{3})*)$/;
const NEGATIVE_NUMBER = /^[-−–]\s*\d/;
// U+066B is the Arabic decimal separator.
const DECIMAL_NUMBER = /^[\d,.'’\s]*([,.]\d{1,2}|\u066b\d+)$/;
const DIGITS_AND_SEPARATORS = /^\d[\d,.'’\s]*$/;
const UNIT_SUFFIXES = { ft: /(ft|feet|foot)\.?$/i, m: /(m|meters?|metres?)\.?$/i };

function getSyntaxErrorCode(text) {
  if (text === '') return 'empty';
  if (NEGATIVE_NUMBER.test(text)) return 'negative';
  if (DECIMAL_NUMBER.test(text)) return 'fraction';
  if (DIGITS_AND_SEPARATORS.test(text)) return 'grouping';
  return 'notNumber';
}

/** Rounds up to whole feet. MAX_ALTITUDE_M gives MAX_ALTITUDE_FT, where the formula gives 10,001. */
export function convertMetersToFeet(altitudeM) {
  const altitudeFt = Math.ceil(altitudeM * FEET_PER_METER);
  return altitudeM <= MAX_ALTITUDE_M ? Math.min(altitudeFt, MAX_ALTITUDE_FT) : altitudeFt;
}

/** Returns whole meters for display. It inverts convertMetersToFeet for every whole meter. */
export function convertFeetToMeters(altitudeFt) {
  return Math.round(altitudeFt / FEET_PER_METER);
}

/** Splits "600 m" into `{ amountText: '600', suffixUnit: 'm' }`. Without a unit, `suffixUnit` is null. */
export function splitUnitSuffix(text) {
  const trimmedText = text.replace(DIRECTION_MARKS, '').trim();
  for (const suffixUnit of ALTITUDE_UNITS) {
    const suffixIndex = trimmedText.search(UNIT_SUFFIXES[suffixUnit]);
    if (suffixIndex > 0)
      return { amountText: trimmedText.slice(0, suffixIndex).trim(), suffixUnit };
  }
  return { amountText: trimmedText, suffixUnit: null };
}

/**
 * Parses `text` as a whole number of `unit` ('ft' or 'm'), or of the unit that ends `text`. Returns
 * `{ altitudeFt }`, or `{ errorCode }`: empty, negative, fraction, grouping, notNumber or
 * altitudeOutOfRange.
 */
export function parseAltitude(text, unit) {
  const { amountText, suffixUnit } = splitUnitSuffix(text);
  const normalizedText = normalizeDigits(amountText).replace(COMMA_VARIANTS, ',');
  if (!WHOLE_NUMBER.test(normalizedText)) return { errorCode: getSyntaxErrorCode(normalizedText) };

  const amount = Number(normalizedText.replace(/\D/g, ''));
  const altitudeFt = (suffixUnit ?? unit) === 'm' ? convertMetersToFeet(amount) : amount;
  return altitudeFt > MAX_ALTITUDE_FT ? { errorCode: 'altitudeOutOfRange' } : { altitudeFt };
}
