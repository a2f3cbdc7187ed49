import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormattersContext } from '../../hooks/contexts';
import usePlatform from '../../hooks/usePlatform';
import { getFormatLocale } from '../../i18n/deviceLocale';
import { createFormatters } from '../../i18n/formatters';

/** Shares one set of formatters, because Intl objects are slow to construct. */
export default function FormattersProvider({ unit, children }) {
  const { localization } = usePlatform();
  const languageTag = useTranslation().i18n.language;

  const formatters = useMemo(() => {
    const locale = getFormatLocale(languageTag, localization.getLocales());
    return createFormatters({ unit, languageTag, locale });
  }, [languageTag, localization, unit]);

  return <FormattersContext value={formatters}>{children}</FormattersContext>;
}
