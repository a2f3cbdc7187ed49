import { MAX_PHOTO_COUNT, MAX_PHOTO_SIZE_PX } from '../domain/limits';
import { deletePhotoRow, getPhoto, insertPhoto, listPhotos } from '../storage/photoRepository';
import { createPhotoFileName, getPhotoFileUri } from './photoFiles';

// A file is written before its row and deleted after it, so a failure leaves at most an orphaned
// file. Both are written inside one database task, where deleteOrphanedPhotos cannot interleave.
async function storePhoto(platform, connection, { batchId, photoId }, writeFile) {
  const photo = {
    id: photoId ?? platform.ids.createUuid(),
    batchId,
    fileUri: createPhotoFileName(platform),
    createdAt: platform.clock.getNowMs(),
  };
  await writeFile(getPhotoFileUri(platform, photo.fileUri));
  await insertPhoto(connection, photo);
  return photo;
}

/** Returns the URI that an Image shows `photo` from. */
export function getPhotoUri({ platform }, photo) {
  return platform.files.getImageUri(getPhotoFileUri(platform, photo.fileUri));
}

/**
 * Adds downscaled copies of `sourceUris`, without EXIF, to a batch: all of them or none. Images
 * beyond MAX_PHOTO_COUNT are ignored. Resolves with the new photos.
 */
export async function addPhotos({ database, platform }, { batchId, sourceUris }) {
  const encodedUris = [];
  for (const sourceUri of sourceUris.slice(0, MAX_PHOTO_COUNT)) {
    const options = { maxSizePx: MAX_PHOTO_SIZE_PX };
    encodedUris.push(await platform.imageEncoder.encodeJpeg(sourceUri, options));
  }

  return database.write(async (connection) => {
    const storedPhotos = await listPhotos(connection, batchId);
    const freeSlotCount = Math.max(0, MAX_PHOTO_COUNT - storedPhotos.length);
    const addedPhotos = [];
    for (const encodedUri of encodedUris.slice(0, freeSlotCount)) {
      const moveFile = (fileUri) => platform.files.moveFile(encodedUri, fileUri);
      addedPhotos.push(await storePhoto(platform, connection, { batchId }, moveFile));
    }
    return addedPhotos;
  });
}

/** Writes the file and the row of an imported JPEG, inside the caller's `database.write` task. */
export function insertBase64Photo({ platform }, connection, { batchId, photoId, base64 }) {
  const writeFile = (fileUri) => platform.files.writeBase64(fileUri, base64);
  return storePhoto(platform, connection, { batchId, photoId }, writeFile);
}

/** Resolves with the JPEG of `photo` as base64, or with null if its file is missing. */
export async function readPhotoBase64({ platform }, photo) {
  const fileUri = getPhotoFileUri(platform, photo.fileUri);
  const sizeBytes = await platform.files.getFileSize(fileUri);
  return sizeBytes === null ? null : platform.files.readBase64(fileUri);
}

/**
 * Deletes the files of `photos`, after the deletion of their rows is committed. Never rejects:
 * deleteOrphanedPhotos removes a remaining file on the next launch.
 */
export async function deletePhotoFiles({ platform }, photos) {
  await Promise.allSettled(
    photos.map((photo) => platform.files.deleteFile(getPhotoFileUri(platform, photo.fileUri))),
  );
}

export async function deletePhoto(serviceContext, { photoId }) {
  const deletedPhoto = await serviceContext.database.write(async (connection) => {
    const photo = await getPhoto(connection, photoId);
    await deletePhotoRow(connection, photoId);
    return photo;
  });
  if (deletedPhoto) await deletePhotoFiles(serviceContext, [deletedPhoto]);
}
