import { BATCH_TABLE } from './batchRepository';
import { getSearchCondition, selectPage } from './listQueries';
import { selectRecord } from './rows';

const SEALED_COUNT = '(SELECT count(*) FROM jarSeal WHERE batchId = batch.id AND sealed = 1)';

/** Returns the batch with its `sealedCount`, or null. */
export function getJournalBatch(connection, batchId) {
  const sql = `SELECT *, ${SEALED_COUNT} AS sealedCount FROM batch WHERE id = ?`;
  return selectRecord(connection, BATCH_TABLE, sql, [batchId]);
}

/** Returns a page of batches, newest first, each with its `sealedCount`. */
export function getJournalPage(connection, { query, limit }) {
  const search = getSearchCondition(query);
  const sql = `
    SELECT *, ${SEALED_COUNT} AS sealedCount FROM batch
    WHERE ${search.sql}
    ORDER BY date DESC, finishedAt DESC, id DESC`;
  return selectPage(connection, BATCH_TABLE, { sql, parameters: search.parameters, limit });
}

export function getYearTotals(connection, year) {
  const sql = `
    SELECT count(*) AS batchCount,
      total(jarCount) AS jarCount,
      total(jarCount) FILTER (WHERE sealState = 'checked') AS checkedJarCount,
      total(${SEALED_COUNT}) FILTER (WHERE sealState = 'checked') AS sealedJarCount
    FROM batch WHERE date BETWEEN ? AND ?`;
  return connection.getFirstAsync(sql, [`${year}-01-01`, `${year}-12-31`]);
}

export async function countBatches(connection) {
  const row = await connection.getFirstAsync('SELECT count(*) AS batchCount FROM batch');
  return row.batchCount;
}
