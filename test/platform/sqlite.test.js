import { backupDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { createFiles } from '../../src/platform/files';
import { createSqlite } from '../../src/platform/sqlite';

jest.mock('expo-sqlite', () => ({
  backupDatabaseAsync: jest.fn(),
  defaultDatabaseDirectory: '/mock/document/SQLite',
  openDatabaseAsync: jest.fn(),
}));

const DIRECTORY_URI = 'file:///mock/document/SQLite/';

test('opens a connection that is not cached', async () => {
  await createSqlite().openDatabase('jarful.db');
  expect(openDatabaseAsync).toHaveBeenCalledWith('jarful.db', { useNewConnection: true });
});

test('copies from the first connection into the second', async () => {
  await createSqlite().copyDatabase('source', 'destination');
  expect(backupDatabaseAsync).toHaveBeenCalledWith({
    sourceDatabase: 'source',
    destDatabase: 'destination',
  });
});

test('returns the database file as a URI', async () => {
  expect(await createSqlite().getDatabaseFileUri('jarful.db')).toBe(`${DIRECTORY_URI}jarful.db`);
});

test('renames the journal together with the database', async () => {
  const files = createFiles();
  await files.writeText(`${DIRECTORY_URI}jarful.db`, 'database');
  await files.writeText(`${DIRECTORY_URI}jarful.db-journal`, 'journal');
  await createSqlite().renameDatabase('jarful.db', 'old.db');
  expect((await files.listFileNames(DIRECTORY_URI)).sort()).toEqual(['old.db', 'old.db-journal']);
});
