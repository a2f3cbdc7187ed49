import { importBatch } from '../../src/services/batchImport';
import { createOnboardedContext } from '../support/createServiceContext';
import { buildBatch, buildPantryItem } from '../support/records';
import {
  buildBase64Photo,
  buildPayload,
  readBatchRecords,
  SIX_OF_SEVEN_SEALED,
  storeBatchRecords,
} from '../support/sharedBatches';

const buildReceivedPhoto = (id) => ({ id, base64: buildBase64Photo(id) });

const RECEIVED_PHOTOS = ['first', 'second'].map(buildReceivedPhoto);
const LOCAL_RECORDS = {
  batch: buildBatch({ sealState: 'checked', notes: 'From the north bed, picked at dawn.' }),
  sealResults: SIX_OF_SEVEN_SEALED,
  photos: [buildBase64Photo('local')],
  pantryItem: buildPantryItem({ batchId: 'batch-1', jarsLeft: 2 }),
};

let serviceContext;
beforeEach(async () => {
  serviceContext = await createOnboardedContext({ shelfLifeMonths: 18 });
});

async function importAndRead(payloadOverrides, options) {
  const payload = buildPayload(payloadOverrides);
  const batchId = await importBatch(serviceContext, { payload, ...options });
  return readBatchRecords(serviceContext, batchId);
}

function failSecondPhotoWrite() {
  const { files } = serviceContext.platform;
  const { writeBase64 } = files;
  files.writeBase64 = jest
    .fn()
    .mockImplementationOnce(writeBase64)
    .mockRejectedValue(new Error('Disk full'));
}

describe('importBatch with a new batch', () => {
  test('saves a pending batch as imported, awaiting its seal check', async () => {
    expect((await importAndRead()).batch).toEqual(buildBatch({ origin: 'imported' }));
  });

  test("adds the sealed jars to the pantry with this phone's shelf life", async () => {
    const options = { shouldAddToPantry: true, location: 'Garage' };
    const { pantryItem } = await importAndRead({ seals: '1111011' }, options);
    expect(pantryItem).toMatchObject({ jarsLeft: 6, location: 'Garage', bestBy: '2029-02-13' });
  });

  test.each([
    ['the user declines', '1111111', false],
    ['no jar sealed', '0000000', true],
    ['the seal check is pending', null, true],
  ])('adds no pantry item when %s', async (_, seals, shouldAddToPantry) => {
    expect((await importAndRead({ seals }, { shouldAddToPantry })).pantryItem).toBeNull();
  });

  test('imports a photo whose id belongs to another batch', async () => {
    await importAndRead({ photos: RECEIVED_PHOTOS });
    const { photos } = await importAndRead({ batch: { id: 'batch-2' }, photos: RECEIVED_PHOTOS });
    expect(photos).toHaveLength(2);
  });

  test('leaves no row and no file after a failed write', async () => {
    failSecondPhotoWrite();
    await expect(importAndRead({ photos: RECEIVED_PHOTOS })).rejects.toThrow('Disk full');
    expect((await readBatchRecords(serviceContext, 'batch-1')).batch).toBeNull();
    expect(serviceContext.platform.files.listAllUris()).toEqual([]);
  });
});

describe('importBatch with a duplicate', () => {
  beforeEach(() => storeBatchRecords(serviceContext, LOCAL_RECORDS));

  test('Replace takes the received lot and notes', async () => {
    const batch = { lot: 'B2', notes: 'Corrected' };
    expect((await importAndRead({ batch })).batch).toMatchObject(batch);
  });

  test('Replace takes the received seal results', async () => {
    expect((await importAndRead({ seals: '1111111' })).sealResults).toEqual(Array(7).fill(true));
  });

  test('Replace from a QR code keeps the photos, full notes and seal results', async () => {
    const qrPayload = { batch: { notes: 'Edited and then…' }, areNotesShortened: true };
    expect(await importAndRead(qrPayload)).toEqual(LOCAL_RECORDS);
  });

  test('Replace keeps full notes when their shortened copy is shared back', async () => {
    const { batch } = await importAndRead({ batch: { notes: 'From the north…' } });
    expect(batch.notes).toBe(LOCAL_RECORDS.batch.notes);
  });

  test('Replace keeps the jar count that the kept seal results describe', async () => {
    expect((await importAndRead({ batch: { jarCount: 3 } })).batch.jarCount).toBe(7);
  });

  test('Replace keeps the pantry item', async () => {
    const { pantryItem } = await importAndRead({ seals: '1111111' }, { shouldAddToPantry: true });
    expect(pantryItem).toEqual(LOCAL_RECORDS.pantryItem);
  });

  test('Replace keeps the lot when the received batch has none', async () => {
    expect((await importAndRead({ batch: { lot: '' } })).batch.lot).toBe('270813-1');
  });

  test('Replace from a file adds its photos after the local ones', async () => {
    const { photos } = await importAndRead({ photos: RECEIVED_PHOTOS });
    expect(photos).toEqual(['local', 'first', 'second'].map(buildBase64Photo));
  });

  test('a repeated Replace adds no photo twice', async () => {
    await importAndRead({ photos: RECEIVED_PHOTOS });
    expect((await importAndRead({ photos: RECEIVED_PHOTOS })).photos).toHaveLength(3);
  });

  test('Replace leaves out the received photos that exceed six', async () => {
    const { photos } = await importAndRead({ photos: [...'abcdef'].map(buildReceivedPhoto) });
    expect(photos).toEqual(['local', ...'abcde'].map(buildBase64Photo));
  });

  test('Keep both copies the photos that the local batch already has', async () => {
    await importAndRead({ photos: RECEIVED_PHOTOS });
    const { photos } = await importAndRead({ photos: RECEIVED_PHOTOS }, { shouldKeepBoth: true });
    expect(photos).toEqual(['first', 'second'].map(buildBase64Photo));
  });

  test('a failed Replace changes nothing', async () => {
    failSecondPhotoWrite();
    const payload = { batch: { lot: 'B2' }, seals: '0000000', photos: RECEIVED_PHOTOS };
    await expect(importAndRead(payload)).rejects.toThrow('Disk full');
    expect(await readBatchRecords(serviceContext, 'batch-1')).toEqual(LOCAL_RECORDS);
  });

  test('Keep both saves the received batch under a new id', async () => {
    const { batch } = await importAndRead({ batch: { lot: 'B2' } }, { shouldKeepBoth: true });
    expect(batch).toMatchObject({ lot: 'B2', origin: 'imported' });
    expect(await readBatchRecords(serviceContext, 'batch-1')).toEqual(LOCAL_RECORDS);
  });
});
