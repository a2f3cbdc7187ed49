import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Vibration } from 'react-native';
import { createAlarm } from '../../src/platform/alarm';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

let player;

beforeEach(() => {
  jest.clearAllMocks();
  player = { play: jest.fn(), pause: jest.fn() };
  createAudioPlayer.mockReturnValue(player);
});

test('plays with the silent switch on', async () => {
  await createAlarm().start();
  expect(setAudioModeAsync.mock.lastCall[0].playsInSilentMode).toBe(true);
});

test('loops the sound', async () => {
  await createAlarm().start();
  expect(player.loop).toBe(true);
  expect(player.play).toHaveBeenCalled();
});

test('repeats the vibration', async () => {
  await createAlarm().start();
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
});

test('stops sound and vibration', async () => {
  const alarm = createAlarm();
  await alarm.start();
  await alarm.stop();
  expect(player.pause).toHaveBeenCalled();
  expect(Vibration.cancel).toHaveBeenCalled();
});

test('stays silent when stopped before the audio session is ready', async () => {
  const alarm = createAlarm();
  await Promise.all([alarm.start(), alarm.stop()]);
  expect(player.play).not.toHaveBeenCalled();
});
