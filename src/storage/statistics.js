/** Resolves with `{ batchCount, jarCount }`. `jarCount` is the jars left in the pantry. */
export function countBatchesAndJars(connection) {
  return connection.getFirstAsync(`
    SELECT (SELECT count(*) FROM batch) AS batchCount,
           (SELECT ifnull(sum(jarsLeft), 0) FROM pantryItem) AS jarCount`);
}

export async function getDatabaseSizeBytes(connection) {
  const row = await connection.getFirstAsync(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count(), pragma_page_size()',
  );
  return row.sizeBytes;
}
