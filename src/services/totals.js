import { countBatches } from '../storage/journalQueries';
import { countJarsLeft } from '../storage/pantryQueries';

export function loadTotals({ database }) {
  return database.read(async (connection) => ({
    batchCount: await countBatches(connection),
    jarsLeftCount: await countJarsLeft(connection),
  }));
}
