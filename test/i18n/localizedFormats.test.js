import { parseAltitude } from '../../src/domain/altitude';
import { normalizeDigits } from '../../src/domain/digits';
import { activateLanguage } from '../../src/i18n';
import { createFormatters } from '../../src/i18n/formatters';
import { LANGUAGES } from '../../src/i18n/languages';

function createLanguageFormatters(languageTag, unit = 'ft') {
  activateLanguage(languageTag);
  return createFormatters({ unit });
}

describe.each(LANGUAGES)('$tag', ({ tag }) => {
  test('shows the Gregorian year', () => {
    const { formatDate } = createLanguageFormatters(tag);

    expect(normalizeDigits(formatDate('2027-08-14'))).toContain('2027');
  });

  test('parses an altitude in its own number format', () => {
    const { formatNumber } = createLanguageFormatters(tag);

    expect(parseAltitude(formatNumber(10_000), 'ft')).toEqual({ altitudeFt: 10_000 });
  });
});

test('uses the Russian plural forms', () => {
  const { formatJarCount } = createLanguageFormatters('ru');

  expect([21, 3, 5].map((count) => formatJarCount(count))).toEqual([
    '21 банка',
    '3 банки',
    '5 банок',
  ]);
});

test('sorts Ä after Z in Swedish', () => {
  const { compareText } = createLanguageFormatters('sv');

  expect(['Äpple', 'Zucchini'].sort(compareText)).toEqual(['Zucchini', 'Äpple']);
});

test('isolates a range as left-to-right in Hebrew', () => {
  const { formatAltitudeRange } = createLanguageFormatters('he');

  expect(formatAltitudeRange({ minFt: 1001, maxFt: 3000 })).toContain(
    '\u20661,001\u200e–\u2060\u200e3,000\u2069',
  );
});

test('isolates the direction of a lot in Arabic', () => {
  const { formatLot } = createLanguageFormatters('ar');

  expect(formatLot('270814-2')).toContain('\u2068270814-2\u2069');
});

test('joins details with a comma in Persian, where a middle dot looks like zero', () => {
  const { joinDetails } = createLanguageFormatters('fa');

  expect(joinDetails(['۷', '۱۳'])).toBe('۷، ۱۳');
});

test('separates a Latin unit from its metric parenthesis in Hebrew', () => {
  const { formatPressure } = createLanguageFormatters('he', 'm');

  expect(formatPressure(12)).toContain('\u200f (');
});
