import { createFakeNotifier } from '../../test/fakes/notifier';
import { getOptions, subscribeToOptions } from '../options';

const STORAGE_KEY = 'jarful.notifications';

/** Returns the part of the Map interface that the fake notifier uses, backed by localStorage. */
function loadScheduledNotifications() {
  const notificationsById = new Map(JSON.parse(localStorage.getItem(STORAGE_KEY)));
  const saveNotifications = () =>
    localStorage.setItem(STORAGE_KEY, JSON.stringify([...notificationsById]));

  return {
    keys: () => notificationsById.keys(),
    values: () => notificationsById.values(),
    set(id, notification) {
      notificationsById.set(id, notification);
      saveNotifications();
    },
    delete(id) {
      notificationsById.delete(id);
      saveNotifications();
    },
  };
}

export function createBrowserNotifier({ clock }) {
  const notifier = createFakeNotifier({ clock, scheduledById: loadScheduledNotifications() });

  function updatePermission() {
    notifier.setPermissionStatus(getOptions().arePermissionsDenied ? 'denied' : 'granted');
  }

  updatePermission();
  subscribeToOptions(updatePermission);
  return notifier;
}
