import { screen, waitFor } from '@testing-library/react-native';
import { buildBatch } from '../support/records';
import { press, renderApp } from '../support/renderApp';
import { buildBase64Photo, storeBatchRecords } from '../support/sharedBatches';

function renderShareBatch({ photos, ...batch } = {}) {
  return renderApp({
    seed: (serviceContext) =>
      storeBatchRecords(serviceContext, { batch: buildBatch(batch), photos }),
    route: ['ShareBatch', { batchId: 'batch-1' }],
  });
}

describe('ShareBatchScreen', () => {
  test('says that the code has no photos', async () => {
    await renderShareBatch({ photos: [buildBase64Photo('jars')] });
    expect(await screen.findByText(/The code has no photos/)).toBeOnTheScreen();
  });

  test('does not mention photos for a batch without any', async () => {
    await renderShareBatch();
    await screen.findByRole('img', { name: 'QR code for Green Beans' });
    expect(screen.queryByText(/photos/)).toBeNull();
  });

  test('says when the code has shortened notes', async () => {
    await renderShareBatch({ notes: '桃'.repeat(2000) });
    expect(await screen.findByText(/The code has shortened notes/)).toBeOnTheScreen();
  });

  test('points to the file when the batch does not fit in a code', async () => {
    await renderShareBatch({ name: '🍑'.repeat(60), lot: '🍑'.repeat(20) });
    expect(await screen.findByText(/doesn't fit in a QR code/)).toBeOnTheScreen();
  });

  test('opens the share sheet with a JSON file', async () => {
    const { platform } = await renderShareBatch();
    await press('Share as a file');
    const expectedFile = { name: 'Green Beans 2027-08-13.json', mimeType: 'application/json' };
    await waitFor(() => expect(platform.sharing.sharedFiles).toMatchObject([expectedFile]));
  });

  test('reports a file that could not be written', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    const { platform } = await renderShareBatch();
    platform.files.setShouldFailWrites(true);
    await press('Share as a file');
    expect(await screen.findByText("Couldn't share the file. Try again.")).toBeOnTheScreen();
  });
});
