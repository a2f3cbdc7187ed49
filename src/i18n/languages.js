export const DEFAULT_LANGUAGE_TAG = 'en';

/** `name` is the language's own name. A locale file is evaluated on its first use. */
export const LANGUAGES = [
  { tag: 'en', name: 'English', getStrings: () => require('./locales/en.json') },
];

export function getLanguage(tag) {
  return LANGUAGES.find((language) => language.tag === tag);
}
