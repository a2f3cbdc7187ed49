import JSZip from 'jszip';
import { createBackup } from '../../src/services/backup/createBackup';
import { readBackup } from '../../src/services/backup/readBackup';
import { restoreBackup } from '../../src/services/backup/restoreBackup';
import { writeCacheFile } from '../fakes/files';
import { createFakeSqlite } from '../fakes/sqlite';

export async function createBackupBytes(serviceContext) {
  const { uri } = await createBackup(serviceContext);
  return serviceContext.platform.files.readBytes(uri);
}

/** Resolves with the result of readBackup for a picked file with `content` (bytes or text). */
export async function readBackupContent({ platform }, content) {
  const uri = await writeCacheFile(platform.files, 'zip', content);
  return readBackup({ platform }, { uri, sizeBytes: await platform.files.getFileSize(uri) });
}

export async function restoreBackupBytes(serviceContext, bytes) {
  const { backup, errorCode } = await readBackupContent(serviceContext, bytes);
  if (errorCode) throw new Error(`readBackup returned errorCode ${errorCode}`);
  await restoreBackup(serviceContext, { backup });
}

/** Resolves with the bytes of the zip `bytes` after `edit(zip)`. */
export async function editArchive(bytes, edit) {
  const zip = await JSZip.loadAsync(bytes);
  await edit(zip);
  return zip.generateAsync({ type: 'uint8array' });
}

/** Resolves with the bytes of the backup `bytes` after running `sql` on its database. */
export function editArchivedDatabase(bytes, sql) {
  return editArchive(bytes, async (zip) => {
    const databaseBytes = await zip.file('jarful.db').async('uint8array');
    const connection = await createFakeSqlite().deserializeDatabase(databaseBytes);
    await connection.execAsync(sql);
    zip.file('jarful.db', await connection.serializeAsync());
  });
}
