import { normalizeSearchText } from '../domain/searchText';
import { deleteRecord, getRecord, insertRecord, updateRecord } from './rows';

export const BATCH_TABLE = {
  name: 'batch',
  columns: [
    'id',
    'sessionId',
    'recipeId',
    'name',
    'date',
    'pack',
    'jarSize',
    'jarCount',
    'altitudeFt',
    'gauge',
    'method',
    'processMinutes',
    'psi',
    'restartCount',
    'sealState',
    'processEndedAt',
    'finishedAt',
    'origin',
    'lot',
    'notes',
  ],
  internalColumns: ['searchText'],
};

function getSearchText({ name, lot, notes }) {
  return normalizeSearchText([name, lot, notes].join(' '));
}

export function insertBatch(connection, batch) {
  return insertRecord(connection, BATCH_TABLE, { ...batch, searchText: getSearchText(batch) });
}

export function getBatch(connection, batchId) {
  return getRecord(connection, BATCH_TABLE, batchId);
}

export async function updateBatch(connection, batchId, changes) {
  await updateRecord(connection, BATCH_TABLE, batchId, changes);
  const batch = await getBatch(connection, batchId);
  if (!batch) throw new Error(`No batch has the id ${batchId}`);
  await updateRecord(connection, BATCH_TABLE, batchId, { searchText: getSearchText(batch) });
}

/** Also deletes the batch's jarSeal and photo rows, and sets its pantry item's batchId to null. */
export function deleteBatch(connection, batchId) {
  return deleteRecord(connection, BATCH_TABLE, batchId);
}
