import { screen } from '@testing-library/react-native';
import { loadPantryItem } from '../../src/services/pantry';
import { insertPantryItems } from '../support/insertRecords';
import { press, renderApp, withServiceContext } from '../support/renderApp';

describe('"Use one" on an item with 1 jar', () => {
  let platform;

  beforeEach(async () => {
    ({ platform } = await renderApp({
      seed: (serviceContext) => insertPantryItems(serviceContext, [{ name: 'Salsa', jarsLeft: 1 }]),
      route: ['Pantry'],
    }));
    await press('Use one: Salsa');
  });

  test('stores 0 jars left', async () => {
    const pantryItem = await withServiceContext(platform, (serviceContext) =>
      loadPantryItem(serviceContext, { pantryItemId: 'pantry-item-1' }),
    );
    expect(pantryItem.jarsLeft).toBe(0);
  });

  test('moves the item from the shelf to Empty', async () => {
    expect(screen.queryByText('Salsa')).toBeNull();
    await press('Empty', 'tab');
    expect(await screen.findByText('Salsa')).toBeOnTheScreen();
  });
});
