import { screen } from '@testing-library/react-native';
import { loadPantryItem } from '../../src/services/pantry';
import { insertBatches, insertPantryItems } from '../support/insertRecords';
import {
  getRouteName,
  press,
  renderApp,
  runAndFlush,
  typeText,
  withServiceContext,
} from '../support/renderApp';

let platform;

const loadStoredItem = () =>
  withServiceContext(platform, (serviceContext) =>
    loadPantryItem(serviceContext, { pantryItemId: 'pantry-item-1' }),
  );

beforeEach(async () => {
  const pantryItems = [
    { name: 'Salsa', location: 'Cellar', batchId: 'batch-1' },
    { location: 'Kitchen' },
  ];
  ({ platform } = await renderApp({
    async seed(serviceContext) {
      await insertBatches(serviceContext, [{}]);
      await insertPantryItems(serviceContext, pantryItems);
    },
    route: ['Pantry'],
  }));
  await press(/^Salsa/);
});

test('the pantry shows a corrected count after Save', async () => {
  await press('Increase: Jars left');
  await press('Save');
  expect(await screen.findByText('8 pints left')).toBeOnTheScreen();
});

test('a chip moves the item to an earlier location', async () => {
  await press('Kitchen', 'checkbox');
  await press('Save');
  expect(await loadStoredItem()).toMatchObject({ location: 'Kitchen' });
});

test('stores the best-by date from the system picker', async () => {
  await press(/^Best-by date/);
  await runAndFlush(() => platform.datePicker.pickDate('2028-02-29'));
  await press('Save');
  expect(await loadStoredItem()).toMatchObject({ bestBy: '2028-02-29' });
});

test('turns the reminder off', async () => {
  await press(/Remind me/, 'checkbox');
  await press('Save');
  expect(await loadStoredItem()).toMatchObject({ reminderOn: false });
});

test('refuses a location of 41 characters', async () => {
  await typeText('Location', 'x'.repeat(41));
  await press('Save');
  expect(screen.getByText('Too long. Characters allowed: 40.')).toBeOnTheScreen();
});

test('a failed write keeps the form', async () => {
  await typeText('Location', 'Garage');
  platform.sqlite.setShouldFailWrites(true);
  await press('Save');
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Garage');
});

test('asks before discarding a change', async () => {
  await typeText('Location', 'Garage');
  await press('Back');
  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('deleting an edited item returns to the pantry', async () => {
  await typeText('Location', 'Garage');
  await press('Delete from pantry');
  await press('Delete');
  expect(await loadStoredItem()).toBeNull();
  expect(getRouteName()).toBe('Pantry');
});

describe('after its batch is deleted during an edit', () => {
  beforeEach(async () => {
    await typeText('Location', 'Garage');
    await press('Open in the journal');
    await press('Delete batch');
    await press('Delete');
  });

  test('Save leaves the reminder off', async () => {
    await press('Save');
    expect(await loadStoredItem()).toMatchObject({ location: 'Garage', reminderOn: false });
  });

  test('still asks before discarding the change', async () => {
    await press('Back');
    expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  });
});
