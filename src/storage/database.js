import { migrateDatabase } from './migrations';

export const DATABASE_NAME = 'jarful.db';

/**
 * Wraps `connection` in one queue. expo-sqlite runs every query of a connection inside its open
 * transaction, so tasks must not overlap. A task that awaits another task never settles.
 */
function createDatabase(sqlite, connection) {
  const writeListeners = new Set();
  let queueTail = Promise.resolve();

  function enqueueTask(task) {
    const result = queueTail.then(() => task(connection));
    // The tail drops the result, which for a backup holds every photo.
    queueTail = Promise.allSettled([result]).then(() => undefined);
    return result;
  }

  function notifyWriteListeners() {
    for (const listener of [...writeListeners]) {
      try {
        listener();
      } catch (error) {
        // The write is committed, so its caller must not report a failed save.
        console.error('A database write listener failed', error);
      }
    }
  }

  return {
    read: enqueueTask,

    /** Runs `task(connection)` in one transaction and resolves with its result. */
    async write(task) {
      let result;
      await enqueueTask(() =>
        connection.withTransactionAsync(async () => {
          result = await task(connection);
        }),
      );
      notifyWriteListeners();
      return result;
    },

    /** Atomically replaces all data with the connection that `prepareSource` resolves with. */
    async replaceContents(prepareSource) {
      await enqueueTask(async () => {
        await sqlite.copyDatabase(await prepareSource(connection), connection);
      });
      notifyWriteListeners();
    },

    subscribeToWrites(listener) {
      writeListeners.add(listener);
      return () => {
        writeListeners.delete(listener);
      };
    },

    close: () => enqueueTask(() => connection.closeAsync()),
  };
}

/** Opens and migrates a database. On failure the file is closed, and never deleted or reset. */
export async function openDatabase(sqlite, name = DATABASE_NAME) {
  const connection = await sqlite.openDatabase(name);
  try {
    // Foreign keys are still off here, so a migration can rebuild a table without cascading.
    await migrateDatabase(connection);
    await connection.execAsync('PRAGMA foreign_keys = ON');
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
  return createDatabase(sqlite, connection);
}
