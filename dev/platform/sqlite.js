import {
  backupDatabaseAsync,
  deleteDatabaseAsync,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';
import { assertWritesAllowed } from './writeFailure';

async function openDatabase(name) {
  const connection = await openDatabaseAsync(name, { useNewConnection: true });
  return Object.assign(Object.create(connection), {
    async withTransactionAsync(task) {
      assertWritesAllowed();
      await connection.withTransactionAsync(task);
    },
  });
}

async function copyDatabase(sourceDatabase, destDatabase) {
  assertWritesAllowed();
  await backupDatabaseAsync({ sourceDatabase, destDatabase });
}

/** Real expo-sqlite. A browser hides the database file, so file operations work on copies. */
export function createBrowserSqlite({ files }) {
  return {
    openDatabase,
    deserializeDatabase: (bytes) => deserializeDatabaseAsync(bytes),
    copyDatabase,

    async getDatabaseFileUri(name) {
      const uri = `${files.cacheDirectoryUri}SQLite/${encodeURIComponent(name)}`;
      const connection = await openDatabase(name);
      await files.writeBytes(uri, await connection.serializeAsync());
      await connection.closeAsync();
      return uri;
    },

    async renameDatabase(name, newName) {
      const source = await openDatabase(name);
      const destination = await openDatabase(newName);
      await copyDatabase(source, destination);
      await source.closeAsync();
      await destination.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}
