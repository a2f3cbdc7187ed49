import { createBatchPayload, serializeBatchFile } from '../domain/batchPayload';
import { createBatchQrText } from '../domain/batchQrText';
import { getBatch } from '../storage/batchRepository';
import { listJarSeals } from '../storage/jarSealRepository';
import { listPhotos } from '../storage/photoRepository';
import { shareExportFile } from './exportFiles';
import { readPhotoBase64 } from './photos';

function loadBatchRecords({ database }, batchId) {
  return database.read(async (connection) => {
    const batch = await getBatch(connection, batchId);
    if (!batch) throw new Error(`No batch has the id ${batchId}`);
    const jarSeals = await listJarSeals(connection, batchId);
    const photos = await listPhotos(connection, batchId);
    return { batch, sealResults: jarSeals.map((jarSeal) => jarSeal.sealed), photos };
  });
}

/** Resolves with `{ batch, hasPhotos, qrCode }`. `qrCode` is the result of createBatchQrText. */
export async function loadBatchQrCode(serviceContext, { batchId }) {
  const { batch, sealResults, photos } = await loadBatchRecords(serviceContext, batchId);
  const qrCode = createBatchQrText(createBatchPayload({ batch, sealResults }));
  return { batch, hasPhotos: photos.length > 0, qrCode };
}

/** Opens the share sheet for the batch's file. A photo whose file is missing is left out. */
export async function shareBatchFile(serviceContext, { batchId }) {
  const { batch, sealResults, photos } = await loadBatchRecords(serviceContext, batchId);
  const encodedPhotos = await Promise.all(
    photos.map(async (photo) => ({
      id: photo.id,
      base64: await readPhotoBase64(serviceContext, photo),
    })),
  );
  const payload = createBatchPayload({
    batch,
    sealResults,
    photos: encodedPhotos.filter((photo) => photo.base64 !== null),
  });
  await shareExportFile(serviceContext, {
    baseName: `${batch.name} ${batch.date}`,
    extension: 'json',
    mimeType: 'application/json',
    dialogTitle: batch.name,
    writeFile: (uri) => serviceContext.platform.files.writeText(uri, serializeBatchFile(payload)),
  });
}
