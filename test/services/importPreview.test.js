import { MAX_BATCH_FILE_BYTES } from '../../src/domain/limits';
import { previewBatchFile } from '../../src/services/importPreview';
import batchFile from '../fixtures/batch-v1.json';
import { createServiceContext } from '../support/createServiceContext';
import { buildBatch } from '../support/records';
import { buildBase64Photo, readBatchRecords, storeBatchRecords } from '../support/sharedBatches';

let serviceContext;
let platform;
beforeEach(async () => {
  serviceContext = await createServiceContext();
  platform = serviceContext.platform;
});

function previewFile(overrides) {
  const file = { name: 'Peaches.json', text: JSON.stringify(batchFile), ...overrides };
  platform.documentPicker.setNextFile(file);
  return previewBatchFile(serviceContext);
}

describe('previewBatchFile', () => {
  test('previews the version 1 file', async () => {
    expect(await previewFile()).toEqual({
      preview: {
        payload: batchFile,
        shortfall: null,
        isDuplicate: false,
        hasConflictingNotes: false,
        hasPantryItem: false,
        hasExcessPhotos: false,
      },
    });
  });

  test('saves no batch', async () => {
    await previewFile();
    expect((await readBatchRecords(serviceContext, batchFile.batch.id)).batch).toBeNull();
  });

  test('leaves no file', async () => {
    await previewFile();
    expect(platform.files.listAllUris()).toEqual([]);
  });

  test('reports a stored batch with the same id', async () => {
    await storeBatchRecords(serviceContext, { batch: buildBatch({ id: batchFile.batch.id }) });
    expect((await previewFile()).preview.isDuplicate).toBe(true);
  });

  test("holds the encoder's output instead of the received photo", async () => {
    const encodedUri = 'file:///cache/encoded.jpg';
    await platform.files.writeBase64(encodedUri, buildBase64Photo('encoded'));
    jest.spyOn(platform.imageEncoder, 'encodeJpeg').mockResolvedValue(encodedUri);
    const { photos } = (await previewFile()).preview.payload;
    expect(photos).toEqual([{ id: batchFile.photos[0].id, base64: buildBase64Photo('encoded') }]);
  });

  test('refuses a photo that does not decode', async () => {
    jest.spyOn(platform.imageEncoder, 'encodeJpeg').mockRejectedValue(new Error('Corrupt JPEG'));
    expect(await previewFile()).toEqual({ errorCode: 'invalidPhoto' });
  });

  test('does not report a failed cache write as an invalid photo', async () => {
    jest.spyOn(platform.files, 'writeBase64').mockRejectedValue(new Error('Disk full'));
    await expect(previewFile()).rejects.toThrow('Disk full');
  });

  test('refuses an oversized file without reading it', async () => {
    const readText = jest.spyOn(platform.files, 'readText');
    const result = await previewFile({ sizeBytes: MAX_BATCH_FILE_BYTES + 1 });
    expect(result).toEqual({ errorCode: 'tooLarge' });
    expect(readText).not.toHaveBeenCalled();
  });

  test('resolves with null when the picker is cancelled', async () => {
    expect(await previewBatchFile(serviceContext)).toBeNull();
  });
});
