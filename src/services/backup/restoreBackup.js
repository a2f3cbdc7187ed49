import { getPhotoEntryName } from '../../domain/backup/backupFormat';
import { listAllPhotos, updatePhoto } from '../../storage/photoRepository';
import { getActiveSession } from '../../storage/sessionRepository';
import { resetDeviceState, withSnapshot } from '../../storage/snapshot';
import { countBatchesAndJars } from '../../storage/statistics';
import { deleteOrphanedPhotos } from '../orphanedPhotos';
import { createPhotoFileName, getPhotoFileUri } from '../photoFiles';
import { reportProgress } from './progress';

// Each photo gets a new file name, so that no file of the current data is overwritten.
async function extractPhotos(platform, snapshot, { photos, entries, onProgress }) {
  for (const [photoIndex, photo] of photos.entries()) {
    await reportProgress(onProgress, photoIndex, photos.length);
    const fileName = createPhotoFileName(platform);
    const photoBytes = await entries.get(getPhotoEntryName(photo)).async('uint8array');
    await platform.files.writeBytes(getPhotoFileUri(platform, fileName), photoBytes);
    await updatePhoto(snapshot, photo.id, { fileUri: fileName });
  }
  await reportProgress(onProgress, photos.length, photos.length);
}

// A photo that did not fit in the backup keeps its file, if this phone still has it.
async function keepOmittedPhotoFiles(liveConnection, snapshot, omittedPhotos) {
  const omittedIds = new Set(omittedPhotos.map((photo) => photo.id));
  for (const { id, fileUri } of await listAllPhotos(liveConnection)) {
    if (omittedIds.has(id)) await updatePhoto(snapshot, id, { fileUri });
  }
}

/** Describes the data that a restore would replace. */
export function summarizeCurrentData({ database }) {
  return database.read(async (connection) => ({
    ...(await countBatchesAndJars(connection)),
    photoCount: (await listAllPhotos(connection)).length,
    hasActiveSession: (await getActiveSession(connection)) !== null,
  }));
}

/**
 * Adds the photo files of `backup` beside the current ones, then replaces the database. That last
 * step is atomic and is the only one that changes the current data.
 */
function applyBackup({ database, platform }, { backup, onProgress }) {
  const { entries, databaseBytes, summary } = backup;
  return withSnapshot(platform.sqlite, databaseBytes, async (snapshot) => {
    const allPhotos = await listAllPhotos(snapshot);
    const photos = allPhotos.filter((photo) => entries.has(getPhotoEntryName(photo)));
    const omittedPhotos = allPhotos.filter((photo) => !entries.has(getPhotoEntryName(photo)));
    await resetDeviceState(snapshot, { backupCreatedAt: summary.createdAt });

    await database.replaceContents(async (liveConnection) => {
      await extractPhotos(platform, snapshot, { photos, entries, onProgress });
      // A complete backup reads nothing from the live database, so it can replace a corrupt one.
      if (omittedPhotos.length > 0) {
        await keepOmittedPhotoFiles(liveConnection, snapshot, omittedPhotos);
      }
      return snapshot;
    });
  });
}

/** Replaces all data with a `backup` from readBackup. If this rejects, the data is unchanged. */
export async function restoreBackup(serviceContext, { backup, onProgress }) {
  try {
    await applyBackup(serviceContext, { backup, onProgress });
  } finally {
    // Deletes the replaced photos, or the extracted ones after a failure. The next launch retries.
    await Promise.allSettled([deleteOrphanedPhotos(serviceContext)]);
  }
}
