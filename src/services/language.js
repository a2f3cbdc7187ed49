import { activateLanguage } from '../i18n';
import { resolveLanguageTag } from '../i18n/deviceLocale';

/** Activates the language `selectedTag`, or the phone's language when it is null. */
export function applyLanguageSetting({ localization }, selectedTag) {
  activateLanguage(resolveLanguageTag(selectedTag, localization.getLocales()));
}
