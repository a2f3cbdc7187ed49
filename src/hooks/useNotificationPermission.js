import { useCallback, useEffect, useState } from 'react';
import usePlatform from './usePlatform';

function handlePermissionError(error) {
  console.warn("The notification permission is unknown and is treated as 'denied'", error);
  return 'denied';
}

/** `permissionStatus` is null until its first read, and is read again on each foreground. */
export default function useNotificationPermission() {
  const { appState, notifier } = usePlatform();
  const [permissionStatus, setPermissionStatus] = useState(null);

  useEffect(() => {
    function refreshStatus() {
      notifier.getPermissionStatus().catch(handlePermissionError).then(setPermissionStatus);
    }
    refreshStatus();
    return appState.subscribeToForeground(refreshStatus);
  }, [appState, notifier]);

  const requestPermission = useCallback(async () => {
    const status = await notifier.requestPermission().catch(handlePermissionError);
    setPermissionStatus(status);
    return status;
  }, [notifier]);

  return { permissionStatus, requestPermission };
}
