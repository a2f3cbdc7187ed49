import './nativeModules';

import { randomUUID } from 'expo-crypto';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { AppState } from 'react-native';
import { createPlatform } from '../../src/platform';
import { createFakePlatform } from '../fakes/platform';

jest.mock('expo-crypto');
jest.mock('expo-haptics');
jest.mock('expo-keep-awake');
jest.mock('expo-linking');
jest.mock('expo-sharing');
jest.mock('expo-splash-screen');

const platform = createPlatform();

afterEach(() => {
  jest.useRealTimers();
});

test.each(Object.keys(platform))('the %s fake has every member of the adapter', (name) => {
  const fakeMembers = Object.keys(createFakePlatform()[name]);
  expect(fakeMembers).toEqual(expect.arrayContaining(Object.keys(platform[name])));
});

test('clock ticks every 250 ms until unsubscribed', () => {
  jest.useFakeTimers();
  const listener = jest.fn();
  const unsubscribe = platform.clock.subscribeToTicks(listener);
  jest.advanceTimersByTime(1000);
  unsubscribe();
  jest.advanceTimersByTime(1000);
  expect(listener).toHaveBeenCalledTimes(4);
});

test('appState reports only the change to active', () => {
  const listener = jest.fn();
  platform.appState.subscribeToForeground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('appState reports inactive and background as leaving the app', () => {
  const listener = jest.fn();
  platform.appState.subscribeToBackground(listener);
  ['inactive', 'background', 'active'].forEach(AppState.addEventListener.mock.lastCall[1]);
  expect(listener).toHaveBeenCalledTimes(2);
});

test('ids returns a random UUID', () => {
  randomUUID.mockReturnValue('uuid-1');
  expect(platform.ids.createUuid()).toBe('uuid-1');
});

test('splash does not hide by itself', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled();
});

test('keepAwake releases the tag that it activated', async () => {
  await platform.keepAwake.activate();
  await platform.keepAwake.deactivate();
  expect(deactivateKeepAwake).toHaveBeenCalledWith(activateKeepAwakeAsync.mock.lastCall[0]);
});

test('haptics plays the selection effect', async () => {
  await platform.haptics.playSelection();
  expect(selectionAsync).toHaveBeenCalled();
});

test('haptics plays the success effect', async () => {
  await platform.haptics.playSuccess();
  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('linking opens a URL', async () => {
  await platform.linking.openUrl('https://example.org/');
  expect(openURL).toHaveBeenCalledWith('https://example.org/');
});

test('linking opens the system settings', async () => {
  await platform.linking.openSystemSettings();
  expect(openSettings).toHaveBeenCalled();
});

test('sharing passes the MIME type and dialog title', async () => {
  const options = { mimeType: 'application/zip', dialogTitle: 'Backup' };
  await platform.sharing.shareFile('file:///backup.zip', options);
  expect(shareAsync).toHaveBeenCalledWith('file:///backup.zip', options);
});
