/** Frees the space of the copy that the document picker made in the cache. Never rejects. */
export async function deletePickedCopy({ platform: { files } }, file) {
  if (file.uri.startsWith(files.cacheDirectoryUri)) {
    await Promise.allSettled([files.deleteFile(file.uri)]);
  }
}
