import { loadBatchDetail } from '../../src/services/journal';
import { insertBatches, insertPantryItems } from './insertRecords';
import { renderApp, withServiceContext } from './renderApp';

const batchId = 'batch-1';

/** Opens a stored batch. `loadStoredDetail()` reads it again from the database. */
export async function renderBatchDetail({ hasPantryItem = false, ...batchOverrides } = {}) {
  const { platform } = await renderApp({
    async seed(serviceContext) {
      await insertBatches(serviceContext, [batchOverrides]);
      if (hasPantryItem) await insertPantryItems(serviceContext, [{ batchId }]);
    },
    route: ['BatchDetail', { batchId }],
  });
  const loadStoredDetail = () =>
    withServiceContext(platform, (serviceContext) => loadBatchDetail(serviceContext, { batchId }));
  return { platform, loadStoredDetail };
}
