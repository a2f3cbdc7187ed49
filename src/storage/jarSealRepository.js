import { selectRecords } from './rows';

export const JAR_SEAL_TABLE = {
  name: 'jarSeal',
  columns: ['batchId', 'jarIndex', 'sealed'],
  booleanColumns: ['sealed'],
};

/** Returns `{ batchId, jarIndex, sealed }` records in jar order. */
export function listJarSeals(connection, batchId) {
  const sql = 'SELECT * FROM jarSeal WHERE batchId = ? ORDER BY jarIndex';
  return selectRecords(connection, JAR_SEAL_TABLE, sql, [batchId]);
}

/** Replaces the batch's results. `sealResults` holds true, false or null at each jar's index. */
export async function saveJarSeals(connection, batchId, sealResults) {
  await connection.runAsync('DELETE FROM jarSeal WHERE batchId = ?', [batchId]);
  await connection.runAsync(
    'INSERT INTO jarSeal (batchId, jarIndex, sealed) SELECT ?, key, value FROM json_each(?)',
    [batchId, JSON.stringify(sealResults)],
  );
}
