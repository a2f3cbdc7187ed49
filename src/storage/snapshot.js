// A snapshot is the database of a backup, opened in memory.
import { InvalidBackupError } from '../domain/backup/backupFormat';
import { getSchemaVersion, migrateDatabase, SCHEMA_VERSION } from './migrations';

const JOURNAL_MODE_OFFSET = 18;
const ROLLBACK_JOURNAL_MODE = [1, 1];

async function upgradeSnapshot(connection) {
  const schemaVersion = await getSchemaVersion(connection);
  if (schemaVersion > SCHEMA_VERSION) throw new InvalidBackupError('newerVersion');
  if (schemaVersion < 1) throw new InvalidBackupError('otherDatabase');
  await migrateDatabase(connection);
}

/** Runs `task(connection)` on `databaseBytes`, migrated to the current schema version. */
export async function withSnapshot(sqlite, databaseBytes, task) {
  // A desktop tool may have left the file in WAL mode, which an in-memory database cannot read.
  databaseBytes.set(ROLLBACK_JOURNAL_MODE, JOURNAL_MODE_OFFSET);
  const connection = await sqlite.deserializeDatabase(databaseBytes);
  try {
    await upgradeSnapshot(connection);
    return await task(connection);
  } finally {
    // A failure to close must not turn a completed restore into a reported failure.
    await Promise.allSettled([connection.closeAsync()]);
  }
}

/**
 * Clears what was true only on the phone, and at the time, of the backup. Its active session is
 * abandoned: nobody watched that canner since, so its timer must never report a complete process.
 */
export async function resetDeviceState(connection, { backupCreatedAt }) {
  await connection.execAsync(`
    UPDATE session SET state = 'abandoned', timerEndsAt = NULL, timerPausedRemainingSec = NULL
      WHERE state = 'active';
    UPDATE session SET notificationId = NULL;
    UPDATE pantryItem SET reminderNotificationId = NULL;`);
  await connection.runAsync(
    `UPDATE settings SET needsAltitudeConfirmation = 1, isLocationDenied = 0,
       pendingPhotoBatchId = NULL, lastBackupAt = ?`,
    [backupCreatedAt],
  );
}
