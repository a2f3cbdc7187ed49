import {
  getSchemaVersion,
  migrateDatabase,
  NewerSchemaError,
  SCHEMA_VERSION,
} from '../../src/storage/migrations';
import { createFakeSqlite } from '../fakes/sqlite';

let connection;

async function listTableNames() {
  const sql = "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name";
  return (await connection.getAllAsync(sql)).map((row) => row.name);
}

beforeEach(async () => {
  connection = await createFakeSqlite().openDatabase('test.db');
});

test('creates the six tables in an empty database', async () => {
  await migrateDatabase(connection);
  expect(await listTableNames()).toEqual([
    'batch',
    'jarSeal',
    'pantryItem',
    'photo',
    'session',
    'settings',
  ]);
  expect(await getSchemaVersion(connection)).toBe(SCHEMA_VERSION);
});

test('applies only the migrations after the stored version', async () => {
  await migrateDatabase(connection, ['CREATE TABLE a (id)']);
  await migrateDatabase(connection, ['CREATE TABLE a (id)', 'CREATE TABLE b (id)']);
  expect(await listTableNames()).toEqual(['a', 'b']);
});

test('stays at the last complete version when a migration fails', async () => {
  const migrations = ['CREATE TABLE a (id)', 'CREATE TABLE b (id); INSERT INTO missing VALUES (1)'];
  await expect(migrateDatabase(connection, migrations)).rejects.toThrow('no such table');
  expect(await listTableNames()).toEqual(['a']);
  expect(await getSchemaVersion(connection)).toBe(1);
});

test('refuses a database of a newer version', async () => {
  await connection.execAsync(`PRAGMA user_version = ${SCHEMA_VERSION + 1}`);
  await expect(migrateDatabase(connection)).rejects.toThrow(NewerSchemaError);
});
