import './platform/nativeModules';

import { render, screen } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { hide } from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { createPlatform } from '../src/platform';
import { saveSettingsChanges } from '../src/services/settings';
import { createFakeSqlite } from './fakes/sqlite';
import { buildSettings } from './support/records';
import { runAndFlush, withServiceContext } from './support/renderApp';

jest.mock('expo-splash-screen');

beforeEach(() => {
  openDatabaseAsync.mockImplementation(createFakeSqlite().openDatabase);
});

/** Renders what the phone entry point registers: the app on its real adapters. */
async function startPhoneApp() {
  require('../index');
  const [RootComponent] = registerRootComponent.mock.lastCall;
  render(<RootComponent />);
  await screen.findAllByRole('heading');
  await runAndFlush();
}

test('hides the splash screen', async () => {
  await startPhoneApp();
  expect(hide).toHaveBeenCalled();
});

test('opens onboarding on a fresh install', async () => {
  await startPhoneApp();
  expect(screen.getByRole('button', { name: 'Get started' })).toBeOnTheScreen();
});

test('opens Home with the stored altitude', async () => {
  await withServiceContext(createPlatform(), (serviceContext) =>
    saveSettingsChanges(serviceContext, buildSettings({ altitudeFt: 5280 })),
  );
  await startPhoneApp();
  expect(screen.getByText(/5,280.ft/)).toBeOnTheScreen();
});
