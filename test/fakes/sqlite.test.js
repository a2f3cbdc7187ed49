import { createFakePlatform } from './platform';

async function openSeededDatabase() {
  const { sqlite } = createFakePlatform();
  const connection = await sqlite.openDatabase('test.db');
  await connection.execAsync('PRAGMA foreign_keys = ON; CREATE TABLE jar (name TEXT)');
  await connection.runAsync('INSERT INTO jar VALUES ($name)', { $name: 'Pêches' });
  return { sqlite, connection };
}

test('keeps rows after the database is closed and reopened', async () => {
  const { sqlite, connection } = await openSeededDatabase();
  await connection.closeAsync();
  const reopenedConnection = await sqlite.openDatabase('test.db');
  expect(await reopenedConnection.getAllAsync('SELECT * FROM jar')).toEqual([{ name: 'Pêches' }]);
});

test('keeps foreign keys enabled after serializing', async () => {
  const { connection } = await openSeededDatabase();
  await connection.serializeAsync();
  expect(await connection.getFirstAsync('PRAGMA foreign_keys')).toEqual({ foreign_keys: 1 });
});

test('copies a deserialized database into an open connection', async () => {
  const { sqlite, connection } = await openSeededDatabase();
  const snapshot = await sqlite.deserializeDatabase(await connection.serializeAsync());
  await connection.runAsync('DELETE FROM jar');
  await sqlite.copyDatabase(snapshot, connection);
  expect(await connection.getAllAsync('SELECT * FROM jar')).toHaveLength(1);
});

test('rejects a write while write failures are on', async () => {
  const { sqlite, connection } = await openSeededDatabase();
  sqlite.setShouldFailWrites(true);
  await expect(connection.runAsync('DELETE FROM jar')).rejects.toThrow('readonly');
});

test('exports a corrupt database file unchanged', async () => {
  const { sqlite, files } = createFakePlatform();
  sqlite.setDatabaseBytes('test.db', new TextEncoder().encode('not a database'));
  expect(await files.readText(await sqlite.getDatabaseFileUri('test.db'))).toBe('not a database');
});
