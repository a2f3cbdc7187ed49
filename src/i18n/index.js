// Hermes lacks Intl.PluralRules, and without it i18next silently uses English plural rules.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { DEFAULT_LANGUAGE_TAG } from './languages';
import { localeModules } from './localeModules';

const NAMESPACE = 'translation';

const i18n = createInstance();

i18n.init({
  lng: DEFAULT_LANGUAGE_TAG,
  fallbackLng: DEFAULT_LANGUAGE_TAG,
  load: 'currentOnly',
  resources: {
    [DEFAULT_LANGUAGE_TAG]: { [NAMESPACE]: localeModules[DEFAULT_LANGUAGE_TAG]() },
  },
  initAsync: false,
  interpolation: { escapeValue: false },
});

export function activateLanguage(languageTag) {
  if (languageTag === i18n.language) {
    return;
  }
  if (!i18n.hasResourceBundle(languageTag, NAMESPACE)) {
    i18n.addResourceBundle(languageTag, NAMESPACE, localeModules[languageTag]());
  }
  i18n.changeLanguage(languageTag);
}

export default i18n;
