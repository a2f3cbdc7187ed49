import { screen } from '@testing-library/react-native';
import { loadSealCheck } from '../../src/services/sealCheck';
import { press, withServiceContext } from '../support/renderApp';
import { buildPendingBatch, markJarNotSealed, renderSealCheck } from '../support/sealCheck';

test('6 of 7 pints sealed gives a pantry item of 6 jars and the unsealed-jar advice', async () => {
  const batch = buildPendingBatch(14, { jarCount: 7, jarSize: 'pint' });
  const { platform } = await renderSealCheck(batch);

  await markJarNotSealed(5);
  await press('Mark the rest sealed');
  await press('Add 6 jars to pantry');

  expect(screen.getByText('6 of 7 sealed')).toBeOnTheScreen();
  expect(
    screen.getByText(/^Refrigerate and use within days, or reprocess within 24 hours/),
  ).toBeOnTheScreen();
  const stored = await withServiceContext(platform, (context) => loadSealCheck(context, batch.id));
  expect(stored.pantryItem).toMatchObject({ jarsLeft: 6, jarSize: 'pint' });
});
