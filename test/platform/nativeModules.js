// Mocks the native side of the libraries that jest-expo leaves out. Import this file first.

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  isRunningInExpoGo: () => false,
  registerRootComponent: jest.fn(),
}));

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

Object.assign(globalThis.expo.modules, {
  ExpoAudio: { AudioPlayer: jest.fn(), AudioRecorder: jest.fn() },
  ExpoNotificationChannelGroupManager: {},
  ExpoNotificationChannelManager: {
    getNotificationChannelAsync: jest.fn(async () => null),
    setNotificationChannelAsync: jest.fn(),
  },
  ExpoNotificationPermissionsModule: {
    getPermissionsAsync: async () => ({ status: 'granted', granted: true, ios: {} }),
  },
  ExpoNotificationScheduler: {
    cancelScheduledNotificationAsync: jest.fn(),
    getAllScheduledNotificationsAsync: jest.fn(async () => []),
    scheduleNotificationAsync: jest.fn(),
  },
  ExpoNotificationsEmitter: {
    addListener: jest.fn(),
    getLastNotificationResponse: () => null,
    removeListeners: jest.fn(),
  },
});
