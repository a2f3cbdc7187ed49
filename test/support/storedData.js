import { getPhotoDirectoryUri } from '../../src/services/photoFiles';
import { addPhotos, readPhotoBase64 } from '../../src/services/photos';
import { insertBatch } from '../../src/storage/batchRepository';
import { saveJarSeals } from '../../src/storage/jarSealRepository';
import { insertPantryItem } from '../../src/storage/pantryItemRepository';
import { getSettings } from '../../src/storage/settingsRepository';
import { writeCacheFile } from '../fakes/files';
import { createOnboardedContext } from './createServiceContext';
import { buildBatch, buildPantryItem } from './records';

/** Returns bytes with a JPEG signature that differ for each `label`. */
export function buildPhotoBytes(label) {
  const content = new TextEncoder().encode(`pixels of ${label}`);
  return Uint8Array.from([0xff, 0xd8, 0xff, 0xe0, ...content, 0xff, 0xd9]);
}

export function writeSourcePhoto({ platform }, label) {
  return writeCacheFile(platform.files, 'jpg', buildPhotoBytes(label));
}

/** Stores a checked batch whose id is `name`, with six jars in the pantry and two photos. */
export async function seedBatchWithPhotos(serviceContext, name) {
  await serviceContext.database.write(async (connection) => {
    await insertBatch(connection, buildBatch({ id: name, name, sealState: 'checked' }));
    await saveJarSeals(connection, name, [true, true, true, false, true, true, true]);
    await insertPantryItem(
      connection,
      buildPantryItem({ id: name, batchId: name, name, jarsLeft: 6 }),
    );
  });
  const sourceUris = [
    await writeSourcePhoto(serviceContext, `${name} 1`),
    await writeSourcePhoto(serviceContext, `${name} 2`),
  ];
  return addPhotos(serviceContext, { batchId: name, sourceUris });
}

/** Creates a service context with settings and one seedBatchWithPhotos for each of `batchNames`. */
export async function createSeededContext(batchNames, settings) {
  const serviceContext = await createOnboardedContext(settings);
  for (const name of batchNames) await seedBatchWithPhotos(serviceContext, name);
  return serviceContext;
}

/** Makes `PRAGMA integrity_check` fail, while the database still opens and answers queries. */
export function corruptBatchRows({ database }) {
  return database.write((connection) =>
    connection.execAsync(`
      PRAGMA ignore_check_constraints = ON;
      UPDATE batch SET origin = 'corrupt';
      PRAGMA ignore_check_constraints = OFF;`),
  );
}

/** Reads what a user would lose: every row, with each photo's content in place of its file name. */
export function readStoredData(serviceContext) {
  return serviceContext.database.read(async (connection) => {
    const selectAll = (tableName) => connection.getAllAsync(`SELECT * FROM ${tableName}`);
    const photos = [];
    for (const { fileUri, ...photo } of await selectAll('photo')) {
      photos.push({ ...photo, base64: await readPhotoBase64(serviceContext, { fileUri }) });
    }
    return {
      altitudeFt: (await getSettings(connection))?.altitudeFt,
      batches: await selectAll('batch'),
      jarSeals: await selectAll('jarSeal'),
      pantryItems: await selectAll('pantryItem'),
      photos,
    };
  });
}

export function listPhotoFileNames({ platform }) {
  return platform.files.listFileNames(getPhotoDirectoryUri(platform));
}
