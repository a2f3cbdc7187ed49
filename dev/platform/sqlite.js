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

/** Real expo-sqlite. A browser hides the database file, so `files` receives a serialized copy. */
export function createBrowserSqlite({ files }) {
  async function copyToFile(name, fileName) {
    const uri = `${files.documentDirectoryUri}SQLite/${encodeURIComponent(fileName)}`;
    const connection = await openDatabase(name);
    await files.writeBytes(uri, await connection.serializeAsync());
    await connection.closeAsync();
    return uri;
  }

  return {
    openDatabase,
    deserializeDatabase: (bytes) => deserializeDatabaseAsync(bytes),
    async copyDatabase(sourceDatabase, destDatabase) {
      assertWritesAllowed();
      await backupDatabaseAsync({ sourceDatabase, destDatabase });
    },
    getDatabaseFileUri: (name) => copyToFile(name, name),
    async renameDatabase(name, newName) {
      await copyToFile(name, newName);
      await deleteDatabaseAsync(name);
    },
  };
}
