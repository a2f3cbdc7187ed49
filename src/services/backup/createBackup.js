import JSZip from 'jszip';
import {
  DATABASE_ENTRY_NAME,
  getBackupBaseName,
  getPhotoEntryName,
  MANIFEST_ENTRY_NAME,
  selectBackupPhotos,
  serializeManifest,
} from '../../domain/backup/backupFormat';
import { listAllPhotos } from '../../storage/photoRepository';
import { countBatchesAndJars, getDatabaseSizeBytes } from '../../storage/statistics';
import { validateDatabase } from '../../storage/validation';
import { getExportFileUri } from '../exportFiles';
import { getPhotoFileUri } from '../photoFiles';
import { saveSettingsChanges } from '../settings';
import { reportProgress } from './progress';
import { writeZipFile } from './writeZipFile';

/** Adds `sizeBytes` to each photo, and drops those whose file is missing. */
async function measurePhotos(platform, photos) {
  const measuredPhotos = [];
  for (const photo of photos) {
    const sizeBytes = await platform.files.getFileSize(getPhotoFileUri(platform, photo.fileUri));
    if (sizeBytes !== null) measuredPhotos.push({ ...photo, sizeBytes });
  }
  return measuredPhotos;
}

/** Describes the backup that createBackup would write now. */
export async function planBackup({ database, platform }) {
  const { counts, databaseSizeBytes, photos } = await database.read(async (connection) => ({
    counts: await countBatchesAndJars(connection),
    databaseSizeBytes: await getDatabaseSizeBytes(connection),
    photos: await listAllPhotos(connection),
  }));
  const measuredPhotos = await measurePhotos(platform, photos);
  const { selectedPhotos, archiveSizeBytes } = selectBackupPhotos(
    measuredPhotos,
    databaseSizeBytes,
  );
  return {
    ...counts,
    photoCount: selectedPhotos.length,
    omittedPhotoCount: measuredPhotos.length - selectedPhotos.length,
    archiveSizeBytes,
  };
}

// Runs in one database task, so that the rows and the files are from the same instant.
async function collectEntries(platform, connection, createdAt) {
  const [validation] = await Promise.allSettled([validateDatabase(connection)]);
  const databaseBytes = await connection.serializeAsync();
  const photos = await measurePhotos(platform, await listAllPhotos(connection));
  const { selectedPhotos } = selectBackupPhotos(photos, databaseBytes.length);

  const zip = new JSZip();
  const options = { date: new Date(createdAt), createFolders: false };
  zip.file(MANIFEST_ENTRY_NAME, serializeManifest(createdAt), options);
  zip.file(DATABASE_ENTRY_NAME, databaseBytes, options);
  for (const photo of selectedPhotos) {
    const photoBytes = await platform.files.readBytes(getPhotoFileUri(platform, photo.fileUri));
    zip.file(getPhotoEntryName(photo), photoBytes, options);
  }
  return {
    zip,
    photoEntryNames: selectedPhotos.map(getPhotoEntryName),
    isRestorable: validation.status === 'fulfilled',
  };
}

/**
 * Writes a backup to the cache and resolves with `{ uri, createdAt, isRestorable }`. A corrupt
 * database is still archived, because a computer can extract its photos and readable rows.
 */
export async function createBackup(serviceContext, { onProgress } = {}) {
  const { database, platform } = serviceContext;
  const createdAt = platform.clock.getNowMs();
  const baseName = getBackupBaseName(createdAt);
  const uri = getExportFileUri(serviceContext, { baseName, extension: 'zip' });

  const { zip, photoEntryNames, isRestorable } = await database.read((connection) =>
    collectEntries(platform, connection, createdAt),
  );
  const totalCount = photoEntryNames.length;
  async function onEntryStart(entryName) {
    const photoIndex = photoEntryNames.indexOf(entryName);
    if (photoIndex >= 0) await reportProgress(onProgress, photoIndex, totalCount);
  }
  await writeZipFile(platform.files, { zip, uri, onEntryStart });
  await reportProgress(onProgress, totalCount, totalCount);
  return { uri, createdAt, isRestorable };
}

/** Opens the share sheet for a result of createBackup, then records a restorable file's date. */
export async function shareBackup(serviceContext, { uri, createdAt, isRestorable, dialogTitle }) {
  await serviceContext.platform.sharing.shareFile(uri, {
    mimeType: 'application/zip',
    dialogTitle,
  });
  if (!isRestorable) return;
  // A database that cannot be written is a reason to back up, so it must not fail the backup.
  await Promise.allSettled([saveSettingsChanges(serviceContext, { lastBackupAt: createdAt })]);
}
