import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import useNotificationPermission from './hooks/useNotificationPermission';
import { NotificationStatusContext } from './hooks/useNotificationStatus';
import useNotificationSync from './hooks/useNotificationSync';
import usePlatform from './hooks/usePlatform';
import { openRoute } from './navigation/openRoute';

/** Keeps notifications scheduled, opens the screen of a tapped one, and provides their status. */
export default function NotificationRoot({ children }) {
  const { t } = useTranslation();
  const { notifier } = usePlatform();
  const { permissionStatus, requestPermission } = useNotificationPermission();
  const { hasTimerFailed } = useNotificationSync(permissionStatus);

  useEffect(() => {
    notifier
      .configureChannels({
        timerName: t('notifications.timerChannel'),
        pantryName: t('notifications.pantryChannel'),
      })
      .catch((error) => console.warn('Configuring the notification channels failed', error));
  }, [notifier, t]);

  useEffect(() => notifier.subscribeToTaps(openRoute), [notifier]);

  // A status that is not yet read counts as granted, so that no warning flashes on start.
  const isAlarmReliable = (permissionStatus ?? 'granted') === 'granted' && !hasTimerFailed;
  const status = useMemo(
    () => ({ permissionStatus, isAlarmReliable, requestPermission }),
    [permissionStatus, isAlarmReliable, requestPermission],
  );

  return <NotificationStatusContext value={status}>{children}</NotificationStatusContext>;
}
