import { fireEvent, screen } from '@testing-library/react-native';
import { insertBatches, insertPantryItems } from '../support/insertRecords';
import { press, renderApp, runAndFlush, typeText } from '../support/renderApp';

const renderPantry = (pantryItems, params) =>
  renderApp({
    seed: (serviceContext) => insertPantryItems(serviceContext, pantryItems),
    route: ['Pantry', params],
  });

test('shows one heading for two spellings of a location', async () => {
  await renderPantry([{ location: 'Basement' }, { location: 'basement ' }]);
  expect(screen.getAllByRole('heading', { name: /basement/i })).toHaveLength(1);
});

test.each([
  ['2026-07-03', 'Past best-by Jul 3, 2026'],
  ['2027-07-03', 'Past best-by Jul 3'],
  ['2027-08-29', 'Best by Aug 29'],
  ['2028-08-02', 'Best by Aug 2, 2028'],
])('shows the best-by date %s as "%s"', async (bestBy, expectedText) => {
  await renderPantry([{ bestBy }]);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test("shows the lot of an item's batch", async () => {
  async function seed(serviceContext) {
    await insertBatches(serviceContext, [{ lot: '270814-2' }]);
    await insertPantryItems(serviceContext, [{ batchId: 'batch-1' }]);
  }
  await renderApp({ seed, route: ['Pantry'] });
  expect(screen.getByText('Lot 270814-2')).toBeOnTheScreen();
});

test('opens on the filter that the route names', async () => {
  await renderPantry([{}], { filter: 'useSoon' });
  expect(screen.getByText('Nothing to use soon')).toBeOnTheScreen();
});

test('a search narrows the total', async () => {
  await renderPantry([
    { name: 'Peaches', jarsLeft: 2 },
    { name: 'Salsa', jarsLeft: 3 },
  ]);
  await typeText('Search 5 jars', 'salsa');
  expect(screen.getByText('Total: 3 jars')).toBeOnTheScreen();
});

test('each Undo returns one used jar', async () => {
  await renderPantry([{ jarsLeft: 7 }]);
  await press('Use one: Green Beans');
  await press('Use one: Green Beans');
  await press('Undo');
  expect(screen.getByText('Total: 6 jars')).toBeOnTheScreen();
  await press('Undo');
  expect(screen.getByText('Total: 7 jars')).toBeOnTheScreen();
});

test('Undo returns an emptied item to the shelf', async () => {
  await renderPantry([{ jarsLeft: 1 }]);
  await press('Use one: Green Beans');
  await press('Undo');
  expect(screen.getByText('1 pint left')).toBeOnTheScreen();
});

test('a failed "Use one" is reported and keeps the count', async () => {
  const { platform } = await renderPantry([{ jarsLeft: 7 }]);
  platform.sqlite.setShouldFailWrites(true);
  await press('Use one: Green Beans');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByText('7 pints left')).toBeOnTheScreen();
});

test('a failed Undo is reported and can be repeated', async () => {
  const { platform } = await renderPantry([{ jarsLeft: 7 }]);
  await press('Use one: Green Beans');
  platform.sqlite.setShouldFailWrites(true);
  await press('Undo');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('"Use one" on a second item counts while the first write is pending', async () => {
  await renderPantry([{ jarsLeft: 7 }, { jarsLeft: 7 }]);
  await runAndFlush(() => {
    for (const button of screen.getAllByRole('button', { name: /^Use one/ })) {
      fireEvent.press(button);
    }
  });
  expect(screen.getByText('Total: 12 jars')).toBeOnTheScreen();
});

test('the heading moves to the next item when the first one is used up', async () => {
  await renderPantry([{ name: 'Salsa', jarsLeft: 1, location: 'Cellar' }, { location: 'Cellar' }]);
  await press('Use one: Salsa');
  expect(screen.getByRole('heading', { name: 'Cellar' })).toBeOnTheScreen();
});
