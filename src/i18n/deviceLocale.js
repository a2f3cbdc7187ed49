import { DEFAULT_LANGUAGE_TAG, getLanguage } from './languages';

// Android reports the withdrawn ISO 639 codes of some languages.
const LANGUAGE_ALIASES = { iw: 'he', in: 'id', no: 'nb', nn: 'nb', tl: 'fil' };
const TRADITIONAL_CHINESE_SUBTAGS = ['hant', 'tw', 'hk', 'mo'];

function toLanguageTag({ languageTag }) {
  const [languageCode, ...subtags] = languageTag.toLowerCase().split(/[-_]/);
  if (languageCode !== 'zh') {
    return LANGUAGE_ALIASES[languageCode] ?? languageCode;
  }
  // The script subtag precedes the region, so zh-Hans-HK is simplified.
  return TRADITIONAL_CHINESE_SUBTAGS.includes(subtags[0]) ? 'zh-Hant' : 'zh-Hans';
}

/** Returns `selectedTag`, or when it is null the phone's first language that the app has. */
export function resolveLanguageTag(selectedTag, deviceLocales) {
  const candidateTags = [selectedTag, ...deviceLocales.map(toLanguageTag)];
  return candidateTags.find(getLanguage) ?? DEFAULT_LANGUAGE_TAG;
}

/** Adds the region when the phone uses the same language, so that en-GB gets British dates. */
export function getFormatLocale(languageTag, deviceLocales) {
  const deviceLocale = deviceLocales.find((locale) => toLanguageTag(locale) === languageTag);
  return deviceLocale?.regionCode ? `${languageTag}-${deviceLocale.regionCode}` : languageTag;
}

export function getDefaultUnit([deviceLocale]) {
  return ['metric', 'uk'].includes(deviceLocale.measurementSystem) ? 'm' : 'ft';
}
