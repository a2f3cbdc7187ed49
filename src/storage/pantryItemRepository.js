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

function getInternalColumns({ name, location = '' }) {
  return {
    locationKey: normalizeSearchText(location),
    searchText: normalizeSearchText(`${name} ${location}`),
  };
}

export function insertPantryItem(connection, pantryItem) {
  return insertRecord(connection, PANTRY_ITEM_TABLE, {
    ...pantryItem,
    ...getInternalColumns(pantryItem),
  });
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
  await updateRecord(connection, PANTRY_ITEM_TABLE, pantryItemId, getInternalColumns(pantryItem));
}

export function deletePantryItem(connection, pantryItemId) {
  return deleteRecord(connection, PANTRY_ITEM_TABLE, pantryItemId);
}
