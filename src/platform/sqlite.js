import { File } from 'expo-file-system';
import {
  backupDatabaseAsync,
  defaultDatabaseDirectory,
  deserializeDatabaseAsync,
  openDatabaseAsync,
} from 'expo-sqlite';

// A journal left under the old name would be applied to the next database of that name.
const DATABASE_FILE_SUFFIXES = ['', '-journal'];

function getDatabaseFile(name) {
  // `defaultDatabaseDirectory` is a path, not a URI.
  return new File(`file://${defaultDatabaseDirectory}`, name);
}

export function createSqlite() {
  return {
    // A cached connection would still point at the old file after `renameDatabase`.
    openDatabase: (name) => openDatabaseAsync(name, { useNewConnection: true }),
    deserializeDatabase: (bytes) => deserializeDatabaseAsync(bytes),
    copyDatabase: (sourceDatabase, destDatabase) =>
      backupDatabaseAsync({ sourceDatabase, destDatabase }),
    getDatabaseFileUri: async (name) => getDatabaseFile(name).uri,

    async renameDatabase(name, newName) {
      for (const suffix of DATABASE_FILE_SUFFIXES) {
        const file = getDatabaseFile(name + suffix);
        if (file.exists) file.rename(newName + suffix);
      }
    },
  };
}
