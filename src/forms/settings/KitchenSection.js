import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import SectionHeading from '../../components/SectionHeading';
import { MAX_DIAL_ERROR_PSI } from '../../domain/processSchedule';
import useFormatters from '../../hooks/useFormatters';
import usePlatform from '../../hooks/usePlatform';
import useSettings from '../../hooks/useSettings';

export default function KitchenSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { linking } = usePlatform();
  const { formatAltitude, formatPressure } = useFormatters();
  const { settings } = useSettings();
  const { altitudeFt, altitudeSource, gauge, dialErrorPsi, isLocationDenied } = settings;
  const altitudeText = formatAltitude(altitudeFt);
  const openAltitudeScreen = () => navigation.navigate('Altitude');

  function formatDialError() {
    const magnitudePsi = Math.abs(dialErrorPsi);
    if (magnitudePsi === 0) return t('dialError.noCorrection');
    if (magnitudePsi > MAX_DIAL_ERROR_PSI) return t('dialError.tooLarge');
    return t(dialErrorPsi > 0 ? 'dialError.readsHighBy' : 'dialError.readsLowBy', {
      pressure: formatPressure(magnitudePsi),
    });
  }

  return (
    <>
      <SectionHeading title={t('settings.kitchen')} />
      <Card isFlush>
        <ListRow
          icon="location-outline"
          label={t('altitude.label')}
          detail={
            altitudeSource === 'gps'
              ? t('settings.gpsAltitude', { altitude: altitudeText })
              : altitudeText
          }
          onPress={openAltitudeScreen}
        />
        <ListRow
          icon="speedometer-outline"
          label={t('common.gauge.label')}
          detail={gauge ? t(`common.gauge.${gauge}`) : t('settings.noGauge')}
          onPress={openAltitudeScreen}
        />
        {gauge === 'dial' && (
          <ListRow
            icon="construct-outline"
            label={t('dialError.label')}
            detail={formatDialError()}
            onPress={openAltitudeScreen}
          />
        )}
      </Card>
      {isLocationDenied && (
        <Banner title={t('altitude.gpsErrors.denied')} message={t('settings.locationDenied')}>
          <Button
            variant="secondary"
            label={t('common.openSettings')}
            isCompact
            onPress={linking.openSystemSettings}
          />
        </Banner>
      )}
    </>
  );
}
