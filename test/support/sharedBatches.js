import { createBatchPayload } from '../../src/domain/batchPayload';
import { insertBase64Photo, readPhotoBase64 } from '../../src/services/photos';
import { getBatch, insertBatch } from '../../src/storage/batchRepository';
import { listJarSeals, saveJarSeals } from '../../src/storage/jarSealRepository';
import { getPantryItemByBatchId, insertPantryItem } from '../../src/storage/pantryItemRepository';
import { listPhotos } from '../../src/storage/photoRepository';
import { buildBatch } from './records';

export const SIX_OF_SEVEN_SEALED = [true, true, true, true, false, true, true];

/** Returns base64 of the JPEG signature followed by `content`, which the fake encoder accepts. */
export function buildBase64Photo(content) {
  return btoa(`\xff\xd8\xff${content}`);
}

/** The payload of `buildBatch(batch)`. Other overrides apply to the payload itself. */
export function buildPayload({ batch, ...overrides } = {}) {
  return { ...createBatchPayload({ batch: buildBatch(batch) }), ...overrides };
}

export function storeBatchRecords(serviceContext, records) {
  const { batch, sealResults = [], photos = [], pantryItem } = records;
  return serviceContext.database.write(async (connection) => {
    await insertBatch(connection, batch);
    await saveJarSeals(connection, batch.id, sealResults);
    for (const base64 of photos) {
      await insertBase64Photo(serviceContext, connection, { batchId: batch.id, base64 });
    }
    if (pantryItem) await insertPantryItem(connection, pantryItem);
  });
}

/** Resolves with the shape that storeBatchRecords takes. */
export function readBatchRecords(serviceContext, batchId) {
  return serviceContext.database.read(async (connection) => {
    const photos = await listPhotos(connection, batchId);
    return {
      batch: await getBatch(connection, batchId),
      sealResults: (await listJarSeals(connection, batchId)).map((jarSeal) => jarSeal.sealed),
      photos: await Promise.all(photos.map((photo) => readPhotoBase64(serviceContext, photo))),
      pantryItem: await getPantryItemByBatchId(connection, batchId),
    };
  });
}
