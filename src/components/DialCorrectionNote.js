import { useTranslation } from 'react-i18next';
import { getProcessSchedule } from '../domain/processSchedule';
import useFormatters from '../hooks/useFormatters';
import AppText from './AppText';

/** Explains why the pressure for `lookup` is above the published one, if it is. */
export default function DialCorrectionNote({ lookup }) {
  const { t } = useTranslation();
  const { formatPressure } = useFormatters();
  const { psi } = getProcessSchedule(lookup);
  const publishedPsi = getProcessSchedule({ ...lookup, dialErrorPsi: 0 }).psi;
  if (!psi || psi === publishedPsi) {
    return null;
  }
  return (
    <AppText variant="label">
      {t('recipeDetail.dialCorrection', { pressure: formatPressure(psi - publishedPsi) })}
    </AppText>
  );
}
