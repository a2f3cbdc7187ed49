// A snapshot is the database of a backup, opened in memory.
import { InvalidBackupError } from '../domain/backup/backupFormat';
import { BATCH_TABLE } from './batchRepository';
import { JAR_SEAL_TABLE } from './jarSealRepository';
import { getSchemaVersion, migrateDatabase, SCHEMA_VERSION } from './migrations';
import { PANTRY_ITEM_TABLE } from './pantryItemRepository';
import { PHOTO_TABLE } from './photoRepository';
import { getColumnNames } from './rows';
import { SESSION_TABLE } from './sessionRepository';
import { getSettings, SETTINGS_TABLE } from './settingsRepository';

const TABLES = [
  SETTINGS_TABLE,
  SESSION_TABLE,
  BATCH_TABLE,
  JAR_SEAL_TABLE,
  PHOTO_TABLE,
  PANTRY_ITEM_TABLE,
];

const JOURNAL_MODE_OFFSET = 18;
const ROLLBACK_JOURNAL_MODE = [1, 1];

async function hasExpectedSchema(connection) {
  const rows = await connection.getAllAsync(`
    SELECT item.name || '.' || ifnull(info.name, '') AS qualifiedName
    FROM sqlite_schema AS item LEFT JOIN pragma_table_info(item.name) AS info
    WHERE item.type != 'index' AND item.name NOT GLOB 'sqlite_*'`);
  const expectedNames = TABLES.flatMap((table) =>
    getColumnNames(table).map((column) => `${table.name}.${column}`),
  );
  return (
    rows.length === expectedNames.length &&
    rows.every((row) => expectedNames.includes(row.qualifiedName))
  );
}

async function isIntact(connection) {
  const integrity = await connection.getFirstAsync('PRAGMA integrity_check');
  const brokenReference = await connection.getFirstAsync('PRAGMA foreign_key_check');
  const settings = await getSettings(connection);
  return integrity.integrity_check === 'ok' && !brokenReference && settings !== null;
}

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

export async function validateSnapshot(connection) {
  if (!(await hasExpectedSchema(connection))) throw new InvalidBackupError('otherDatabase');
  if (!(await isIntact(connection))) throw new InvalidBackupError('damaged');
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
