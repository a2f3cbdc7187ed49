import { useTranslation } from 'react-i18next';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import useNotificationStatus from '../../hooks/useNotificationStatus';
import usePlatform from '../../hooks/usePlatform';

/** Shows while a notification cannot be relied on to sound with the app closed. */
export default function AlarmBanner() {
  const { t } = useTranslation();
  const { linking } = usePlatform();
  const { permissionStatus, isAlarmReliable, requestPermission } = useNotificationStatus();
  if (isAlarmReliable) {
    return null;
  }
  const canPrompt = permissionStatus === 'undetermined';

  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      message={t('alarm.keepOpen')}
      isAnnounced
    >
      {permissionStatus !== 'granted' && (
        <Button
          variant="secondary"
          label={t(canPrompt ? 'alarm.allowNotifications' : 'common.openSettings')}
          isCompact
          onPress={canPrompt ? requestPermission : linking.openSystemSettings}
        />
      )}
    </Banner>
  );
}
