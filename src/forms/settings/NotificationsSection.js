import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import FeatureRow from '../../components/FeatureRow';
import SectionHeading from '../../components/SectionHeading';
import useNotificationStatus from '../../hooks/useNotificationStatus';
import usePlatform from '../../hooks/usePlatform';

export default function NotificationsSection() {
  const { t } = useTranslation();
  const { linking } = usePlatform();
  const { permissionStatus, requestPermission } = useNotificationStatus();
  if (!permissionStatus) return null;
  const isGranted = permissionStatus === 'granted';
  const canPrompt = permissionStatus === 'undetermined';

  return (
    <>
      <SectionHeading title={t('settings.notifications.title')} />
      <Card>
        <FeatureRow
          icon={isGranted ? 'notifications-outline' : 'notifications-off-outline'}
          tone={isGranted ? 'success' : 'warning'}
          title={t(`settings.notifications.statuses.${permissionStatus}`)}
          body={t('settings.notifications.purpose')}
        />
        {Platform.OS === 'android' && (
          <AppText variant="detail" color="secondaryText">
            {t('settings.notifications.androidPause')}
          </AppText>
        )}
        <Button
          variant="secondary"
          label={canPrompt ? t('settings.notifications.allow') : t('common.openSettings')}
          isCompact
          onPress={canPrompt ? requestPermission : linking.openSystemSettings}
        />
      </Card>
    </>
  );
}
