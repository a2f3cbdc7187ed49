import { createFakeClock } from './clock';
import { createEmitter } from './emitter';

// iOS discards the oldest request beyond this count.
const MAX_SCHEDULED_COUNT = 64;

/** Delivers each scheduled notification on the first tick of `clock` at or after its `fireAtMs`. */
export function createFakeNotifier({ clock = createFakeClock(), scheduledById = new Map() } = {}) {
  const taps = createEmitter();
  const deliveries = createEmitter();
  const deliveredNotifications = [];
  let permissionStatus = 'granted';
  let shouldFailScheduling = false;
  let channelNames = null;
  let coldStartRoute = null;

  const getScheduledNotifications = () =>
    [...scheduledById.values()].sort((first, second) => first.fireAtMs - second.fireAtMs);

  function deliverNotification(notification) {
    scheduledById.delete(notification.id);
    if (permissionStatus === 'granted' || permissionStatus === 'muted') {
      deliveredNotifications.push(notification);
      deliveries.emit(notification);
    }
  }

  clock.subscribeToTicks(() => {
    getScheduledNotifications()
      .filter(({ fireAtMs }) => fireAtMs <= clock.getNowMs())
      .forEach(deliverNotification);
  });

  return {
    async scheduleNotification(notification) {
      if (shouldFailScheduling) {
        throw new Error(`Injected failure to schedule notification ${notification.id}`);
      }
      // iOS rejects a past date, and Android drops it silently.
      if (notification.fireAtMs <= clock.getNowMs()) {
        throw new RangeError(`fireAtMs must be in the future, got ${notification.fireAtMs}`);
      }
      scheduledById.set(notification.id, notification);
      const scheduledIds = [...scheduledById.keys()];
      if (scheduledIds.length > MAX_SCHEDULED_COUNT) scheduledById.delete(scheduledIds[0]);
    },
    async cancelNotification(id) {
      scheduledById.delete(id);
    },
    getScheduledIds: async () => [...scheduledById.keys()],
    getPermissionStatus: async () => permissionStatus,
    async requestPermission() {
      if (permissionStatus === 'undetermined') permissionStatus = 'granted';
      return permissionStatus;
    },
    async configureChannels(names) {
      channelNames = names;
    },
    subscribeToTaps(listener) {
      if (coldStartRoute) listener(coldStartRoute);
      coldStartRoute = null;
      return taps.subscribe(listener);
    },

    deliveredNotifications,
    getScheduledNotifications,
    getChannelNames: () => channelNames,
    subscribeToDeliveries: deliveries.subscribe,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    setShouldFailScheduling(shouldFail) {
      shouldFailScheduling = shouldFail;
    },
    /** With no subscriber yet, the tap is kept for the first one, as on a cold start. */
    tapNotification({ route }) {
      if (taps.hasListeners()) taps.emit(route);
      else coldStartRoute = route;
    },
  };
}
