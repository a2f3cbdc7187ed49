import { loadLabelBatches, printLabels } from '../../src/services/labels';
import { createOnboardedContext } from '../support/createServiceContext';
import { buildPrintJob, buildSheetLayout } from '../support/labels';
import { buildBatch, buildPantryItem } from '../support/records';
import { storeBatchRecords } from '../support/sharedBatches';

let serviceContext;
beforeEach(async () => {
  serviceContext = await createOnboardedContext({ shelfLifeMonths: 6 });
});

describe('loadLabelBatches', () => {
  test("uses the pantry item's best-by date", async () => {
    const pantryItem = buildPantryItem({ batchId: 'batch-1', bestBy: '2028-01-01' });
    await storeBatchRecords(serviceContext, { batch: buildBatch(), pantryItem });
    const [batch] = await loadLabelBatches(serviceContext, { batchIds: ['batch-1'] });
    expect(batch.bestBy).toBe('2028-01-01');
  });

  test('adds the shelf life to the date of a batch that is not in the pantry', async () => {
    await storeBatchRecords(serviceContext, { batch: buildBatch({ date: '2027-08-13' }) });
    const [batch] = await loadLabelBatches(serviceContext, { batchIds: ['batch-1'] });
    expect(batch.bestBy).toBe('2028-02-13');
  });

  test('returns the existing batches in the order of batchIds', async () => {
    await storeBatchRecords(serviceContext, { batch: buildBatch({ id: 'a' }) });
    await storeBatchRecords(serviceContext, { batch: buildBatch({ id: 'b' }) });
    const batches = await loadLabelBatches(serviceContext, { batchIds: ['b', 'deleted', 'a'] });
    expect(batches.map((batch) => batch.id)).toEqual(['b', 'a']);
  });
});

describe('printLabels', () => {
  test.each([
    ['avery-5160', 612, 792],
    ['avery-l7160', 595, 842],
  ])('prints %s as a PDF of %i by %i points', async (sheetId, widthPt, heightPt) => {
    await printLabels(serviceContext, buildPrintJob({ sheetLayout: buildSheetLayout(sheetId) }));
    const { createdPdfs, printedUris } = serviceContext.platform.printer;
    expect(createdPdfs).toMatchObject([{ uri: printedUris[0], widthPt, heightPt }]);
  });
});
