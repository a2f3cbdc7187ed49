import { getDefaultUnit, getFormatLocale, resolveLanguageTag } from '../../src/i18n/deviceLocale';

const toLocales = (...languageTags) => languageTags.map((languageTag) => ({ languageTag }));

test.each([
  ['de-AT', 'de'],
  ['iw-IL', 'he'],
  ['in-ID', 'id'],
  ['no-NO', 'nb'],
  ['tl-PH', 'fil'],
  ['zh-CN', 'zh-Hans'],
  ['zh-Hans-HK', 'zh-Hans'],
  ['zh-TW', 'zh-Hant'],
  ['zh-Hant-CN', 'zh-Hant'],
  ['is-IS', 'en'],
])('resolves the phone language %s to %s', (languageTag, expectedTag) => {
  expect(resolveLanguageTag(null, toLocales(languageTag))).toBe(expectedTag);
});

test("uses the phone's second language when the first is missing", () => {
  expect(resolveLanguageTag(null, toLocales('eu-ES', 'es-ES'))).toBe('es');
});

test("prefers the selected language to the phone's", () => {
  expect(resolveLanguageTag('fi', toLocales('de-DE'))).toBe('fi');
});

test.each([
  ['en', 'en-GB'],
  ['de', 'de'],
])('formats %s as %s on a British phone', (languageTag, expectedLocale) => {
  expect(getFormatLocale(languageTag, [{ languageTag: 'en-GB', regionCode: 'GB' }])).toBe(
    expectedLocale,
  );
});

test.each([
  ['metric', 'm'],
  ['us', 'ft'],
])('starts the %s measurement system on %s', (measurementSystem, expectedUnit) => {
  expect(getDefaultUnit([{ measurementSystem }])).toBe(expectedUnit);
});
