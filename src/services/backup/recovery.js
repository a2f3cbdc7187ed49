// Use cases for a database that cannot be opened. Their service context has no `database`.
import { DATABASE_NAME, openDatabase } from '../../storage/database';
import { shareExportFile } from '../exportFiles';
import { retainPhotoFiles } from '../orphanedPhotos';
import { restoreBackup } from './restoreBackup';

export async function exportDatabaseFile({ platform }, { dialogTitle }) {
  const databaseUri = await platform.sqlite.getDatabaseFileUri(DATABASE_NAME);
  await shareExportFile(
    { platform },
    {
      baseName: 'Jarful-data',
      extension: 'db',
      mimeType: 'application/octet-stream',
      dialogTitle,
      writeFile: (uri) => platform.files.copyFile(databaseUri, uri),
    },
  );
}

async function stageBackup(platform, stagingName, restoreOptions) {
  const database = await openDatabase(platform.sqlite, stagingName);
  try {
    await restoreBackup({ database, platform }, restoreOptions);
  } finally {
    await database.close();
  }
}

/**
 * Restores `backup` into a new database file. The previous file is renamed only once the new one is
 * complete, and it and its photos stay on the phone.
 */
export async function recoverFromBackup({ platform }, { backup, onProgress }) {
  const { sqlite, clock } = platform;
  const retainedName = `jarful-unreadable-${clock.getNowMs()}.db`;
  // The staging file of an earlier attempt may be unreadable too.
  const stagingName = `jarful-staging-${clock.getNowMs()}.db`;
  await retainPhotoFiles(platform, retainedName);
  await stageBackup(platform, stagingName, { backup, onProgress });

  await sqlite.renameDatabase(DATABASE_NAME, retainedName);
  try {
    await sqlite.renameDatabase(stagingName, DATABASE_NAME);
  } catch (error) {
    await sqlite.renameDatabase(retainedName, DATABASE_NAME);
    throw error;
  }
}
