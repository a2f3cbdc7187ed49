import { useEffect, useState } from 'react';
import { createPortal } from 'react-dom';

const VISIBLE_DURATION_MS = 6000;

/** Shows the latest delivered notification, as a phone's banner does. */
export default function NotificationToast({ notifier }) {
  const [notification, setNotification] = useState(null);

  useEffect(() => notifier.subscribeToDeliveries(setNotification), [notifier]);

  useEffect(() => {
    const timeoutId = setTimeout(() => setNotification(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [notification]);

  function handleClick() {
    setNotification(null);
    notifier.tapNotification(notification);
  }

  if (!notification) return null;

  return createPortal(
    <aside className="notification" aria-label="Notification">
      <button type="button" dir="auto" onClick={handleClick}>
        <strong>{notification.title}</strong>
        {notification.body}
      </button>
    </aside>,
    document.body,
  );
}
