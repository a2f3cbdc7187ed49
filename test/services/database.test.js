import { openAppDatabase } from '../../src/services/database';
import { saveSettingsChanges } from '../../src/services/settings';
import { cleanUpFiles } from '../../src/services/startup';
import { DATABASE_NAME } from '../../src/storage/database';
import { createFakePlatform } from '../fakes/platform';
import { createSeededContext, listPhotoFileNames } from '../support/storedData';

test('opens a new database', async () => {
  expect(await openAppDatabase(createFakePlatform())).toEqual({
    database: expect.any(Object),
    storedSettings: null,
  });
});

test('reports a file that is not a database, and leaves it unchanged', async () => {
  const platform = createFakePlatform();
  const bytes = new Uint8Array(4096).fill(7);
  platform.sqlite.setDatabaseBytes(DATABASE_NAME, bytes);

  expect(await openAppDatabase(platform)).toEqual({ errorCode: 'unreadable' });
  expect(await platform.sqlite.getDatabaseBytes(DATABASE_NAME)).toEqual(bytes);
});

test('reports a database of a newer version, and leaves it unchanged', async () => {
  const { database, platform } = await createSeededContext(['Peaches']);
  await database.write((connection) => connection.execAsync('PRAGMA user_version = 999'));
  const bytes = Buffer.from(await platform.sqlite.getDatabaseBytes(DATABASE_NAME));

  expect(await openAppDatabase(platform)).toEqual({ errorCode: 'newerVersion' });
  expect(bytes.equals(await platform.sqlite.getDatabaseBytes(DATABASE_NAME))).toBe(true);
});

test('keeps the photos of a database file that was truncated to zero bytes', async () => {
  const { platform } = await createSeededContext(['Peaches']);
  platform.sqlite.setDatabaseBytes(DATABASE_NAME, []);

  const { database } = await openAppDatabase(platform);
  await saveSettingsChanges({ database }, { altitudeFt: 500 });
  await cleanUpFiles({ database, platform });

  expect(await listPhotoFileNames({ platform })).toHaveLength(2);
});
