const US_ENGLISH_LOCALE = {
  languageTag: 'en-US',
  languageCode: 'en',
  languageScriptCode: null,
  regionCode: 'US',
  textDirection: 'ltr',
  measurementSystem: 'us',
};

export function createFakeLocalization() {
  let locales = [US_ENGLISH_LOCALE];

  return {
    getLocales: () => locales,

    setLocales(newLocales) {
      locales = newLocales;
    },
  };
}
