import { getOptions } from '../options';
import { chooseFiles } from './fileChooser';

export function createBrowserPhotoPicker({ files }) {
  async function pickPhotos(maxCount) {
    const photos = await chooseFiles(files, { accept: 'image/*', multiple: maxCount > 1 });
    return { uris: photos.slice(0, maxCount).map(({ uri }) => uri) };
  }

  return {
    takePhoto: async () =>
      getOptions().arePermissionsDenied ? { errorCode: 'permissionDenied' } : pickPhotos(1),
    pickPhotos,
    getPendingUris: async () => [],
  };
}
