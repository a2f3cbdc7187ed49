import { PAGE_SIZE } from '../domain/paging';
import { createPastBatch } from '../domain/pastBatch';
import { deleteBatch, insertBatch, updateBatch } from '../storage/batchRepository';
import { getJournalBatch, getJournalPage, getYearTotals } from '../storage/journalQueries';
import {
  deletePantryItem,
  getPantryItemByBatchId,
  updatePantryItem,
} from '../storage/pantryItemRepository';
import { listPhotos } from '../storage/photoRepository';
import { deletePhotoFiles } from './photos';

/**
 * Resolves with `{ batches, hasMore }`: the newest `limit` batches whose name, lot or notes match
 * `query`, each with its `sealedCount`.
 */
export async function loadJournalPage({ database }, { query = '', limit = PAGE_SIZE } = {}) {
  const page = await database.read((connection) => getJournalPage(connection, { query, limit }));
  return { batches: page.records, hasMore: page.hasMore };
}

/** `sealedPercent` covers checked batches only, and is null while the year has none. */
export async function loadYearTotals({ database, platform }) {
  const year = new Date(platform.clock.getNowMs()).getFullYear();
  const { batchCount, jarCount, checkedJarCount, sealedJarCount } = await database.read(
    (connection) => getYearTotals(connection, year),
  );
  // Rounded down, so that 100 means that every jar sealed.
  const sealedPercent =
    checkedJarCount > 0 ? Math.floor((100 * sealedJarCount) / checkedJarCount) : null;
  return { batchCount, jarCount, sealedPercent };
}

/** Resolves with `{ batch, photos, pantryItem }`, or with null once the batch is deleted. */
export function loadBatchDetail({ database }, { batchId }) {
  return database.read(async (connection) => {
    const batch = await getJournalBatch(connection, batchId);
    if (!batch) return null;
    return {
      batch,
      photos: await listPhotos(connection, batchId),
      pantryItem: await getPantryItemByBatchId(connection, batchId),
    };
  });
}

export function saveLotAndNotes({ database }, { batchId, lot, notes }) {
  const changes = { lot: lot.trim(), notes: notes.trim() };
  return database.write((connection) => updateBatch(connection, batchId, changes));
}

/** Resolves with the new batch, which awaits its seal check. */
export async function addPastBatch({ database, platform }, values) {
  const id = platform.ids.createUuid();
  const batch = createPastBatch({ ...values, id }, platform.clock.getNowMs());
  await database.write((connection) => insertBatch(connection, batch));
  return batch;
}

/** Deletes a batch with its seal results and photos. A kept pantry item loses its reminder. */
export async function removeBatch(serviceContext, { batchId, shouldDeletePantryItem }) {
  const deletedPhotos = await serviceContext.database.write(async (connection) => {
    const photos = await listPhotos(connection, batchId);
    const pantryItem = await getPantryItemByBatchId(connection, batchId);
    if (pantryItem && shouldDeletePantryItem) {
      await deletePantryItem(connection, pantryItem.id);
    } else if (pantryItem) {
      await updatePantryItem(connection, pantryItem.id, { reminderOn: false });
    }
    await deleteBatch(connection, batchId);
    return photos;
  });
  await deletePhotoFiles(serviceContext, deletedPhotos);
}
