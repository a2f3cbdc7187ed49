import { screen, waitFor } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { DATABASE_NAME } from '../../src/storage/database';
import { createBackupBytes } from '../support/backups';
import { chooseBackupFile, confirmRestore } from '../support/backupScreens';
import { getRouteName, mountApp, press, runAndFlush } from '../support/renderApp';
import { createSeededContext } from '../support/storedData';

let serviceContext;
let platform;

async function mountWithCorruptDatabase() {
  platform.sqlite.setDatabaseBytes(DATABASE_NAME, new Uint8Array(1024).fill(7));
  await mountApp(platform);
}

beforeEach(async () => {
  serviceContext = await createSeededContext(['Peaches']);
  ({ platform } = serviceContext);
});

afterEach(() => jest.restoreAllMocks());

test('asks for an update when a newer version wrote the database', async () => {
  await serviceContext.database.write((connection) =>
    connection.execAsync('PRAGMA user_version = 999'),
  );
  await mountApp(platform);
  expect(screen.getByText(/Update the app to open it/)).toBeOnTheScreen();
});

test('opens Home when a retry succeeds', async () => {
  const intactBytes = await platform.sqlite.getDatabaseBytes(DATABASE_NAME);
  await mountWithCorruptDatabase();
  platform.sqlite.setDatabaseBytes(DATABASE_NAME, intactBytes);
  await press('Try again');
  expect(getRouteName()).toBe('Home');
});

test('exports the database file', async () => {
  await mountWithCorruptDatabase();
  await press('Export the data file');
  await waitFor(() => expect(platform.sharing.sharedFiles).toHaveLength(1));
});

test('opens Home after restoring a backup', async () => {
  const backupBytes = await createBackupBytes(serviceContext);
  await mountWithCorruptDatabase();
  await press('Restore a backup');
  await chooseBackupFile(platform, backupBytes);
  await confirmRestore();
  expect(await screen.findByText(/came from a backup/)).toBeOnTheScreen();
});

test("returns from Restore on Android's back button", async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await mountWithCorruptDatabase();
  await press('Restore a backup');
  const [, handleBackPress] = addEventListener.mock.lastCall;
  await runAndFlush(handleBackPress);
  expect(screen.getByText('Nothing has been deleted')).toBeOnTheScreen();
});
