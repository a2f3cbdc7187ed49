import * as fc from 'fast-check';
import { loadBatchQrCode, shareBatchFile } from '../../src/services/batchExport';
import { importBatch } from '../../src/services/batchImport';
import { previewBatchFile, previewBatchText } from '../../src/services/importPreview';
import { createServiceContext } from '../support/createServiceContext';
import { buildBatch } from '../support/records';
import { buildBase64Photo, readBatchRecords, storeBatchRecords } from '../support/sharedBatches';

const PROPERTY_OPTIONS = { seed: 20270814, numRuns: 60 };

const characterArbitrary = fc.oneof(
  fc.constantFrom(...'"\'\\\n\t %<&'),
  fc.string({ unit: 'grapheme-composite', minLength: 1, maxLength: 1 }),
);
const createTextArbitrary = (maxLength) =>
  fc.string({ unit: characterArbitrary, maxLength, size: 'max' });

const recordsArbitrary = fc
  .record({
    id: fc.uuid(),
    name: createTextArbitrary(60).filter((name) => name.trim() !== ''),
    lot: createTextArbitrary(20),
    notes: fc.oneof(createTextArbitrary(10), createTextArbitrary(2000)),
    jarSize: fc.constantFrom('halfPint', 'pint', 'quart'),
    altitudeFt: fc.integer({ min: 0, max: 10_000 }),
    sealState: fc.constantFrom('pending', 'checked'),
    process: fc.constantFrom(
      { method: 'pressure', gauge: 'weighted', psi: 15 },
      { method: 'waterBath', gauge: null, psi: null },
      { method: null, gauge: null, psi: null, processMinutes: null, recipeId: null, pack: null },
    ),
    seals: fc.array(fc.boolean(), { minLength: 1, maxLength: 30, size: 'max' }),
    photos: fc.array(fc.string().map(buildBase64Photo), { maxLength: 6 }),
  })
  .map(({ process, seals, photos, ...fields }) => ({
    batch: buildBatch({ ...fields, ...process, jarCount: seals.length }),
    sealResults: fields.sealState === 'checked' ? seals : [],
    photos,
  }));

async function createSender(records) {
  const sender = await createServiceContext();
  await storeBatchRecords(sender, records);
  return sender;
}

async function exportFile(sender, batchId) {
  await shareBatchFile(sender, { batchId });
  return sender.platform.sharing.sharedFiles[0];
}

async function importAndRead(receiver, { preview }) {
  return readBatchRecords(receiver, await importBatch(receiver, { payload: preview.payload }));
}

async function transferFile(sender, receiver, batchId) {
  receiver.platform.documentPicker.setNextFile(await exportFile(sender, batchId));
  return importAndRead(receiver, await previewBatchFile(receiver));
}

describe('shareBatchFile', () => {
  test('round-trips any batch with its seal results and photos', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async (records) => {
      const sender = await createSender(records);
      const receiver = await createServiceContext();

      const received = await transferFile(sender, receiver, records.batch.id);

      const expectedBatch = { ...records.batch, origin: 'imported' };
      expect(received).toEqual({ ...records, batch: expectedBatch, pantryItem: null });
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });

  test('a batch that is shared back does not duplicate its photo', async () => {
    const sender = await createSender({ batch: buildBatch(), photos: [buildBase64Photo('a')] });
    const receiver = await createServiceContext();
    await transferFile(sender, receiver, 'batch-1');
    expect((await transferFile(receiver, sender, 'batch-1')).photos).toHaveLength(1);
  });

  test('names the file after the batch, without path separators', async () => {
    const sender = await createSender({ batch: buildBatch({ name: 'Beans 1/2' }) });
    expect((await exportFile(sender, 'batch-1')).name).toBe('Beans 1 2 2027-08-13.json');
  });

  test('leaves out a photo whose file is missing', async () => {
    const sender = await createSender({ batch: buildBatch(), photos: [buildBase64Photo('a')] });
    await sender.platform.files.deleteFile(sender.platform.files.listAllUris()[0]);
    const { bytes } = await exportFile(sender, 'batch-1');
    expect(JSON.parse(new TextDecoder().decode(bytes)).photos).toEqual([]);
  });
});

describe('loadBatchQrCode', () => {
  test('round-trips any batch except for its photos and shortened notes', async () => {
    const property = fc.asyncProperty(recordsArbitrary, async ({ batch, sealResults }) => {
      const sender = await createSender({ batch, sealResults });
      const { qrCode } = await loadBatchQrCode(sender, { batchId: batch.id });
      const receiver = await createServiceContext();

      const received = await importAndRead(receiver, await previewBatchText(receiver, qrCode));

      const notes = qrCode.areNotesShortened ? expect.any(String) : batch.notes;
      const expectedBatch = { ...batch, notes, origin: 'imported' };
      expect(received).toEqual({ batch: expectedBatch, sealResults, photos: [], pantryItem: null });
    });
    await fc.assert(property, PROPERTY_OPTIONS);
  });
});
