import { createContext, useContext } from 'react';

export const NotificationStatusContext = createContext(null);

/**
 * Returns `{ permissionStatus, isAlarmReliable, requestPermission }`. The alarm is not reliable
 * when notifications are not allowed, are muted, or the timer's could not be scheduled.
 */
export default function useNotificationStatus() {
  return useContext(NotificationStatusContext);
}
