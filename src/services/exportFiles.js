import { createFileName } from '../domain/fileName';

function getExportDirectoryUri({ files }) {
  return `${files.cacheDirectoryUri}exports/`;
}

/** Returns the cache URI of a file to share. `baseName` may be any user text. */
export function getExportFileUri({ platform }, { baseName, extension }) {
  const fileName = createFileName(baseName, extension);
  return `${getExportDirectoryUri(platform)}${encodeURIComponent(fileName)}`;
}

/** Has `writeFile(uri)` create a named file in the cache, then opens the share sheet for it. */
export async function shareExportFile(
  serviceContext,
  { baseName, extension, mimeType, dialogTitle, writeFile },
) {
  const uri = getExportFileUri(serviceContext, { baseName, extension });
  await writeFile(uri);
  await serviceContext.platform.sharing.shareFile(uri, { mimeType, dialogTitle });
}

/** Runs at launch only: the receiving app may still read a file after the share sheet closes. */
export async function deleteExportFiles({ platform }) {
  const directoryUri = getExportDirectoryUri(platform);
  for (const fileName of await platform.files.listFileNames(directoryUri)) {
    await platform.files.deleteFile(`${directoryUri}${encodeURIComponent(fileName)}`);
  }
}
