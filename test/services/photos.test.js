import { deleteOrphanedPhotos } from '../../src/services/orphanedPhotos';
import { getPhotoFileUri } from '../../src/services/photoFiles';
import { addPhotos, deletePhoto, getPhotoUri, insertBase64Photo } from '../../src/services/photos';
import { createServiceContext } from '../support/createServiceContext';
import { createFaultyPlatform, runTrialForEachOperation } from '../support/faultInjection';
import {
  buildPhotoBytes,
  listPhotoFileNames,
  readStoredData,
  seedBatchWithPhotos,
  writeSourcePhoto,
} from '../support/storedData';

const batchId = 'Peaches';

let serviceContext;
let photos;

async function readPhotoContents(context = serviceContext) {
  return (await readStoredData(context)).photos.map((photo) => photo.base64);
}

beforeEach(async () => {
  serviceContext = await createServiceContext();
  photos = await seedBatchWithPhotos(serviceContext, batchId);
});

describe('addPhotos', () => {
  test('encodes each image to at most 1,600 px', () => {
    const { encodedImages } = serviceContext.platform.imageEncoder;
    expect(encodedImages.map((image) => image.maxSizePx)).toEqual([1600, 1600]);
  });

  test('stores the encoded file in the document directory', async () => {
    const uri = `file:///documents/photos/${photos[0].fileUri}`;
    expect(await serviceContext.platform.files.readBytes(uri)).toEqual(
      buildPhotoBytes('Peaches 1'),
    );
  });

  test('resolves a photo against the current document directory', () => {
    serviceContext.platform.files.documentDirectoryUri = 'file:///moved/';
    expect(getPhotoUri(serviceContext, photos[0])).toBe(
      `file:///moved/photos/${photos[0].fileUri}`,
    );
  });

  test('stops at six photos across concurrent calls', async () => {
    const sourceUris = Array(3).fill(await writeSourcePhoto(serviceContext, 'extra'));
    await Promise.all([
      addPhotos(serviceContext, { batchId, sourceUris }),
      addPhotos(serviceContext, { batchId, sourceUris }),
    ]);
    expect(await readPhotoContents()).toHaveLength(6);
  });

  test.each([
    ['an error', false],
    ['a crash', true],
  ])('adds all photos or none after %s at each operation', async (_, isCrash) => {
    const { operationCount } = await runTrialForEachOperation(async (operationIndex) => {
      const { platform, runWithFault } = createFaultyPlatform();
      const context = await createServiceContext({ platform });
      await seedBatchWithPhotos(context, batchId);
      const sourceUris = Array(2).fill(await writeSourcePhoto(context, 'extra'));

      const trial = await runWithFault({ operationIndex, isCrash }, () =>
        addPhotos(context, { batchId, sourceUris }),
      );
      await deleteOrphanedPhotos(context);

      const expectedCount = trial.hasSucceeded ? 4 : 2;
      expect(await readPhotoContents(context)).toEqual(
        Array(expectedCount).fill(expect.any(String)),
      );
      expect(await listPhotoFileNames(context)).toHaveLength(expectedCount);
      return trial;
    });
    expect(operationCount).toBeGreaterThan(8);
  });
});

describe('deletePhoto', () => {
  test('deletes the row and the file', async () => {
    await deletePhoto(serviceContext, { photoId: photos[0].id });
    expect(await readPhotoContents()).toHaveLength(1);
    expect(await listPhotoFileNames(serviceContext)).toEqual([photos[1].fileUri]);
  });

  test('keeps the file when the row cannot be deleted', async () => {
    serviceContext.platform.sqlite.setShouldFailWrites(true);
    await expect(deletePhoto(serviceContext, { photoId: photos[0].id })).rejects.toThrow();
    expect(await listPhotoFileNames(serviceContext)).toHaveLength(2);
  });

  test('ignores a repeated call', async () => {
    await deletePhoto(serviceContext, { photoId: photos[0].id });
    await deletePhoto(serviceContext, { photoId: photos[0].id });
    expect(await readPhotoContents()).toHaveLength(1);
  });
});

describe('deleteOrphanedPhotos', () => {
  /** Starts the deletion at the moment when `methodName` has written a file that has no row yet. */
  function startDeletionAfter(methodName) {
    const { files } = serviceContext.platform;
    const writeFile = files[methodName];
    return new Promise((resolve) => {
      files[methodName] = async (...args) => {
        await writeFile(...args);
        resolve(deleteOrphanedPhotos(serviceContext));
        await new Promise((resume) => setTimeout(resume, 0));
      };
    });
  }

  test('deletes only files without a row', async () => {
    const { platform } = serviceContext;
    await platform.files.writeText(getPhotoFileUri(platform, 'orphan.jpg'), 'x');
    await deleteOrphanedPhotos(serviceContext);
    expect(await listPhotoFileNames(serviceContext)).toEqual(photos.map((photo) => photo.fileUri));
  });

  test('keeps the file of a photo that is being added', async () => {
    const sourceUris = [await writeSourcePhoto(serviceContext, 'extra')];
    const deletion = startDeletionAfter('moveFile');
    await Promise.all([deletion, addPhotos(serviceContext, { batchId, sourceUris })]);
    expect(await listPhotoFileNames(serviceContext)).toHaveLength(3);
  });

  test('keeps the file of a photo that is being imported', async () => {
    const deletion = startDeletionAfter('writeBase64');
    await serviceContext.database.write((connection) =>
      insertBase64Photo(serviceContext, connection, { batchId, base64: '/9j/' }),
    );
    await deletion;
    expect(await readPhotoContents()).toContain('/9j/');
  });
});
