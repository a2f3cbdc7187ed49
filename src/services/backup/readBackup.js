import JSZip from 'jszip';
import { indexArchiveEntries } from '../../domain/backup/archiveEntries';
import {
  DATABASE_ENTRY_NAME,
  getPhotoEntryName,
  InvalidBackupError,
  MANIFEST_ENTRY_NAME,
  parseManifest,
} from '../../domain/backup/backupFormat';
import { detectFileType } from '../../domain/backup/fileType';
import { getExpandedSizeBytes } from '../../domain/backup/zipDirectory';
import { MAX_BACKUP_BYTES } from '../../domain/limits';
import { listAllPhotos } from '../../storage/photoRepository';
import { withSnapshot } from '../../storage/snapshot';
import { countBatchesAndJars } from '../../storage/statistics';
import { validateDatabase } from '../../storage/validation';

const ERROR_CODES_BY_FILE_TYPE = { image: 'photoFile', batch: 'batchFile', unknown: 'notBackup' };

/** Runs `task`, and converts an error of a library or the device to an InvalidBackupError. */
async function runWithErrorCode(errorCode, task) {
  try {
    return await task();
  } catch (error) {
    if (error instanceof InvalidBackupError) throw error;
    throw new InvalidBackupError(errorCode, { cause: error });
  }
}

async function readZipBytes(files, file) {
  // Some document providers report no size, or 0.
  const sizeBytes = file.sizeBytes || (await files.getFileSize(file.uri));
  if (sizeBytes === 0) throw new InvalidBackupError('emptyFile');
  if (sizeBytes > MAX_BACKUP_BYTES) throw new InvalidBackupError('tooLarge');

  const bytes = await files.readBytes(file.uri);
  const fileType = detectFileType(bytes);
  if (fileType !== 'zip') throw new InvalidBackupError(ERROR_CODES_BY_FILE_TYPE[fileType]);
  return bytes;
}

async function loadEntries(zipBytes) {
  const expandedSizeBytes = getExpandedSizeBytes(zipBytes);
  if (expandedSizeBytes === null) throw new InvalidBackupError('truncated');
  if (expandedSizeBytes > MAX_BACKUP_BYTES) throw new InvalidBackupError('tooLarge');

  const zip = await JSZip.loadAsync(zipBytes, { checkCRC32: true });
  const fileEntries = Object.values(zip.files).filter((entry) => !entry.dir);
  return indexArchiveEntries(fileEntries.map((entry) => [entry.unsafeOriginalName, entry]));
}

async function parseBackup(sqlite, zipBytes) {
  const entries = await loadEntries(zipBytes);
  const { createdAt } = parseManifest(await entries.get(MANIFEST_ENTRY_NAME).async('string'));
  if (!entries.has(DATABASE_ENTRY_NAME)) throw new InvalidBackupError('truncated');

  const databaseBytes = await entries.get(DATABASE_ENTRY_NAME).async('uint8array');
  const summary = await withSnapshot(sqlite, databaseBytes, async (snapshot) => {
    await validateDatabase(snapshot);
    const photos = await listAllPhotos(snapshot);
    const photoCount = photos.filter((photo) => entries.has(getPhotoEntryName(photo))).length;
    return {
      ...(await countBatchesAndJars(snapshot)),
      photoCount,
      omittedPhotoCount: photos.length - photoCount,
      createdAt,
    };
  });
  return { summary, entries, databaseBytes };
}

/**
 * Validates all of `file`, a result of the document picker, and changes nothing. Resolves with
 * `{ backup }`, whose `summary` describes the contents, or with `{ errorCode }`.
 */
export async function readBackup({ platform }, file) {
  try {
    const zipBytes = await runWithErrorCode('unreadable', () => readZipBytes(platform.files, file));
    const backup = await runWithErrorCode('damaged', () => parseBackup(platform.sqlite, zipBytes));
    return { backup };
  } catch (error) {
    return { errorCode: error.errorCode };
  }
}
