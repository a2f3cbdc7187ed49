import {
  decrementJarsLeft,
  incrementJarsLeft,
  loadLocations,
  loadPantryItem,
  loadPantryPage,
  removePantryItem,
  savePantryItem,
} from '../../src/services/pantry';
import { createServiceContext } from '../support/createServiceContext';
import { insertPantryItems } from '../support/insertRecords';

const pantryItemId = 'pantry-item-1';
let serviceContext;

beforeEach(async () => {
  serviceContext = await createServiceContext();
});

async function loadColumn(column, options) {
  const { pantryItems } = await loadPantryPage(serviceContext, options);
  return pantryItems.map((pantryItem) => pantryItem[column]);
}

describe('loadPantryPage', () => {
  test('orders by location, then by the soonest best-by date', async () => {
    await insertPantryItems(serviceContext, [
      { name: 'Third', location: 'Kitchen', bestBy: '2027-09-01' },
      { name: 'Second', location: 'basement', bestBy: '2028-03-01' },
      { name: 'First', location: 'basement', bestBy: '2028-01-01' },
    ]);
    expect(await loadColumn('name')).toEqual(['First', 'Second', 'Third']);
  });

  test.each([
    ['onShelf', ['Past', 'In 30 days', 'In 31 days']],
    ['useSoon', ['Past', 'In 30 days']],
    ['empty', ['No jars']],
  ])('the %s filter lists %j', async (filter, expectedNames) => {
    await insertPantryItems(serviceContext, [
      { name: 'Past', bestBy: '2027-08-01' },
      { name: 'In 30 days', bestBy: '2027-09-13' },
      { name: 'In 31 days', bestBy: '2027-09-14' },
      { name: 'No jars', bestBy: '2027-08-01', jarsLeft: 0 },
    ]);
    expect(await loadColumn('name', { filter })).toEqual(expectedNames);
  });

  test('searches names and locations together', async () => {
    await insertPantryItems(serviceContext, [
      { name: 'Pêches', location: 'Garage' },
      { name: 'Pêches', location: 'Kitchen' },
    ]);
    expect(await loadColumn('location', { query: 'peches KITCHEN' })).toEqual(['Kitchen']);
  });

  test('totals the jars of all pages', async () => {
    await insertPantryItems(serviceContext, [
      { name: 'Jam', jarsLeft: 2 },
      { name: 'Jam', jarsLeft: 3 },
      { name: 'Salsa', jarsLeft: 4 },
    ]);
    expect(await loadPantryPage(serviceContext, { query: 'jam', limit: 1 })).toMatchObject({
      hasMore: true,
      matchingJarCount: 5,
      jarsLeftCount: 9,
    });
  });
});

describe('locations', () => {
  test('a new item takes the spelling already in use', async () => {
    await insertPantryItems(serviceContext, [{ location: 'Basement' }, { location: 'basement ' }]);
    expect(await loadColumn('location')).toEqual(['Basement', 'Basement']);
  });

  test('a moved item takes the spelling already in use', async () => {
    await insertPantryItems(serviceContext, [{ location: 'Kitchen' }, { location: 'Top shelf' }]);
    await savePantryItem(serviceContext, { pantryItemId, changes: { location: ' TOP  SHELF' } });
    expect(await loadColumn('location')).toEqual(['Top shelf', 'Top shelf']);
  });

  test('the only item in a location can correct its spelling', async () => {
    await insertPantryItems(serviceContext, [{ location: 'basement' }]);
    await savePantryItem(serviceContext, { pantryItemId, changes: { location: 'Basement' } });
    expect(await loadColumn('location')).toEqual(['Basement']);
  });

  test('loadLocations lists each named location once, the most used first', async () => {
    const locations = ['Attic', 'Kitchen', 'kitchen', ''];
    await insertPantryItems(
      serviceContext,
      locations.map((location) => ({ location })),
    );
    expect(await loadLocations(serviceContext)).toEqual(['Kitchen', 'Attic']);
  });
});

describe('jar counts', () => {
  test('two concurrent decrements both count', async () => {
    await insertPantryItems(serviceContext, [{ jarsLeft: 5 }]);
    await Promise.all([
      decrementJarsLeft(serviceContext, { pantryItemId }),
      decrementJarsLeft(serviceContext, { pantryItemId }),
    ]);
    expect(await loadColumn('jarsLeft')).toEqual([3]);
  });

  test('decrementJarsLeft refuses an item without jars', async () => {
    await insertPantryItems(serviceContext, [{ jarsLeft: 0 }]);
    expect(await decrementJarsLeft(serviceContext, { pantryItemId })).toBeNull();
  });

  test('incrementJarsLeft returns an empty item to the shelf', async () => {
    await insertPantryItems(serviceContext, [{ jarsLeft: 0 }]);
    await incrementJarsLeft(serviceContext, { pantryItemId });
    expect(await loadColumn('jarsLeft')).toEqual([1]);
  });

  test('incrementJarsLeft stops at 30 jars', async () => {
    await insertPantryItems(serviceContext, [{ jarsLeft: 30 }]);
    await incrementJarsLeft(serviceContext, { pantryItemId });
    expect(await loadColumn('jarsLeft')).toEqual([30]);
  });
});

test('removePantryItem deletes the item', async () => {
  await insertPantryItems(serviceContext, [{}]);
  await removePantryItem(serviceContext, { pantryItemId });
  expect(await loadPantryItem(serviceContext, { pantryItemId })).toBeNull();
});
