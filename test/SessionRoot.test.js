import { Keyboard } from 'react-native';
import { advanceClock, getRouteName, press, restartApp } from './support/renderApp';
import { completeTimer, pressWhenEnabled, renderSession } from './support/renderSession';
import { buildRunningSession, DAY_MS, MINUTE_MS } from './support/sessions';

// The glossary stands for any screen other than the session's.
const renderOtherScreen = () => renderSession(buildRunningSession('vent'), { route: ['Glossary'] });

describe('keep-awake', () => {
  test('is active on any screen while a timer runs', async () => {
    const { platform } = await renderOtherScreen();
    expect(platform.keepAwake.isActive()).toBe(true);
  });

  test('lasts until the alarm is stopped', async () => {
    const { platform } = await renderOtherScreen();
    await advanceClock(platform, 10 * MINUTE_MS);
    expect(platform.keepAwake.isActive()).toBe(true);
    await press('Stop alarm');
    expect(platform.keepAwake.isActive()).toBe(false);
  });

  test('ends on Pause', async () => {
    const { platform } = await renderSession(buildRunningSession('vent'));
    await pressWhenEnabled('Pause');
    expect(platform.keepAwake.isActive()).toBe(false);
  });
});

describe('the alarm', () => {
  test('sounds on any screen from the end time until it is stopped', async () => {
    const { platform } = await renderOtherScreen();
    await advanceClock(platform, 10 * MINUTE_MS - 1);
    expect(platform.alarm.isPlaying()).toBe(false);
    await advanceClock(platform, 1);
    expect(platform.alarm.isPlaying()).toBe(true);
    await press('Stop alarm');
    expect(platform.alarm.isPlaying()).toBe(false);
  });

  test('dismisses the keyboard', async () => {
    const { platform } = await renderOtherScreen();
    const dismissSpy = jest.spyOn(Keyboard, 'dismiss');
    await advanceClock(platform, 10 * MINUTE_MS);
    expect(dismissSpy).toHaveBeenCalledTimes(1);
    dismissSpy.mockRestore();
  });

  test('opens the session when it is stopped', async () => {
    const { platform } = await renderOtherScreen();
    await completeTimer(platform, 10);
    expect(getRouteName()).toBe('Session');
  });

  test('stops even if the dismissal cannot be saved', async () => {
    const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
    const { platform } = await renderOtherScreen();
    platform.sqlite.setShouldFailWrites(true);
    await completeTimer(platform, 10);
    expect(platform.alarm.isPlaying()).toBe(false);
    warnSpy.mockRestore();
  });

  test('stays stopped after the app is reopened', async () => {
    const { platform } = await renderOtherScreen();
    await completeTimer(platform, 10);
    await restartApp(platform);
    expect(platform.alarm.isPlaying()).toBe(false);
  });

  test('is silent when the app is reopened days after the end time', async () => {
    const { platform } = await renderOtherScreen();
    await restartApp(platform, { closedMs: 6 * DAY_MS });
    expect(platform.alarm.isPlaying()).toBe(false);
  });
});
