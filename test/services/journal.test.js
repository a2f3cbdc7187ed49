import {
  addPastBatch,
  loadBatchDetail,
  loadJournalPage,
  loadYearTotals,
  removeBatch,
  saveLotAndNotes,
} from '../../src/services/journal';
import { loadPantryItem } from '../../src/services/pantry';
import { getPhotoDirectoryUri } from '../../src/services/photoFiles';
import { addPhotos } from '../../src/services/photos';
import { createServiceContext } from '../support/createServiceContext';
import { insertBatches, insertPantryItems } from '../support/insertRecords';

let serviceContext;

beforeEach(async () => {
  serviceContext = await createServiceContext();
});

async function loadBatchNames(options) {
  const { batches } = await loadJournalPage(serviceContext, options);
  return batches.map((batch) => batch.name);
}

describe('loadJournalPage', () => {
  test('lists the newest date first', async () => {
    await insertBatches(serviceContext, [
      { name: 'June', date: '2027-06-01' },
      { name: 'August', date: '2027-08-01' },
      { name: 'July', date: '2027-07-01' },
    ]);
    expect(await loadBatchNames()).toEqual(['August', 'July', 'June']);
  });

  test('lists the later load of one day first', async () => {
    await insertBatches(serviceContext, [
      { name: 'Evening', finishedAt: 2000 },
      { name: 'Morning', finishedAt: 1000 },
    ]);
    expect(await loadBatchNames()).toEqual(['Evening', 'Morning']);
  });

  test('counts the sealed jars of a batch', async () => {
    await insertBatches(serviceContext, [{ seals: [true, false, true] }]);
    const { batches } = await loadJournalPage(serviceContext);
    expect(batches[0].sealedCount).toBe(2);
  });

  test.each([
    [2, true],
    [3, false],
  ])('with a limit of %i for 3 batches, hasMore is %s', async (limit, hasMore) => {
    await insertBatches(serviceContext, [{}, {}, {}]);
    const page = await loadJournalPage(serviceContext, { limit });
    expect([page.batches.length, page.hasMore]).toEqual([limit, hasMore]);
  });

  test.each([
    ['JALAPENO', ['Jalapeño rings']],
    ['  rings   jalapeño ', ['Jalapeño rings']],
    ['lot_7', ['Peaches']],
    ['orchard', ['Peaches']],
    ['%', ['100% juice']],
    ['_', ['Peaches']],
    ['mom’s', ["Mom's salsa"]],
    ['peaches juice', []],
  ])('a search for "%s" finds %j', async (query, expectedNames) => {
    await insertBatches(serviceContext, [
      { name: 'Jalapeño rings' },
      { name: 'Peaches', lot: 'LOT_7', notes: 'From the orchard' },
      { name: '100% juice' },
      { name: "Mom's salsa" },
    ]);
    expect(await loadBatchNames({ query })).toEqual(expectedNames);
  });
});

describe('loadYearTotals', () => {
  test('counts the batches and jars of the current year only', async () => {
    await insertBatches(serviceContext, [
      { date: '2026-12-31', jarCount: 9 },
      { date: '2027-01-01', jarCount: 4 },
      { date: '2027-08-13', jarCount: 7 },
    ]);
    expect(await loadYearTotals(serviceContext)).toMatchObject({ batchCount: 2, jarCount: 11 });
  });

  test('excludes unchecked batches from the sealed share', async () => {
    await insertBatches(serviceContext, [{ seals: [true, true, true, false] }, { jarCount: 20 }]);
    expect(await loadYearTotals(serviceContext)).toMatchObject({ sealedPercent: 75 });
  });

  test('rounds the sealed share down', async () => {
    await insertBatches(serviceContext, [{ seals: [true, true, false] }]);
    expect(await loadYearTotals(serviceContext)).toMatchObject({ sealedPercent: 66 });
  });

  test('has no sealed share in an empty journal', async () => {
    expect(await loadYearTotals(serviceContext)).toEqual({
      batchCount: 0,
      jarCount: 0,
      sealedPercent: null,
    });
  });
});

describe('saveLotAndNotes', () => {
  beforeEach(async () => {
    await insertBatches(serviceContext, [{}]);
    await saveLotAndNotes(serviceContext, {
      batchId: 'batch-1',
      lot: ' A1 ',
      notes: 'Extra dill\n',
    });
  });

  test('stores the text without surrounding white space', async () => {
    const { batch } = await loadBatchDetail(serviceContext, { batchId: 'batch-1' });
    expect(batch).toMatchObject({ lot: 'A1', notes: 'Extra dill' });
  });

  test('makes the new notes searchable', async () => {
    expect(await loadBatchNames({ query: 'dill' })).toEqual(['Green Beans']);
  });
});

describe('addPastBatch', () => {
  const values = {
    recipeId: 'green-beans',
    name: 'Beans',
    date: '2027-05-02',
    jarSize: 'quart',
    jarCount: 5,
  };

  test('records no process, even for a bundled recipe', async () => {
    const { id } = await addPastBatch(serviceContext, values);
    const { batch } = await loadBatchDetail(serviceContext, { batchId: id });
    expect(batch).toMatchObject({ ...values, method: null, processMinutes: null, psi: null });
  });

  test('awaits a seal check from the end of its date', async () => {
    expect(await addPastBatch(serviceContext, values)).toMatchObject({
      sealState: 'pending',
      finishedAt: new Date(2027, 4, 3).getTime(),
    });
  });

  test('counts the cooling of a batch dated today from now', async () => {
    const { finishedAt } = await addPastBatch(serviceContext, { ...values, date: '2027-08-14' });
    expect(finishedAt).toBe(serviceContext.platform.clock.getNowMs());
  });
});

describe('removeBatch', () => {
  const batchId = 'batch-1';
  const pantryItemId = 'pantry-item-1';

  beforeEach(async () => {
    await insertBatches(serviceContext, [{ seals: [true, true] }]);
    await insertPantryItems(serviceContext, [{ batchId }]);
  });

  test('deletes the pantry item on request', async () => {
    await removeBatch(serviceContext, { batchId, shouldDeletePantryItem: true });
    expect(await loadPantryItem(serviceContext, { pantryItemId })).toBeNull();
  });

  test('unlinks a kept pantry item and turns its reminder off', async () => {
    await removeBatch(serviceContext, { batchId, shouldDeletePantryItem: false });
    expect(await loadPantryItem(serviceContext, { pantryItemId })).toMatchObject({
      batchId: null,
      jarsLeft: 7,
      reminderOn: false,
    });
  });

  test('deletes the photo files', async () => {
    const { platform } = serviceContext;
    platform.photoPicker.setNextPhotos(['jpeg']);
    const { uris } = await platform.photoPicker.takePhoto();
    await addPhotos(serviceContext, { batchId, sourceUris: uris });
    const listPhotoFiles = () => platform.files.listFileNames(getPhotoDirectoryUri(platform));
    expect(await listPhotoFiles()).toHaveLength(1);

    await removeBatch(serviceContext, { batchId, shouldDeletePantryItem: true });

    expect(await listPhotoFiles()).toEqual([]);
  });
});
