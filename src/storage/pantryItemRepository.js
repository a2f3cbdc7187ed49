import { MAX_JAR_COUNT } from '../domain/limits';
import { normalizeSearchText } from '../domain/searchText';
import { deleteRecord, getRecord, insertRecord, selectRecord, updateRecord } from './rows';

export const PANTRY_ITEM_TABLE = {
  name: 'pantryItem',
  columns: [
    'id',
    'batchId',
    'recipeId',
    'name',
    'jarSize',
    'jarsLeft',
    'location',
    'bestBy',
    'reminderOn',
    'reminderNotificationId',
  ],
  booleanColumns: ['reminderOn'],
  internalColumns: ['locationKey', 'searchText'],
};

// Spellings with one locationKey are one location, so an item takes the spelling already in use.
async function getDerivedColumns(connection, { id, name, location = '' }) {
  const locationKey = normalizeSearchText(location);
  const sameLocationRow = await connection.getFirstAsync(
    'SELECT location FROM pantryItem WHERE locationKey = ? AND id <> ? LIMIT 1',
    [locationKey, id],
  );
  return {
    location: sameLocationRow?.location ?? location.trim().replace(/\s+/g, ' '),
    locationKey,
    searchText: normalizeSearchText(`${name} ${location}`),
  };
}

export async function insertPantryItem(connection, pantryItem) {
  const derivedColumns = await getDerivedColumns(connection, pantryItem);
  await insertRecord(connection, PANTRY_ITEM_TABLE, { ...pantryItem, ...derivedColumns });
}

export function getPantryItem(connection, pantryItemId) {
  return getRecord(connection, PANTRY_ITEM_TABLE, pantryItemId);
}

export function getPantryItemByBatchId(connection, batchId) {
  const sql = 'SELECT * FROM pantryItem WHERE batchId = ?';
  return selectRecord(connection, PANTRY_ITEM_TABLE, sql, [batchId]);
}

export async function updatePantryItem(connection, pantryItemId, changes) {
  await updateRecord(connection, PANTRY_ITEM_TABLE, pantryItemId, changes);
  const pantryItem = await getPantryItem(connection, pantryItemId);
  if (!pantryItem) throw new Error(`No pantry item has the id ${pantryItemId}`);
  const derivedColumns = await getDerivedColumns(connection, pantryItem);
  await updateRecord(connection, PANTRY_ITEM_TABLE, pantryItemId, derivedColumns);
}

/** Adds `delta` to jarsLeft. Resolves with false if the result would be out of range. */
export async function adjustJarsLeft(connection, pantryItemId, delta) {
  const result = await connection.runAsync(
    'UPDATE pantryItem SET jarsLeft = jarsLeft + ? WHERE id = ? AND jarsLeft + ? BETWEEN 0 AND ?',
    [delta, pantryItemId, delta, MAX_JAR_COUNT],
  );
  return result.changes > 0;
}

export function deletePantryItem(connection, pantryItemId) {
  return deleteRecord(connection, PANTRY_ITEM_TABLE, pantryItemId);
}
