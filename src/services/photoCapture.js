import { getBatch } from '../storage/batchRepository';
import { addPhotos } from './photos';
import { loadSettings, saveSettingsChanges } from './settings';

/**
 * Opens the camera or the library (`source`) and resolves with `{ uris }` or `{ errorCode }`.
 * `batchId` is stored first, because Android can destroy the app while the picker is open.
 */
export async function pickBatchPhotos(serviceContext, { batchId, source, maxCount }) {
  const { photoPicker } = serviceContext.platform;
  await saveSettingsChanges(serviceContext, { pendingPhotoBatchId: batchId });
  return source === 'camera' ? photoPicker.takePhoto() : photoPicker.pickPhotos(maxCount);
}

/** Completes pickBatchPhotos. `sourceUris` is empty if the user cancelled. */
export async function savePickedPhotos(serviceContext, { batchId, sourceUris }) {
  await saveSettingsChanges(serviceContext, { pendingPhotoBatchId: null });
  if (sourceUris.length > 0) await addPhotos(serviceContext, { batchId, sourceUris });
}

/** Adds the picker result that Android kept after destroying the app, if there is one. */
export async function recoverPendingPhotos(serviceContext) {
  const { database, platform } = serviceContext;
  const batchId = (await loadSettings(serviceContext))?.pendingPhotoBatchId;
  if (!batchId) return;

  // Without a result the id stays: the picker may still be open.
  const sourceUris = await platform.photoPicker.getPendingUris();
  if (sourceUris.length === 0) return;

  const batch = await database.read((connection) => getBatch(connection, batchId));
  await savePickedPhotos(serviceContext, { batchId, sourceUris: batch ? sourceUris : [] });
}
