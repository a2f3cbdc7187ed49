import { createFakeFiles, writeCacheFile } from './files';

export function createFakePhotoPicker({ files = createFakeFiles() } = {}) {
  let permissionStatus = 'granted';
  let nextPhotos = [];
  let pendingPhotos = [];

  const writePhotos = (photos) =>
    Promise.all(photos.map((content) => writeCacheFile(files, 'jpg', content)));

  async function pickPhotos(maxCount) {
    const photos = nextPhotos.slice(0, maxCount);
    nextPhotos = [];
    return { uris: await writePhotos(photos) };
  }

  return {
    takePhoto: async () =>
      permissionStatus === 'denied' ? { errorCode: 'permissionDenied' } : pickPhotos(1),
    pickPhotos,
    getPendingUris: () => writePhotos(pendingPhotos.splice(0)),

    /** Applies to the camera only: the system photo picker needs no permission. */
    setPermissionStatus(status) {
      permissionStatus = status;
    },
    /** Sets the contents (bytes or text) that the next pick returns. Otherwise it is cancelled. */
    setNextPhotos(photos) {
      nextPhotos = photos;
    },
    /** Sets the contents of a pick that finished after Android destroyed the activity. */
    setPendingPhotos(photos) {
      pendingPhotos = [...photos];
    },
  };
}
