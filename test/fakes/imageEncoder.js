import { createFakeFiles, writeCacheFile } from './files';

/** Copies the source bytes unchanged to a new cache file. */
export function createFakeImageEncoder({ files = createFakeFiles() } = {}) {
  const encodedImages = [];

  return {
    async encodeJpeg(sourceUri, { maxSizePx }) {
      const uri = await writeCacheFile(files, 'jpg', await files.readBytes(sourceUri));
      encodedImages.push({ sourceUri, maxSizePx, uri });
      return uri;
    },

    encodedImages,
  };
}
