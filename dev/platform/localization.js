import { getLocales } from 'expo-localization';

/** A browser reports no measurement system, so this derives one from the region, as a phone does. */
export function createBrowserLocalization() {
  const locales = getLocales().map((locale) => {
    const { region } = new Intl.Locale(locale.languageTag).maximize();
    return { ...locale, measurementSystem: region === 'US' ? 'us' : 'metric' };
  });
  return { getLocales: () => locales };
}
