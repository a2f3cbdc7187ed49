import { screen } from '@testing-library/react-native';
import { loadTotals } from '../../src/services/totals';
import { getActiveSession } from '../../src/storage/sessionRepository';
import {
  getRouteName,
  press,
  runAndFlush,
  typeText,
  withServiceContext,
} from '../support/renderApp';
import { renderBatchDetail } from '../support/renderBatchDetail';

describe('process', () => {
  test('shows the recorded pressure with its gauge', async () => {
    await renderBatchDetail({ gauge: 'weighted', psi: 15 });
    expect(screen.getByText('15 psi')).toBeOnTheScreen();
    expect(screen.getByText('Weighted gauge')).toBeOnTheScreen();
  });

  test('shows the recorded method, even where the recipe requires another', async () => {
    await renderBatchDetail({ recipeId: 'green-beans', method: 'waterBath', psi: null });
    expect(screen.getByText('Water bath')).toBeOnTheScreen();
  });

  test('warns when the recorded process falls short of the table', async () => {
    await renderBatchDetail({ recipeId: 'green-beans', method: 'waterBath', psi: null });
    expect(screen.getByText(/This food may be unsafe/)).toBeOnTheScreen();
  });

  test('calculates no time for a batch that was added afterwards', async () => {
    await renderBatchDetail({ method: null, processMinutes: null, psi: null });
    expect(screen.queryByText('Processing time')).toBeNull();
  });

  test('"Can this again" starts a session with the same choices', async () => {
    const choices = { recipeId: 'green-beans', pack: 'hot', jarSize: 'quart', jarCount: 5 };
    const { platform } = await renderBatchDetail(choices);
    await press('Can this again');
    const session = await withServiceContext(platform, ({ database }) =>
      database.read(getActiveSession),
    );
    expect(session).toMatchObject(choices);
  });

  test('a batch without a tested recipe cannot be canned again', async () => {
    await renderBatchDetail({ recipeId: null });
    expect(screen.queryByText('Can this again')).toBeNull();
  });
});

test('a checked batch with an unsealed jar leads back to its advice', async () => {
  await renderBatchDetail({ seals: [true, false] });
  await press('Seal check');
  expect(screen.getByText(/1 jar did not seal/)).toBeOnTheScreen();
});

describe('lot and notes', () => {
  test.each([
    ['Save', 'BatchDetail'],
    ['Take photo', 'BatchDetail'],
    ['Back', 'Home'],
    ['Check seals', 'SealCheck'],
    ['Print labels', 'Labels'],
    ['Share batch', 'ShareBatch'],
  ])('"%s" stores the typed text and shows %s', async (buttonName, routeName) => {
    const { loadStoredDetail } = await renderBatchDetail();
    await typeText('Lot', 'B2');
    await typeText('Notes', 'Extra dill');
    await press(buttonName);
    expect((await loadStoredDetail()).batch).toMatchObject({ lot: 'B2', notes: 'Extra dill' });
    expect(getRouteName()).toBe(routeName);
  });

  test('leaving the app stores the typed text', async () => {
    const { loadStoredDetail, platform } = await renderBatchDetail();
    await typeText('Notes', 'Extra dill');
    await runAndFlush(platform.appState.emitBackground);
    expect((await loadStoredDetail()).batch.notes).toBe('Extra dill');
  });

  test('accepts 20 characters outside the Basic Multilingual Plane as a lot', async () => {
    const { loadStoredDetail } = await renderBatchDetail();
    const lot = '🍓'.repeat(20);
    await typeText('Lot', lot);
    await press('Save');
    expect((await loadStoredDetail()).batch).toMatchObject({ lot });
  });

  test('asks before leaving with notes that are too long to save', async () => {
    await renderBatchDetail();
    await typeText('Notes', 'x'.repeat(2001));
    await press('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });

  describe('when the write fails on going back', () => {
    beforeEach(async () => {
      const { platform } = await renderBatchDetail();
      await typeText('Notes', 'Extra dill');
      platform.sqlite.setShouldFailWrites(true);
      await press('Back');
    });

    test('reports it and keeps the text', () => {
      expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
      expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Extra dill');
    });

    test('the user can still choose to leave', async () => {
      await press('Back');
      await press('Leave');
      expect(getRouteName()).toBe('Home');
    });
  });
});

describe('delete', () => {
  test('keeps the pantry item by default', async () => {
    const { platform } = await renderBatchDetail({ hasPantryItem: true });
    await press('Delete batch');
    await press('Delete');
    expect(await withServiceContext(platform, loadTotals)).toEqual({
      batchCount: 0,
      jarCount: 7,
    });
  });

  test('deletes the pantry item when that is ticked', async () => {
    const { platform } = await renderBatchDetail({ hasPantryItem: true });
    await press('Delete batch');
    await press(/Delete its pantry item too/, 'checkbox');
    await press('Delete');
    expect(await withServiceContext(platform, loadTotals)).toEqual({
      batchCount: 0,
      jarCount: 0,
    });
  });

  test('leaves the screen, also with unsaved notes', async () => {
    await renderBatchDetail();
    await typeText('Notes', 'Extra dill');
    await press('Delete batch');
    await press('Delete');
    expect(getRouteName()).toBe('Home');
  });
});
