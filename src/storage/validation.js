import { InvalidBackupError } from '../domain/backup/backupFormat';
import { BATCH_TABLE } from './batchRepository';
import { JAR_SEAL_TABLE } from './jarSealRepository';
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

/** Rejects unless `connection` holds an intact database of the current schema version. */
export async function validateDatabase(connection) {
  if (!(await hasExpectedSchema(connection))) throw new InvalidBackupError('otherDatabase');
  if (!(await isIntact(connection))) throw new InvalidBackupError('damaged');
}
