// A photo's fileUri is its file name: iOS changes the document directory's path on each update.

export function getPhotoDirectoryUri({ files }) {
  return `${files.documentDirectoryUri}photos/`;
}

/** Returns the absolute URI of a stored photo, for the file API. */
export function getPhotoFileUri(platform, fileName) {
  return `${getPhotoDirectoryUri(platform)}${encodeURIComponent(fileName)}`;
}

export function createPhotoFileName({ ids }) {
  return `${ids.createUuid()}.jpg`;
}
