import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../components/AppText';
import Banner from '../../components/Banner';
import ConfirmDialog from '../../components/ConfirmDialog';
import useFormatters from '../../hooks/useFormatters';

export default function GpsConfirmDialog({ gpsResult, unit, onConfirm, onCancel }) {
  const { t } = useTranslation();
  const { formatAltitude } = useFormatters();
  const { altitudeFt, isRoundedUp } = gpsResult;

  return (
    <ConfirmDialog
      // A fix takes seconds, in which the user can open a picker or another dialog.
      isTopmost
      title={t('altitude.confirm.title')}
      confirmLabel={t('altitude.confirm.accept')}
      cancelLabel={t('altitude.confirm.reject')}
      onConfirm={onConfirm}
      onCancel={onCancel}
    >
      <View accessible>
        <AppText variant="result" color="primary" isCentered>
          {formatAltitude(altitudeFt, unit)}
        </AppText>
        <AppText color="secondaryText" isCentered>
          {formatAltitude(altitudeFt, unit === 'm' ? 'ft' : 'm')}
        </AppText>
      </View>
      {isRoundedUp && <Banner message={t('altitude.confirm.roundedUp')} />}
    </ConfirmDialog>
  );
}
