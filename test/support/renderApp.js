import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { setTimeout as waitMs } from 'node:timers/promises';
import App from '../../src/App';
import { navigationRef } from '../../src/navigation/navigationRef';
import { openAppDatabase } from '../../src/services/database';
import { saveSettingsChanges } from '../../src/services/settings';
import { createFakePlatform } from '../fakes/platform';
import { buildSettings } from './records';

// React Native's Jest preset ends each native animation after 16 ms.
const MOCK_ANIMATION_MS = 25;

/** Runs `callback(serviceContext)` on a connection of its own, to seed or inspect stored data. */
export async function withServiceContext(platform, callback) {
  const { database } = await openAppDatabase(platform);
  try {
    return await callback({ database, platform });
  } finally {
    await database.close();
  }
}

/** Runs `callback`, then lets the database work and transitions that it caused finish. */
export async function runAndFlush(callback) {
  await act(async () => {
    await callback?.();
  });
  await act(() => waitMs(MOCK_ANIMATION_MS));
}

export const navigateTo = (name, params) => runAndFlush(() => navigationRef.navigate(name, params));

export const getRouteName = () => navigationRef.getCurrentRoute().name;

export async function mountApp(platform) {
  render(<App platform={platform} />);
  await screen.findAllByRole('heading');
  await runAndFlush();
}

/**
 * Starts the whole app on fakes. `settings` overrides those of an onboarded user; null is a fresh
 * install. `seed(serviceContext)` stores data first. `route` is `[name, params]` to open.
 */
export async function renderApp({
  platform = createFakePlatform(),
  settings = {},
  seed,
  route,
} = {}) {
  await withServiceContext(platform, async (serviceContext) => {
    if (settings) await saveSettingsChanges(serviceContext, buildSettings(settings));
    await seed?.(serviceContext);
  });
  await mountApp(platform);
  if (route) await navigateTo(...route);
  return { platform };
}

/** Closes the app, lets `closedMs` pass, and starts it again on the same device. */
export async function restartApp(platform, { closedMs = 0 } = {}) {
  screen.unmount();
  platform.clock.advance(closedMs);
  await mountApp(platform);
}

export const advanceClock = (platform, durationMs) =>
  runAndFlush(() => platform.clock.advance(durationMs));

/** Presses the control with the accessible `name`, a string or a regular expression. */
export async function press(name, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await runAndFlush(() => {
    fireEvent.press(control);
  });
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await runAndFlush(() => {
    fireEvent.changeText(input, text);
  });
}
