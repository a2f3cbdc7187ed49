import { getRecipe } from '../content';
import { selectPhotosToAdd, wouldDropLocalNotes } from '../domain/batchImport';
import { parseBatchPayload } from '../domain/batchPayload';
import { MAX_BATCH_FILE_BYTES, MAX_PHOTO_SIZE_PX } from '../domain/limits';
import { findProcessShortfall } from '../domain/processShortfall';
import { getBatch } from '../storage/batchRepository';
import { getPantryItemByBatchId } from '../storage/pantryItemRepository';
import { listPhotos } from '../storage/photoRepository';
import { deletePickedCopy } from './pickedFiles';

// A received photo is untrusted. Encoding it again proves that it decodes, bounds its size and
// drops its metadata. Resolves with null if it does not decode.
async function sanitizePhoto({ files, ids, imageEncoder }, base64) {
  const receivedUri = `${files.cacheDirectoryUri}imports/${ids.createUuid()}.jpg`;
  await files.writeBase64(receivedUri, base64);
  let encodedUri;
  try {
    encodedUri = await imageEncoder.encodeJpeg(receivedUri, { maxSizePx: MAX_PHOTO_SIZE_PX });
    return await files.readBase64(encodedUri);
  } catch {
    return null;
  } finally {
    await files.deleteFile(receivedUri);
    if (encodedUri) await files.deleteFile(encodedUri);
  }
}

/**
 * Validates the text of a QR code or file, and saves nothing. Resolves with `{ errorCode }` or
 * `{ preview }`: the `payload`, its `shortfall`, and how it relates to a stored batch with its id.
 */
export async function previewBatchText({ database, platform }, { text }) {
  const { payload, ...refusal } = parseBatchPayload(text);
  if (!payload) return refusal;

  const photos = [];
  for (const photo of payload.photos) {
    const base64 = await sanitizePhoto(platform, photo.base64);
    if (base64 === null) return { errorCode: 'invalidPhoto' };
    photos.push({ ...photo, base64 });
  }

  const { batch } = payload;
  const preview = await database.read(async (connection) => {
    const localBatch = await getBatch(connection, batch.id);
    const localPhotos = await listPhotos(connection, batch.id);
    return {
      payload: { ...payload, photos },
      shortfall: findProcessShortfall(batch, getRecipe(batch.recipeId)),
      isDuplicate: localBatch !== null,
      hasConflictingNotes: localBatch !== null && wouldDropLocalNotes(localBatch.notes, payload),
      hasPantryItem: (await getPantryItemByBatchId(connection, batch.id)) !== null,
      hasExcessPhotos: selectPhotosToAdd(localPhotos, payload).hasExcessPhotos,
    };
  });
  return { preview };
}

/** Opens the document picker. Resolves like previewBatchText, or with null on cancel. */
export async function previewBatchFile(serviceContext) {
  const { documentPicker, files } = serviceContext.platform;
  const file = await documentPicker.pickFile();
  if (!file) return null;
  try {
    if (file.sizeBytes > MAX_BATCH_FILE_BYTES) return { errorCode: 'tooLarge' };
    return await previewBatchText(serviceContext, { text: await files.readText(file.uri) });
  } finally {
    await deletePickedCopy(serviceContext, file);
  }
}
