import { useTranslation } from 'react-i18next';
import useFormatters from './useFormatters';

/** Returns a text such as "3 pints left", or undefined without a `pantryItem`. */
export default function useJarsLeftText(pantryItem) {
  const { t } = useTranslation();
  const { formatJarCount } = useFormatters();
  if (!pantryItem) return undefined;
  if (pantryItem.jarsLeft === 0) return t('pantry.noJarsLeft');
  return t('pantry.jarsLeft', { jars: formatJarCount(pantryItem.jarsLeft, pantryItem.jarSize) });
}
