import { BATCH_TABLE } from './batchRepository';
import { selectRecords } from './rows';

// More than a household can process in the 24 hours during which a seal check is urgent.
const MAX_PENDING_BATCH_COUNT = 60;

/** Returns the most recent batches that await their seal check, newest first. */
export function listPendingBatches(connection) {
  const sql = "SELECT * FROM batch WHERE sealState = 'pending' ORDER BY finishedAt DESC LIMIT ?";
  return selectRecords(connection, BATCH_TABLE, sql, [MAX_PENDING_BATCH_COUNT]);
}

export async function hasAnyBatch(connection) {
  return Boolean(await connection.getFirstAsync('SELECT 1 FROM batch LIMIT 1'));
}
