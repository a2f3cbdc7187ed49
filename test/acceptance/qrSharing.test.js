import { screen } from '@testing-library/react-native';
import { insertBatches } from '../support/insertRecords';
import { getShownQrText, scanQrText } from '../support/qrCodes';
import { navigateTo, press, renderApp } from '../support/renderApp';

test("a batch scanned from another phone's QR code is in the Journal as imported", async () => {
  await renderApp({
    seed: (serviceContext) => insertBatches(serviceContext, [{ name: 'Blue Lake beans' }]),
    route: ['ShareBatch', { batchId: 'batch-1' }],
  });
  const qrText = getShownQrText();
  screen.unmount();

  const { platform } = await renderApp();
  await press(/Import a batch/);
  await scanQrText(platform, qrText);
  expect(await screen.findByRole('heading', { name: 'Preview' })).toBeOnTheScreen();
  await press('Save');
  await navigateTo('Journal');

  expect(await screen.findByRole('button', { name: /Blue Lake beans/ })).toHaveTextContent(
    /Imported/,
  );
});
