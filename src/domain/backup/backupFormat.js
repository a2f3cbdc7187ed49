import { toCalendarDate } from '../calendarDate';
import { MAX_BACKUP_BYTES } from '../limits';

const BACKUP_FORMAT = 'jarful-backup';
const BACKUP_VERSION = 1;

export const MANIFEST_ENTRY_NAME = 'manifest.json';
export const DATABASE_ENTRY_NAME = 'jarful.db';

// Upper bounds for the two zip headers of one entry, and for the manifest and the end record.
const ENTRY_HEADER_BYTES = 256;
const ARCHIVE_OVERHEAD_BYTES = 1024;

/** A file that cannot be restored. `errorCode` names the cause for the user. */
export class InvalidBackupError extends Error {
  constructor(errorCode, options) {
    super(`The backup was refused with errorCode ${errorCode}`, options);
    this.name = 'InvalidBackupError';
    this.errorCode = errorCode;
  }
}

export function getBackupBaseName(createdAt) {
  return `Jarful-backup-${toCalendarDate(createdAt)}`;
}

export function getPhotoEntryName(photo) {
  return `photos/${photo.fileUri}`;
}

export function serializeManifest(createdAt) {
  return JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt });
}

/** Returns `{ format, version, createdAt }`, or throws an InvalidBackupError. */
export function parseManifest(text) {
  let manifest;
  try {
    // trim() also removes the byte order mark that some editors add.
    manifest = JSON.parse(text.trim());
  } catch (error) {
    throw new InvalidBackupError('notBackup', { cause: error });
  }
  if (manifest?.format !== BACKUP_FORMAT) throw new InvalidBackupError('notBackup');
  if (manifest.version > BACKUP_VERSION) throw new InvalidBackupError('newerVersion');

  const isInstant = new Date(manifest.createdAt).getTime() === manifest.createdAt;
  if (!Number.isInteger(manifest.version) || !isInstant) throw new InvalidBackupError('damaged');
  return manifest;
}

/**
 * Selects the leading `photos` (newest first, each with `sizeBytes`) that keep the archive within
 * MAX_BACKUP_BYTES. `archiveSizeBytes` is an upper bound, so the app can restore what it writes.
 */
export function selectBackupPhotos(photos, databaseSizeBytes) {
  const selectedPhotos = [];
  let archiveSizeBytes = ARCHIVE_OVERHEAD_BYTES + databaseSizeBytes;
  for (const photo of photos) {
    const entrySizeBytes = ENTRY_HEADER_BYTES + photo.sizeBytes;
    if (archiveSizeBytes + entrySizeBytes > MAX_BACKUP_BYTES) break;
    archiveSizeBytes += entrySizeBytes;
    selectedPhotos.push(photo);
  }
  return { selectedPhotos, archiveSizeBytes };
}
