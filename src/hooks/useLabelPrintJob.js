import { useTranslation } from 'react-i18next';
import { getRecipe } from '../content';
import { LABEL_STYLE } from '../domain/labelLayout';
import { getSheetLayout } from '../domain/labelSheetLayout';
import { useTheme } from '../theme';
import useFormatters from './useFormatters';

/** Returns the printJob of services/labels.js. Each of `batches` has a `copyCount`. */
export default function useLabelPrintJob({ batches, fields, sheet, firstPositionIndex }) {
  const { t } = useTranslation();
  const { isRtl } = useTheme();
  const { formatLongDate, formatLot, locale } = useFormatters();

  function createLabel({ name, date, bestBy, lot, recipeId }) {
    return {
      name: fields.name ? name : '',
      details: [
        fields.date && t('batch.cannedOn', { date: formatLongDate(date) }),
        fields.bestBy && t('pantry.bestBy', { date: formatLongDate(bestBy) }),
        fields.lot && lot && formatLot(lot),
      ].filter(Boolean),
      accentColor: getRecipe(recipeId)?.artwork.pieceColor ?? LABEL_STYLE.defaultAccentColor,
    };
  }

  return {
    labels: batches.flatMap((batch) => Array(batch.copyCount).fill(createLabel(batch))),
    sheetLayout: getSheetLayout(sheet, { isRtl }),
    firstPositionIndex,
    locale,
    title: t('labels.title'),
  };
}
