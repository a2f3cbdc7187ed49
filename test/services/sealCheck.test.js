import { loadSealCheck, saveSealCheck } from '../../src/services/sealCheck';
import { createOnboardedContext } from '../support/createServiceContext';
import { insertBatches } from '../support/insertRecords';

let serviceContext;

beforeEach(async () => {
  serviceContext = await createOnboardedContext({ shelfLifeMonths: 9 });
  await insertBatches(serviceContext, [{ date: '2027-08-13', jarCount: 3 }]);
});

const saveSeals = (seals, batchId = 'batch-1') =>
  saveSealCheck(serviceContext, { batchId, seals, location: 'Basement' });
const loadResult = (batchId = 'batch-1') => loadSealCheck(serviceContext, batchId);

test('records each jar and marks the batch as checked', async () => {
  await saveSeals([true, false, true]);

  expect(await loadResult()).toMatchObject({
    batch: { sealState: 'checked' },
    seals: [true, false, true],
  });
});

test('adds the sealed jars to the pantry, with the shelf life from the settings', async () => {
  await saveSeals([true, false, true]);

  expect((await loadResult()).pantryItem).toMatchObject({
    jarsLeft: 2,
    location: 'Basement',
    bestBy: '2028-05-13',
  });
});

test('creates no pantry item when no jar is sealed', async () => {
  await saveSeals([false, false, false]);

  expect(await loadResult()).toMatchObject({ batch: { sealState: 'checked' }, pantryItem: null });
});

test('a second save changes nothing', async () => {
  await Promise.all([saveSeals([true, false, true]), saveSeals([true, true, true])]);

  expect(await loadResult()).toMatchObject({
    seals: [true, false, true],
    pantryItem: { jarsLeft: 2 },
  });
});

test.each([[[true, null, true]], [[true, true]]])('rejects the seals %j', async (seals) => {
  await expect(saveSeals(seals)).rejects.toThrow('seals must hold 3 booleans');
});

test('stores nothing for a deleted batch', async () => {
  await saveSeals([true, true, true], 'deleted');

  expect(await loadResult('deleted')).toEqual({ batch: null, seals: [], pantryItem: null });
});

test('leaves the batch pending when the pantry item cannot be stored', async () => {
  const values = { batchId: 'batch-1', seals: [true, true, true], location: 'x'.repeat(41) };

  await expect(saveSealCheck(serviceContext, values)).rejects.toThrow('CHECK constraint failed');

  expect(await loadResult()).toMatchObject({ batch: { sealState: 'pending' }, seals: [] });
});
