import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { syncNotifications } from '../services/notifications';
import useServiceContext from './useServiceContext';

/**
 * Runs syncNotifications after each write. It reschedules everything on start, on foreground, and
 * when `permissionStatus` or the language changes.
 */
export default function useNotificationSync(permissionStatus) {
  const serviceContext = useServiceContext();
  const languageTag = useTranslation().i18n.language;
  const [hasTimerFailed, setHasTimerFailed] = useState(false);

  useEffect(() => {
    if (permissionStatus === null) {
      return undefined;
    }

    async function runSync(options) {
      const result = await syncNotifications(serviceContext, options);
      setHasTimerFailed(result.hasTimerFailed);
    }
    const rescheduleAll = () => runSync({ shouldRescheduleAll: true });

    rescheduleAll();
    const { database, platform } = serviceContext;
    const unsubscribeFromWrites = database.subscribeToWrites(runSync);
    const unsubscribeFromForeground = platform.appState.subscribeToForeground(rescheduleAll);
    return () => {
      unsubscribeFromWrites();
      unsubscribeFromForeground();
    };
  }, [languageTag, permissionStatus, serviceContext]);

  return { hasTimerFailed };
}
