import { writeCacheFile } from '../../test/fakes/files';
import { drawImageOnCanvas } from './canvas';

export function createBrowserImageEncoder({ files }) {
  return {
    async encodeJpeg(sourceUri, { maxSizePx }) {
      const source = new Blob([await files.readBytes(sourceUri)]);
      const canvas = await drawImageOnCanvas(source, maxSizePx);
      const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
      return writeCacheFile(files, 'jpg', new Uint8Array(await jpeg.arrayBuffer()));
    },
  };
}
