import { loadBatchDetail, removeBatch } from '../../src/services/journal';
import { pickBatchPhotos, recoverPendingPhotos } from '../../src/services/photoCapture';
import { loadSettings } from '../../src/services/settings';
import { createOnboardedContext } from '../support/createServiceContext';
import { insertBatches } from '../support/insertRecords';

const batchId = 'batch-2';
let serviceContext;

const loadPhotos = async () => (await loadBatchDetail(serviceContext, { batchId })).photos;

describe('recoverPendingPhotos after the camera was opened', () => {
  beforeEach(async () => {
    serviceContext = await createOnboardedContext();
    await insertBatches(serviceContext, [{}, {}]);
    await pickBatchPhotos(serviceContext, { batchId, source: 'camera' });
  });

  test('adds the pending photo to the batch that opened the camera', async () => {
    serviceContext.platform.photoPicker.setPendingPhotos(['jpeg']);
    await recoverPendingPhotos(serviceContext);
    expect(await loadPhotos()).toHaveLength(1);
  });

  test('adds it once when start and foreground coincide', async () => {
    serviceContext.platform.photoPicker.setPendingPhotos(['jpeg']);
    await Promise.all([recoverPendingPhotos(serviceContext), recoverPendingPhotos(serviceContext)]);
    expect(await loadPhotos()).toHaveLength(1);
  });

  test('adds a photo that arrives after an empty check', async () => {
    await recoverPendingPhotos(serviceContext);
    serviceContext.platform.photoPicker.setPendingPhotos(['jpeg']);
    await recoverPendingPhotos(serviceContext);
    expect(await loadPhotos()).toHaveLength(1);
  });

  test('clears the pending id of a deleted batch', async () => {
    await removeBatch(serviceContext, { batchId });
    serviceContext.platform.photoPicker.setPendingPhotos(['jpeg']);
    await recoverPendingPhotos(serviceContext);
    expect(await loadSettings(serviceContext)).toMatchObject({ pendingPhotoBatchId: null });
  });
});
