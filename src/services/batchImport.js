import {
  createImportedBatch,
  getReplacementChanges,
  selectPhotosToAdd,
} from '../domain/batchImport';
import { countSealedJars, getSealResults } from '../domain/batchPayload';
import { getBatch, insertBatch, updateBatch } from '../storage/batchRepository';
import { saveJarSeals } from '../storage/jarSealRepository';
import { getPhoto, listPhotos } from '../storage/photoRepository';
import { deleteOrphanedPhotos } from './orphanedPhotos';
import { addBatchToPantry } from './pantry';
import { insertBase64Photo } from './photos';

async function saveBatch(connection, batchId, payload) {
  const localBatch = await getBatch(connection, batchId);
  if (localBatch) {
    await updateBatch(connection, batchId, getReplacementChanges(localBatch, payload));
  } else {
    await insertBatch(connection, createImportedBatch(payload, batchId));
  }
  if (payload.seals !== null) await saveJarSeals(connection, batchId, getSealResults(payload));
}

async function addNewPhotos(serviceContext, connection, batchId, payload) {
  const { photos } = selectPhotosToAdd(await listPhotos(connection, batchId), payload);
  for (const { id, base64 } of photos) {
    // The id stays with the original batch, so that a later Replace recognizes the photo.
    const canKeepId = batchId === payload.batch.id && (await getPhoto(connection, id)) === null;
    const photoId = canKeepId ? id : serviceContext.platform.ids.createUuid();
    await insertBase64Photo(serviceContext, connection, { batchId, photoId, base64 });
  }
}

/**
 * Saves the `payload` of a preview in one transaction and resolves with the batch's id. A batch
 * with the same id is replaced, unless `shouldKeepBoth` gives the imported one a new id.
 */
export async function importBatch(
  serviceContext,
  { payload, shouldKeepBoth = false, shouldAddToPantry = false, location = '' },
) {
  const { database, platform } = serviceContext;
  const batchId = shouldKeepBoth ? platform.ids.createUuid() : payload.batch.id;
  try {
    await database.write(async (connection) => {
      await saveBatch(connection, batchId, payload);
      if (shouldAddToPantry) {
        const jarsLeft = countSealedJars(payload);
        await addBatchToPantry(serviceContext, connection, { batchId, jarsLeft, location });
      }
      await addNewPhotos(serviceContext, connection, batchId, payload);
    });
    return batchId;
  } catch (error) {
    // The rollback removes the rows, but not the photo files that were written before it.
    await deleteOrphanedPhotos(serviceContext);
    throw error;
  }
}
