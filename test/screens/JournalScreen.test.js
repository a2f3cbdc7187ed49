import { fireEvent, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { PAGE_SIZE } from '../../src/domain/paging';
import { insertBatches } from '../support/insertRecords';
import {
  advanceClock,
  getRouteName,
  press,
  renderApp,
  runAndFlush,
  typeText,
} from '../support/renderApp';

const SEARCH_LABEL = 'Search the journal';

const renderJournal = (batches) =>
  renderApp({
    seed: (serviceContext) => insertBatches(serviceContext, batches),
    route: ['Journal'],
  });

test('groups batches under one heading per month, newest first', async () => {
  await renderJournal([{ date: '2027-07-02' }, { date: '2027-08-01' }, { date: '2027-08-09' }]);
  const headings = screen.getAllByRole('heading', { name: /2027/ });
  expect(headings.map((heading) => heading.props.children)).toEqual(['August 2027', 'July 2027']);
});

test('shows the seal result of a checked batch', async () => {
  await renderJournal([{ seals: [true, true, false] }]);
  expect(screen.getByText('2 of 3 sealed')).toBeOnTheScreen();
});

test('a cooling batch becomes due 12 hours after it finished', async () => {
  const finishedAt = new Date(2027, 7, 14, 10).getTime();
  const { platform } = await renderJournal([{ processEndedAt: finishedAt, finishedAt }]);
  expect(screen.getByText('Cooling')).toBeOnTheScreen();
  await advanceClock(platform, 12 * 3_600_000);
  expect(screen.getByText('Seal check due')).toBeOnTheScreen();
});

test('marks an imported batch', async () => {
  await renderJournal([{ origin: 'imported' }]);
  expect(screen.getByText('Imported')).toBeOnTheScreen();
});

test("shows the share of this year's jars that sealed", async () => {
  await renderJournal([{ seals: [true, true, true, false] }]);
  expect(screen.getByText('75%')).toBeOnTheScreen();
});

test('a search hides the batches that do not match', async () => {
  await renderJournal([{ name: 'Peaches' }, { name: 'Salsa' }]);
  await typeText(SEARCH_LABEL, 'peach');
  expect(screen.getByText('Peaches')).toBeOnTheScreen();
  expect(screen.queryByText('Salsa')).toBeNull();
});

test('a search without matches says so', async () => {
  await renderJournal([{}]);
  await typeText(SEARCH_LABEL, 'mango');
  expect(screen.getByText('Nothing found')).toBeOnTheScreen();
});

test('loads more batches at the end of the list', async () => {
  await renderJournal(Array(PAGE_SIZE + 1).fill({}));
  const getList = () => screen.UNSAFE_getByType(FlatList);
  expect(getList().props.data).toHaveLength(PAGE_SIZE);
  await runAndFlush(() => fireEvent(getList(), 'endReached'));
  expect(getList().props.data).toHaveLength(PAGE_SIZE + 1);
});

test.each([
  [/Green Beans/, 'BatchDetail'],
  ['Add a past batch', 'PastBatch'],
  ['Import a batch', 'Import'],
  ['Print labels', 'Labels'],
])('%s opens %s', async (buttonName, routeName) => {
  await renderJournal([{}]);
  await press(buttonName);
  expect(getRouteName()).toBe(routeName);
});
