import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/platform';
import { shareBackupFile } from '../support/backupScreens';
import { press, renderApp, withServiceContext } from '../support/renderApp';
import { corruptBatchRows, seedBatchWithPhotos } from '../support/storedData';

function openBackupScreen(platform) {
  const seed = (serviceContext) => seedBatchWithPhotos(serviceContext, 'Peaches');
  return renderApp({ platform, seed, route: ['Backup'] });
}

afterEach(() => jest.restoreAllMocks());

test('shows when the last backup file was made', async () => {
  const { platform } = await openBackupScreen();
  expect(screen.getByText('Never')).toBeOnTheScreen();
  await shareBackupFile(platform);
  expect(await screen.findByText(/Aug 14, 2027/)).toBeOnTheScreen();
});

test('shows which photo is being written', async () => {
  const { platform } = await openBackupScreen();
  const isSecondPhoto = (bytes) => Buffer.from(bytes).includes('pixels of Peaches 1');
  platform.files.openWriter = async () => ({
    writeChunk: (bytes) => (isSecondPhoto(bytes) ? new Promise(() => {}) : Promise.resolve()),
  });
  await press('Make backup file');
  expect(await screen.findByText('Photos: 1 of 2')).toBeOnTheScreen();
});

test('says how many photos do not fit', async () => {
  const platform = createFakePlatform();
  platform.files.getFileSize = async () => 300_000_000;
  await openBackupScreen(platform);
  expect(await screen.findByText('Photos left out: 1')).toBeOnTheScreen();
  expect(screen.getByText(/holds up to 500 MB/)).toBeOnTheScreen();
});

test('reports a file that cannot be written', async () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const { platform } = await openBackupScreen();
  platform.files.setShouldFailWrites(true);
  await press('Make backup file');
  expect(await screen.findByText(/Couldn't make the backup/)).toBeOnTheScreen();
});

test('warns that a backup of a corrupt database cannot be restored', async () => {
  const { platform } = await openBackupScreen();
  await withServiceContext(platform, corruptBatchRows);
  await press('Make backup file');
  expect(await screen.findByText(/this file can't be restored/)).toBeOnTheScreen();
  expect(screen.queryByText('Your file is ready')).toBeNull();
});
