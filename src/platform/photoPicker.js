import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

// `assets` is missing from a cancelled or failed result, and a pending result may be null.
function getAssetUris(result) {
  return result?.assets?.map(({ uri }) => uri) ?? [];
}

export function createPhotoPicker() {
  return {
    async takePhoto() {
      const { granted } = await requestCameraPermissionsAsync();
      if (!granted) return { errorCode: 'permissionDenied' };
      return { uris: getAssetUris(await launchCameraAsync({ mediaTypes: ['images'] })) };
    },

    // The system picker needs no permission. Older Android pickers ignore `selectionLimit`.
    async pickPhotos(maxCount) {
      const result = await launchImageLibraryAsync({
        mediaTypes: ['images'],
        allowsMultipleSelection: maxCount > 1,
        selectionLimit: maxCount,
      });
      return { uris: getAssetUris(result).slice(0, maxCount) };
    },

    getPendingUris: async () => getAssetUris(await getPendingResultAsync()),
  };
}
