import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { createPhotoPicker } from '../../src/platform/photoPicker';

jest.mock('expo-image-picker');

const photoPicker = createPhotoPicker();
const createResult = (...uris) => ({ canceled: false, assets: uris.map((uri) => ({ uri })) });

test('reports a denied camera permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await photoPicker.takePhoto()).toEqual({ errorCode: 'permissionDenied' });
});

test('returns the captured photo', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue(createResult('a'));
  expect(await photoPicker.takePhoto()).toEqual({ uris: ['a'] });
});

test('returns no URIs for a cancelled pick', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await photoPicker.pickPhotos(2)).toEqual({ uris: [] });
});

test('passes maxCount as the selection limit', async () => {
  await photoPicker.pickPhotos(4);
  expect(launchImageLibraryAsync).toHaveBeenLastCalledWith({
    mediaTypes: ['images'],
    allowsMultipleSelection: true,
    selectionLimit: 4,
  });
});

test('returns at most maxCount photos when the picker ignores the limit', async () => {
  launchImageLibraryAsync.mockResolvedValue(createResult('a', 'b', 'c'));
  expect(await photoPicker.pickPhotos(2)).toEqual({ uris: ['a', 'b'] });
});

test.each([
  [createResult('a'), ['a']],
  [{ code: 'ERR_FAILED', message: 'Failed' }, []],
  [null, []],
])('maps the pending result %j to %j', async (result, expectedUris) => {
  getPendingResultAsync.mockResolvedValue(result);
  expect(await photoPicker.getPendingUris()).toEqual(expectedUris);
});
