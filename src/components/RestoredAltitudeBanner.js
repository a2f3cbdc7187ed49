import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useFormatters from '../hooks/useFormatters';
import useSettings from '../hooks/useSettings';
import Banner from './Banner';
import Button from './Button';

/** Asks for the altitude after a restore, because the backup may come from another kitchen. */
export default function RestoredAltitudeBanner() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { settings } = useSettings();
  const { formatAltitude } = useFormatters();
  if (!settings.needsAltitudeConfirmation) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      message={t('home.restoredAltitude', { altitude: formatAltitude(settings.altitudeFt) })}
    >
      <Button
        variant="secondary"
        label={t('home.confirmAltitude')}
        isCompact
        onPress={() => navigation.navigate('Altitude')}
      />
    </Banner>
  );
}
