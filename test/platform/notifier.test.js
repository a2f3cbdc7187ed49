import './nativeModules';

import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createNotifier } from '../../src/platform/notifier';

// Scheduling stays real down to the native module, so triggers pass the library's parseTrigger.
jest.mock('expo-notifications', () => ({
  ...jest.requireActual('expo-notifications'),
  setNotificationHandler: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getNotificationChannelAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const nativeScheduler = globalThis.expo.modules.ExpoNotificationScheduler;
const ROUTE = { name: 'SealCheck', params: { batchId: 'batch-1' } };
const RESPONSE = { notification: { request: { content: { data: { route: ROUTE } } } } };
const GRANTED = { status: 'granted', granted: true, canAskAgain: true, ios: { allowsSound: true } };

async function getNativeRequest(overrides) {
  await createNotifier().scheduleNotification({
    id: 'timer-1',
    fireAtMs: 1_800_000_000_000,
    title: 'Time complete',
    body: 'Green beans',
    channel: 'timer',
    route: ROUTE,
    ...overrides,
  });
  const [identifier, content, trigger] = nativeScheduler.scheduleNotificationAsync.mock.lastCall;
  return { identifier, content, trigger };
}

function getStatus(permission, channel = null) {
  Notifications.getPermissionsAsync.mockResolvedValue(permission);
  Notifications.getNotificationChannelAsync.mockResolvedValue(channel);
  return createNotifier().getPermissionStatus();
}

beforeEach(() => {
  jest.clearAllMocks();
});

describe('scheduling', () => {
  test('passes a date trigger, never an immediate one', async () => {
    const { trigger } = await getNativeRequest();
    expect(trigger).toEqual({ type: 'date', timestamp: 1_800_000_000_000, channelId: 'timer-v1' });
  });

  test('rounds the fire time up to a whole second', async () => {
    const { trigger } = await getNativeRequest({ fireAtMs: 1_800_000_000_001 });
    expect(trigger.timestamp).toBe(1_800_000_001_000);
  });

  test('passes the id, text and route', async () => {
    expect(await getNativeRequest()).toMatchObject({
      identifier: 'timer-1',
      content: { title: 'Time complete', body: 'Green beans', data: { route: ROUTE } },
    });
  });

  test('makes a timer time-sensitive with the bundled sound', async () => {
    const { content } = await getNativeRequest();
    expect(content).toMatchObject({ sound: 'timer_alarm.wav', interruptionLevel: 'timeSensitive' });
  });

  test('does not make a pantry reminder time-sensitive', async () => {
    const { content } = await getNativeRequest({ channel: 'pantry' });
    expect(content.interruptionLevel).toBeUndefined();
  });

  test('cancels by id', async () => {
    await createNotifier().cancelNotification('timer-1');
    expect(nativeScheduler.cancelScheduledNotificationAsync).toHaveBeenCalledWith('timer-1');
  });

  test('lists the scheduled ids', async () => {
    const request = { identifier: 'timer-1', content: {} };
    nativeScheduler.getAllScheduledNotificationsAsync.mockResolvedValue([request]);
    expect(await createNotifier().getScheduledIds()).toEqual(['timer-1']);
  });

  test('presents a foreground notification with banner and sound', async () => {
    createNotifier();
    const [{ handleNotification }] = Notifications.setNotificationHandler.mock.lastCall;
    expect(await handleNotification()).toMatchObject({
      shouldShowBanner: true,
      shouldPlaySound: true,
    });
  });
});

describe('permission', () => {
  test.each([
    ['granted', GRANTED],
    ['undetermined', { status: 'undetermined', granted: false, canAskAgain: true }],
    ['undetermined', { status: 'denied', granted: false, canAskAgain: true }],
    ['denied', { status: 'denied', granted: false, canAskAgain: false }],
    ['denied', { status: 'denied', granted: true, canAskAgain: true }],
  ])('is %s for %j', async (expectedStatus, permission) => {
    expect(await getStatus(permission)).toBe(expectedStatus);
  });

  test('requests alerts and sound', async () => {
    Notifications.requestPermissionsAsync.mockResolvedValue(GRANTED);
    await createNotifier().requestPermission();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledWith({
      ios: { allowAlert: true, allowSound: true },
    });
  });

  test('is muted when the user turned the sound off', async () => {
    const permission = { ...GRANTED, ios: { allowsSound: Platform.OS !== 'ios' } };
    const channel = { importance: Notifications.AndroidImportance.HIGH, sound: null };
    expect(await getStatus(permission, channel)).toBe('muted');
  });
});

describe('taps', () => {
  test('delivers the route of a tap', () => {
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);
    Notifications.addNotificationResponseReceivedListener.mock.lastCall[0](RESPONSE);
    expect(listener.mock.calls).toEqual([[ROUTE]]);
  });

  test('delivers and clears the tap that started the app', () => {
    Notifications.getLastNotificationResponse.mockReturnValueOnce(RESPONSE);
    const listener = jest.fn();
    createNotifier().subscribeToTaps(listener);
    expect(listener.mock.calls).toEqual([[ROUTE]]);
    expect(Notifications.clearLastNotificationResponse).toHaveBeenCalled();
  });
});

if (Platform.OS === 'android') {
  describe('channels', () => {
    test('creates the channel that timer triggers name, with alarm audio', async () => {
      await createNotifier().configureChannels({ timerName: 'Timers', pantryName: 'Pantry' });
      const { trigger } = await getNativeRequest();
      expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
        trigger.channelId,
        expect.objectContaining({
          name: 'Timers',
          importance: Notifications.AndroidImportance.HIGH,
          sound: 'timer_alarm.wav',
          audioAttributes: expect.objectContaining({
            usage: Notifications.AndroidAudioUsage.ALARM,
          }),
        }),
      );
    });

    test('reports muted when the timer channel is set to silent', async () => {
      const channel = { importance: Notifications.AndroidImportance.LOW, sound: 'custom' };
      expect(await getStatus(GRANTED, channel)).toBe('muted');
    });
  });
}
