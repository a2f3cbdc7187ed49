import i18n from './index';
import { getLanguage } from './languages';
import { createQuantityFormatters } from './quantityFormatters';
import { createTextFormatters } from './textFormatters';
import { createTimeFormatters } from './timeFormatters';

/** With `unit` set to 'm', quantities also show their metric value. */
export function createFormatters({ unit, languageTag = i18n.language, locale = languageTag }) {
  const t = i18n.getFixedT(languageTag);
  const language = getLanguage(languageTag);
  const collator = new Intl.Collator(locale);

  return {
    locale,
    compareText: (first, second) => collator.compare(first, second),
    ...createQuantityFormatters({ locale, unit, t, isRtl: language.isRtl }),
    ...createTextFormatters({ t, language }),
    ...createTimeFormatters({ locale, t }),
  };
}
