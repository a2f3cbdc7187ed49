import { countBatchesAndJars } from '../storage/statistics';

/** Resolves with `{ batchCount, jarCount }`, where `jarCount` is the jars left in the pantry. */
export function loadTotals({ database }) {
  return database.read(countBatchesAndJars);
}
