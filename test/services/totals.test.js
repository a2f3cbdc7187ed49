import { loadTotals } from '../../src/services/totals';
import { createServiceContext } from '../support/createServiceContext';
import { insertBatches, insertPantryItems } from '../support/insertRecords';

test('returns zeros for an empty database', async () => {
  expect(await loadTotals(await createServiceContext())).toEqual({
    batchCount: 0,
    jarCount: 0,
  });
});

test('counts the batches of all years and the jars left', async () => {
  const serviceContext = await createServiceContext();
  await insertBatches(serviceContext, [{ date: '2020-01-01' }, {}]);
  await insertPantryItems(serviceContext, [{ jarsLeft: 3 }, { jarsLeft: 4 }, { jarsLeft: 0 }]);
  expect(await loadTotals(serviceContext)).toEqual({ batchCount: 2, jarCount: 7 });
});
