import { useTranslation } from 'react-i18next';
import useNotificationStatus from '../../hooks/useNotificationStatus';
import Card from '../Card';
import ListRow from '../ListRow';

/** Sessions ask for the permission. This asks a user who only logs or imports batches. */
export default function NotificationPrompt() {
  const { t } = useTranslation();
  const { permissionStatus, requestPermission } = useNotificationStatus();
  if (permissionStatus !== 'undetermined') {
    return null;
  }
  return (
    <Card isFlush>
      <ListRow
        icon="notifications-outline"
        label={t('alarm.allowNotifications')}
        detail={t('notifications.pantryChannel')}
        onPress={requestPermission}
      />
    </Card>
  );
}
