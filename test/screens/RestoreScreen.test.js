import { screen, waitFor } from '@testing-library/react-native';
import { insertSession } from '../../src/storage/sessionRepository';
import { createBackupBytes } from '../support/backups';
import { chooseBackupFile, confirmRestore } from '../support/backupScreens';
import { buildSession } from '../support/records';
import { getRouteName, press, renderApp, withServiceContext } from '../support/renderApp';
import {
  buildPhotoBytes,
  createSeededContext,
  readStoredData,
  seedBatchWithPhotos,
} from '../support/storedData';

let backupBytes;

async function previewBackup(options) {
  const { platform } = await renderApp({ route: ['Restore'], ...options });
  await chooseBackupFile(platform, backupBytes);
  await screen.findByText('In this backup');
  return platform;
}

beforeAll(async () => {
  const source = await createSeededContext(['Peaches', 'Salsa'], { altitudeFt: 5280 });
  backupBytes = await createBackupBytes(source);
});

afterEach(() => jest.restoreAllMocks());

test('previews the date and the counts of batches, photos and jars', async () => {
  await previewBackup();
  for (const text of [/Aug 14, 2027/, '2', '4', '12']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('names the cause when a file is refused', async () => {
  const { platform } = await renderApp({ route: ['Restore'] });
  await chooseBackupFile(platform, buildPhotoBytes('jam'));
  expect(await screen.findByText('This is a photo, not a backup.')).toBeOnTheScreen();
});

test('drops the earlier preview when the next file is refused', async () => {
  const platform = await previewBackup();
  await chooseBackupFile(platform, new Uint8Array());
  await screen.findByText('The file is empty.');
  expect(screen.queryByText('Restore this backup')).toBeNull();
});

test('changes nothing when the confirmation is cancelled', async () => {
  const platform = await previewBackup({
    seed: (context) => seedBatchWithPhotos(context, 'Carrots'),
  });
  await press('Restore this backup');
  await press('Cancel');
  const { batches } = await withServiceContext(platform, readStoredData);
  expect(batches).toMatchObject([{ name: 'Carrots' }]);
});

test('offers to back up the current data first', async () => {
  await previewBackup({ seed: (context) => seedBatchWithPhotos(context, 'Carrots') });
  await press('Back this up first');
  expect(getRouteName()).toBe('Backup');
});

test('warns that an active session will end', async () => {
  await previewBackup({
    seed: ({ database }) =>
      database.write((connection) => insertSession(connection, buildSession())),
  });
  await press('Restore this backup');
  expect(screen.getByText('Your canning session and its timer will end.')).toBeOnTheScreen();
});

test("deletes the picker's copy of the file", async () => {
  const { files } = await previewBackup();
  const listCachedUris = () =>
    files.listAllUris().filter((uri) => uri.startsWith(files.cacheDirectoryUri));
  await waitFor(() => expect(listCachedUris()).toEqual([]));
});

test('shows which photo is being restored', async () => {
  const { files } = await previewBackup();
  jest
    .spyOn(files, 'writeBytes')
    .mockResolvedValueOnce()
    .mockReturnValue(new Promise(() => {}));
  await confirmRestore();
  expect(await screen.findByText('Photos: 1 of 4')).toBeOnTheScreen();
});

describe('after a failed restore', () => {
  let platform;

  beforeEach(async () => {
    jest.spyOn(console, 'warn').mockImplementation();
    platform = await previewBackup();
    platform.files.setShouldFailWrites(true);
    await confirmRestore();
    await screen.findByText(/Couldn't restore. Your data is unchanged./);
    platform.files.setShouldFailWrites(false);
  });

  test('a retry succeeds', async () => {
    await confirmRestore();
    expect(await screen.findByText('Your canning is back')).toBeOnTheScreen();
  });

  test('the next file is previewed without the failure', async () => {
    await chooseBackupFile(platform, backupBytes);
    await screen.findByText('In this backup');
    await waitFor(() => expect(screen.queryByText(/Couldn't restore/)).toBeNull());
  });
});

test('asks whether the restored altitude is right', async () => {
  await previewBackup();
  await confirmRestore();
  await screen.findByText('Your canning is back');
  expect(await screen.findByText(/5,280.ft, came from a backup/)).toBeOnTheScreen();
});

test('leads to Home, not to onboarding, on a fresh install', async () => {
  await previewBackup({ settings: null });
  await confirmRestore();
  await press('Done');
  expect(getRouteName()).toBe('Home');
});
