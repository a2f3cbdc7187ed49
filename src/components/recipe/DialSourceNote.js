import { useTranslation } from 'react-i18next';
import { MAX_USDA_DIAL_ALTITUDE_FT } from '../../domain/gauges';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../AppText';

export default function DialSourceNote() {
  const { t } = useTranslation();
  const { formatAltitude } = useFormatters();
  return (
    <AppText variant="detail" color="secondaryText">
      {t('recipeDetail.dialSource', { altitude: formatAltitude(MAX_USDA_DIAL_ALTITUDE_FT) })}
    </AppText>
  );
}
