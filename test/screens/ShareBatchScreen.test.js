import { screen, waitFor } from '@testing-library/react-native';
import { insertBatches } from '../support/insertRecords';
import { press, renderApp } from '../support/renderApp';

function renderShareBatch(batch = {}) {
  return renderApp({
    seed: (serviceContext) => insertBatches(serviceContext, [batch]),
    route: ['ShareBatch', { batchId: 'batch-1' }],
  });
}

describe('ShareBatchScreen', () => {
  test('says that the code has no photos', async () => {
    await renderShareBatch();
    expect(await screen.findByText(/The code has no photos/)).toBeOnTheScreen();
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
