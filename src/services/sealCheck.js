import { countSeals } from '../domain/sealCheck';
import { getBatch, updateBatch } from '../storage/batchRepository';
import { listJarSeals, saveJarSeals } from '../storage/jarSealRepository';
import { getPantryItemByBatchId } from '../storage/pantryItemRepository';
import { addBatchToPantry } from './pantry';

/** Resolves with `{ batch, seals, pantryItem }`. `batch` is null if it was deleted. */
export function loadSealCheck({ database }, batchId) {
  return database.read(async (connection) => ({
    batch: await getBatch(connection, batchId),
    seals: (await listJarSeals(connection, batchId)).map((jarSeal) => jarSeal.sealed),
    pantryItem: await getPantryItemByBatchId(connection, batchId),
  }));
}

/**
 * Records `seals` (one boolean per jar) and adds the sealed jars to the pantry.
 * Changes nothing for a batch that is already checked or was deleted.
 */
export function saveSealCheck(serviceContext, { batchId, seals, location }) {
  return serviceContext.database.write(async (connection) => {
    const batch = await getBatch(connection, batchId);
    if (batch?.sealState !== 'pending') return;

    const { sealedCount, unmarkedCount } = countSeals(seals);
    if (seals.length !== batch.jarCount || unmarkedCount > 0) {
      throw new RangeError(
        `seals must hold ${batch.jarCount} booleans, got ${JSON.stringify(seals)}`,
      );
    }

    await saveJarSeals(connection, batchId, seals);
    await updateBatch(connection, batchId, { sealState: 'checked' });
    await addBatchToPantry(serviceContext, connection, {
      batchId,
      jarsLeft: sealedCount,
      location,
    });
  });
}
