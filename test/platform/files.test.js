import { createFiles } from '../../src/platform/files';
import { createFakeFiles } from '../fakes/files';

// The adapter runs on expo-file-system's in-memory native mock. The fake must behave the same.
describe.each([
  ['adapter', createFiles],
  ['fake', createFakeFiles],
])('%s', (_name, createImplementation) => {
  const files = createImplementation();
  let directoryCount = 0;
  let directoryUri;
  let uri;

  beforeEach(() => {
    directoryCount += 1;
    directoryUri = `${files.cacheDirectoryUri}${directoryCount}/nested/`;
    uri = `${directoryUri}file.bin`;
  });

  test('creates parent directories on write', async () => {
    await files.writeBytes(uri, new Uint8Array([0, 255]));
    expect([...(await files.readBytes(uri))]).toEqual([0, 255]);
  });

  test('reads a file of several chunks in order', async () => {
    const expectedBytes = new Uint8Array(9_000_000).map((_byte, index) => index % 251);
    await files.writeBytes(uri, expectedBytes);
    expect(Buffer.compare(await files.readBytes(uri), expectedBytes)).toBe(0);
  });

  test('replaces the contents of an existing file', async () => {
    await files.writeText(uri, 'a longer text');
    await files.writeText(uri, 'Pêche');
    expect(await files.readText(uri)).toBe('Pêche');
  });

  test('decodes base64 on write', async () => {
    await files.writeBase64(uri, 'amFy');
    expect(await files.readText(uri)).toBe('jar');
  });

  test('encodes base64 on read', async () => {
    await files.writeText(uri, 'jar');
    expect(await files.readBase64(uri)).toBe('amFy');
  });

  test('writes chunks in order', async () => {
    const writer = await files.openWriter(uri);
    await writer.writeChunk(new Uint8Array([1, 2]));
    await writer.writeChunk(new Uint8Array([3]));
    await writer.close();
    expect([...(await files.readBytes(uri))]).toEqual([1, 2, 3]);
  });

  test('copies over an existing file', async () => {
    await files.writeText(uri, 'new');
    await files.writeText(`${directoryUri}copy`, 'old');
    await files.copyFile(uri, `${directoryUri}copy`);
    expect(await files.readText(`${directoryUri}copy`)).toBe('new');
  });

  test('moves into a missing directory', async () => {
    await files.writeText(uri, 'jar');
    await files.moveFile(uri, `${directoryUri}other/moved`);
    expect(await files.getFileSize(`${directoryUri}other/moved`)).toBe(3);
    expect(await files.getFileSize(uri)).toBeNull();
  });

  test('deletes a file', async () => {
    await files.writeText(uri, 'jar');
    await files.deleteFile(uri);
    await expect(files.readText(uri)).rejects.toThrow();
  });

  test('ignores the deletion of a missing file', async () => {
    await expect(files.deleteFile(uri)).resolves.toBeUndefined();
  });

  test('lists decoded file names without subdirectories', async () => {
    await files.writeText(directoryUri + encodeURIComponent('Pêche #1 100%.json'), '');
    await files.writeText(`${directoryUri}other/file`, '');
    expect(await files.listFileNames(directoryUri)).toEqual(['Pêche #1 100%.json']);
  });

  test('lists nothing for a missing directory', async () => {
    expect(await files.listFileNames(directoryUri)).toEqual([]);
  });
});
