import { useTranslation } from 'react-i18next';
import { MAX_USDA_DIAL_ALTITUDE_FT } from '../../domain/gauges';
import { getProcessSchedule } from '../../domain/processSchedule';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../AppText';
import DialSourceNote from './DialSourceNote';

/** Explains each way in which the dial pressure for `lookup` is not USDA's published one. */
export default function DialNotes({ lookup }) {
  const { t } = useTranslation();
  const { formatPressure } = useFormatters();
  const { psi } = getProcessSchedule(lookup);
  if (!psi || lookup.gauge !== 'dial') {
    return null;
  }
  const correctionPsi = psi - getProcessSchedule({ ...lookup, dialErrorPsi: 0 }).psi;
  return (
    <>
      {correctionPsi > 0 && (
        <AppText variant="label">
          {t('recipeDetail.dialCorrection', { pressure: formatPressure(correctionPsi) })}
        </AppText>
      )}
      {lookup.altitudeFt > MAX_USDA_DIAL_ALTITUDE_FT && <DialSourceNote />}
    </>
  );
}
