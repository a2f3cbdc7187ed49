import { BATCH_TABLE } from './batchRepository';
import { selectRecords } from './rows';

/** Returns the batches in the order of `batchIds`, each with its pantry item's `bestBy` or null. */
export function listLabelBatches(connection, batchIds) {
  const sql = `
    SELECT batch.*, pantryItem.bestBy FROM json_each(?) AS selection
    JOIN batch ON batch.id = selection.value
    LEFT JOIN pantryItem ON pantryItem.batchId = batch.id
    ORDER BY selection.key`;
  return selectRecords(connection, BATCH_TABLE, sql, [JSON.stringify(batchIds)]);
}
