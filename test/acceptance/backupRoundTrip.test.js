import { screen } from '@testing-library/react-native';
import { chooseBackupFile, confirmRestore, shareBackupFile } from '../support/backupScreens';
import { renderApp, withServiceContext } from '../support/renderApp';
import { readStoredData, seedBatchWithPhotos } from '../support/storedData';

test('two batches, their photos and their pantry items return after the app data is deleted', async () => {
  const { platform: oldPlatform } = await renderApp({
    route: ['Backup'],
    async seed(serviceContext) {
      await seedBatchWithPhotos(serviceContext, 'Peaches');
      await seedBatchWithPhotos(serviceContext, 'Salsa');
    },
  });
  const { bytes } = await shareBackupFile(oldPlatform);
  screen.unmount();
  const oldData = await withServiceContext(oldPlatform, readStoredData);

  const { platform } = await renderApp({ settings: null, route: ['Restore'] });
  await chooseBackupFile(platform, bytes);
  await confirmRestore();
  await screen.findByText('Your canning is back');

  const { batches, photos, pantryItems } = await withServiceContext(platform, readStoredData);
  expect(batches).toEqual(oldData.batches);
  expect(photos).toHaveLength(4);
  expect(photos).toEqual(oldData.photos);
  expect(pantryItems).toMatchObject([
    { batchId: 'Peaches', jarsLeft: 6 },
    { batchId: 'Salsa', jarsLeft: 6 },
  ]);
});
