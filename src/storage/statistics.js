import { countBatches } from './journalQueries';
import { countJarsLeft } from './pantryQueries';

export async function countBatchesAndJars(connection) {
  return { batchCount: await countBatches(connection), jarCount: await countJarsLeft(connection) };
}

export async function getDatabaseSizeBytes(connection) {
  const row = await connection.getFirstAsync(
    'SELECT page_count * page_size AS sizeBytes FROM pragma_page_count(), pragma_page_size()',
  );
  return row.sizeBytes;
}
