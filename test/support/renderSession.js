import { fireEvent, screen } from '@testing-library/react-native';
import { loadActiveSession } from '../../src/services/sessions';
import { insertSession } from '../../src/storage/sessionRepository';
import {
  advanceClock,
  navigateTo,
  press,
  renderApp,
  restartApp,
  runAndFlush,
  withServiceContext,
} from './renderApp';
import { MINUTE_MS } from './sessions';

/** Starts the app with `session` stored. It opens the Session screen unless `route` is given. */
export function renderSession(session, options) {
  return renderApp({
    seed: ({ database }) => database.write((connection) => insertSession(connection, session)),
    route: ['Session'],
    ...options,
  });
}

export async function reopenSession(platform, options) {
  await restartApp(platform, options);
  await navigateTo('Session');
}

export async function pressWhenEnabled(name) {
  await screen.findByRole('button', { name, disabled: false });
  await press(name);
}

export async function tickAllCheckboxes() {
  for (const checkbox of screen.getAllByRole('checkbox', { checked: false })) {
    await runAndFlush(() => fireEvent.press(checkbox));
  }
}

/** Lets a running timer of `minutes` end, and stops its alarm. */
export async function completeTimer(platform, minutes) {
  await advanceClock(platform, minutes * MINUTE_MS);
  await press('Stop alarm');
}

export const getStoredSession = (platform) => withServiceContext(platform, loadActiveSession);

export function listStoredBatches(platform) {
  return withServiceContext(platform, ({ database }) =>
    database.read((connection) => connection.getAllAsync('SELECT * FROM batch')),
  );
}
