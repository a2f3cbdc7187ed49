import { getDocumentAsync } from 'expo-document-picker';
import { createDocumentPicker } from '../../src/platform/documentPicker';
import { createFiles } from '../../src/platform/files';

jest.mock('expo-document-picker');

const ASSET = { uri: 'file:///mock/cache/backup.zip', name: 'backup.zip' };

function pickFile(asset) {
  getDocumentAsync.mockResolvedValue({ canceled: !asset, assets: asset ? [asset] : null });
  return createDocumentPicker().pickFile();
}

test('offers every file type', async () => {
  await pickFile(null);
  expect(getDocumentAsync).toHaveBeenCalledWith({ type: '*/*', copyToCacheDirectory: true });
});

test('returns null for a cancelled pick', async () => {
  expect(await pickFile(null)).toBeNull();
});

test('returns the URI, name and size', async () => {
  expect(await pickFile({ ...ASSET, size: 12 })).toEqual({ ...ASSET, sizeBytes: 12 });
});

test('reads the size from the file when the provider omits it', async () => {
  await createFiles().writeText(ASSET.uri, 'jar');
  expect((await pickFile(ASSET)).sizeBytes).toBe(3);
});
