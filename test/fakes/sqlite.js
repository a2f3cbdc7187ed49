import initSqlJs from 'sql.js';
import { createFakeFiles } from './files';
import { createSqliteConnection } from './sqliteConnection';

/** Real SQLite (sql.js). A named database keeps its contents for the lifetime of this object. */
export function createFakeSqlite({ files = createFakeFiles() } = {}) {
  const databaseFilesByName = new Map();
  let shouldFailWrites = false;

  async function createDatabaseFile(bytes) {
    const { Database } = await initSqlJs();
    return { database: new Database(new Uint8Array(bytes)), initialBytes: bytes };
  }

  function setDatabaseBytes(name, bytes) {
    databaseFilesByName.set(name, createDatabaseFile(bytes));
  }

  function getDatabaseFile(name) {
    if (!databaseFilesByName.has(name)) throw new Error(`Database does not exist: ${name}`);
    return databaseFilesByName.get(name);
  }

  async function openConnection(name) {
    const { Database } = await initSqlJs();
    const file = await getDatabaseFile(name);
    return createSqliteConnection({ Database, file, isReadOnly: () => shouldFailWrites });
  }

  async function getDatabaseBytes(name) {
    const connection = await openConnection(name);
    try {
      await connection.getAllAsync('SELECT name FROM sqlite_schema');
    } catch {
      // sql.js cannot export a file that SQLite cannot read, and such a file cannot have changed.
      return (await getDatabaseFile(name)).initialBytes;
    }
    return connection.serializeAsync();
  }

  return {
    openDatabase(name) {
      if (!databaseFilesByName.has(name)) setDatabaseBytes(name, []);
      return openConnection(name);
    },
    async deserializeDatabase(bytes) {
      const { Database } = await initSqlJs();
      return createSqliteConnection({ Database, file: await createDatabaseFile(bytes) });
    },
    async copyDatabase(source, destination) {
      destination.replaceContents(await source.serializeAsync());
    },
    async getDatabaseFileUri(name) {
      const uri = `${files.documentDirectoryUri}SQLite/${encodeURIComponent(name)}`;
      await files.writeBytes(uri, await getDatabaseBytes(name));
      return uri;
    },
    async renameDatabase(name, newName) {
      databaseFilesByName.set(newName, getDatabaseFile(name));
      databaseFilesByName.delete(name);
    },

    /** Replaces the file of database `name`, for example with bytes that are not a database. */
    setDatabaseBytes,
    getDatabaseBytes,
    listDatabaseNames: () => [...databaseFilesByName.keys()],
    /** While true, SQLite itself refuses every write to a named database. */
    setShouldFailWrites(shouldFail) {
      shouldFailWrites = shouldFail;
    },
  };
}
