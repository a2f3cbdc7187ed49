import { listAllPhotos } from '../storage/photoRepository';
import { getPhotoDirectoryUri, getPhotoFileUri } from './photoFiles';

// Each file in this directory lists, one per line, the photos of a database that was set aside.
function getRetentionDirectoryUri({ files }) {
  return `${files.documentDirectoryUri}retained-photos/`;
}

async function listRetainedFileNames(platform) {
  const directoryUri = getRetentionDirectoryUri(platform);
  const listNames = await platform.files.listFileNames(directoryUri);
  const lists = await Promise.all(
    listNames.map((listName) => platform.files.readText(`${directoryUri}${listName}`)),
  );
  return lists.flatMap((list) => list.split('\n'));
}

/** Exempts every existing photo file from orphan deletion, in a list named `listName`. */
export async function retainPhotoFiles(platform, listName) {
  const fileNames = await platform.files.listFileNames(getPhotoDirectoryUri(platform));
  if (fileNames.length === 0) return;
  const listUri = `${getRetentionDirectoryUri(platform)}${listName}.txt`;
  await platform.files.writeText(listUri, fileNames.join('\n'));
}

/**
 * Deletes photo files that have no row. Files are listed inside a database task, so no add, import
 * or restore is between writing a file and committing its row. File names are never reused, so the
 * deletion itself need not hold the queue.
 */
export async function deleteOrphanedPhotos({ database, platform }) {
  const { fileNames, photos } = await database.read(async (connection) => ({
    fileNames: await platform.files.listFileNames(getPhotoDirectoryUri(platform)),
    photos: await listAllPhotos(connection),
  }));
  const referencedFileNames = new Set([
    ...photos.map((photo) => photo.fileUri),
    ...(await listRetainedFileNames(platform)),
  ]);

  for (const fileName of fileNames.filter((name) => !referencedFileNames.has(name))) {
    await platform.files.deleteFile(getPhotoFileUri(platform, fileName));
  }
}
