// The migrations hold literal values, so a change to a limit fails here until it has a migration.
import * as limits from '../../src/domain/limits';
import { insertBatch } from '../../src/storage/batchRepository';
import { insertPantryItem } from '../../src/storage/pantryItemRepository';
import { insertSession } from '../../src/storage/sessionRepository';
import { saveSettings } from '../../src/storage/settingsRepository';
import { createServiceContext } from '../support/createServiceContext';
import { buildBatch, buildPantryItem, buildSession, buildSettings } from '../support/records';

const INSERTS_BY_TABLE_NAME = {
  settings: (connection, fields) => saveSettings(connection, buildSettings(fields)),
  session: (connection, fields) => insertSession(connection, buildSession(fields)),
  batch: (connection, fields) => insertBatch(connection, buildBatch(fields)),
  pantryItem: (connection, fields) => insertPantryItem(connection, buildPantryItem(fields)),
};

async function insertValue(tableName, column, value) {
  const { database } = await createServiceContext();
  const insertRow = INSERTS_BY_TABLE_NAME[tableName];
  await database.write((connection) => insertRow(connection, { [column]: value }));
}

test.each([
  ['settings', 'altitudeFt', 0, limits.MAX_ALTITUDE_FT],
  ['settings', 'shelfLifeMonths', limits.MIN_SHELF_LIFE_MONTHS, limits.MAX_SHELF_LIFE_MONTHS],
  ['session', 'altitudeFt', 0, limits.MAX_ALTITUDE_FT],
  ['session', 'jarCount', limits.MIN_JAR_COUNT, limits.MAX_JAR_COUNT],
  ['batch', 'altitudeFt', 0, limits.MAX_ALTITUDE_FT],
  ['batch', 'jarCount', limits.MIN_JAR_COUNT, limits.MAX_JAR_COUNT],
  ['pantryItem', 'jarsLeft', 0, limits.MAX_JAR_COUNT],
])('%s.%s accepts exactly %i to %i', async (tableName, column, minValue, maxValue) => {
  await insertValue(tableName, column, minValue);
  await insertValue(tableName, column, maxValue);
  await expect(insertValue(tableName, column, minValue - 1)).rejects.toThrow(column);
  await expect(insertValue(tableName, column, maxValue + 1)).rejects.toThrow(column);
});

test.each([
  ['session', 'lot', limits.MAX_LOT_LENGTH],
  ['batch', 'name', limits.MAX_BATCH_NAME_LENGTH],
  ['batch', 'lot', limits.MAX_LOT_LENGTH],
  ['batch', 'notes', limits.MAX_NOTES_LENGTH],
  ['pantryItem', 'name', limits.MAX_BATCH_NAME_LENGTH],
  ['pantryItem', 'location', limits.MAX_LOCATION_LENGTH],
])('%s.%s accepts at most %i characters', async (tableName, column, maxLength) => {
  await insertValue(tableName, column, 'x'.repeat(maxLength));
  await expect(insertValue(tableName, column, 'x'.repeat(maxLength + 1))).rejects.toThrow(column);
});
