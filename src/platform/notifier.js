import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

// Android fixes a channel's sound and importance at creation. To change them, change the id.
const CHANNEL_IDS = { timer: 'timer-v1', pantry: 'pantry-v1' };
// Bundled by the expo-notifications entry in app.config.js.
const TIMER_SOUND = 'timer_alarm.wav';
const CONTENT_BY_CHANNEL = {
  timer: { sound: TIMER_SOUND, interruptionLevel: 'timeSensitive', priority: 'high' },
  pantry: { sound: true },
};

async function scheduleNotification({ id, fireAtMs, title, body, channel, route }) {
  await Notifications.scheduleNotificationAsync({
    identifier: id,
    content: { title, body, data: { route }, ...CONTENT_BY_CHANNEL[channel] },
    trigger: {
      // A trigger without `type` fires immediately.
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      // iOS truncates to whole seconds, which would fire before `fireAtMs`.
      date: Math.ceil(fireAtMs / 1000) * 1000,
      channelId: CHANNEL_IDS[channel],
    },
  });
}

async function getScheduledIds() {
  const requests = await Notifications.getAllScheduledNotificationsAsync();
  return requests.map(({ identifier }) => identifier);
}

async function isTimerMuted({ ios }) {
  if (Platform.OS === 'ios') return ios.allowsSound === false;
  const channel = await Notifications.getNotificationChannelAsync(CHANNEL_IDS.timer);
  if (!channel) return false;
  return channel.importance < Notifications.AndroidImportance.DEFAULT || channel.sound === null;
}

// Android 13+ reports 'denied' before the first prompt, and `granted: true` while notifications
// are switched off. Only `status` and `canAskAgain` together are reliable.
async function toPermissionStatus(permission) {
  if (permission.status === 'granted') {
    return (await isTimerMuted(permission)) ? 'muted' : 'granted';
  }
  return permission.canAskAgain && !permission.granted ? 'undetermined' : 'denied';
}

async function requestPermission() {
  const permission = await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true },
  });
  return toPermissionStatus(permission);
}

async function configureChannels({ timerName, pantryName }) {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.timer, {
    name: timerName,
    importance: Notifications.AndroidImportance.HIGH,
    sound: TIMER_SOUND,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION,
    },
    enableVibrate: true,
    vibrationPattern: [0, 600, 400, 600, 400, 600],
  });
  await Notifications.setNotificationChannelAsync(CHANNEL_IDS.pantry, {
    name: pantryName,
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

function subscribeToTaps(listener) {
  function handleResponse(response) {
    // Otherwise the next subscriber would receive this response again as a cold-start tap.
    Notifications.clearLastNotificationResponse();
    const route = response.notification.request.content.data?.route;
    if (route) listener(route);
  }

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const coldStartResponse = Notifications.getLastNotificationResponse();
  if (coldStartResponse) handleResponse(coldStartResponse);
  return () => subscription.remove();
}

export function createNotifier() {
  // A notification that arrives in the foreground is dropped unless a handler answers within 3 s.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    scheduleNotification,
    cancelNotification: (id) => Notifications.cancelScheduledNotificationAsync(id),
    getScheduledIds,
    getPermissionStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
    requestPermission,
    configureChannels,
    subscribeToTaps,
  };
}
