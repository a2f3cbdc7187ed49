import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { loadJournalPage } from '../../src/services/journal';
import {
  getRouteName,
  press,
  renderApp,
  runAndFlush,
  typeText,
  withServiceContext,
} from '../support/renderApp';

const SAVE_LABEL = 'Save and check seals';
let platform;

beforeEach(async () => {
  ({ platform } = await renderApp({ route: ['PastBatch'] }));
});

async function pickDate(date) {
  await press(/^Date canned/);
  await runAndFlush(() => platform.datePicker.pickDate(date));
}

async function fillForm() {
  await typeText('Name', " Gran's chutney ");
  await pickDate('2026-10-03');
  await press('Quart', 'radio');
}

async function chooseApplesauce() {
  await press('Choose a food');
  await press(/^Applesauce/);
}

test('stores what was entered', async () => {
  await fillForm();
  await press('Decrease: Number of jars');
  await press(SAVE_LABEL);
  const { batches } = await withServiceContext(platform, loadJournalPage);
  expect(batches).toMatchObject([
    { name: "Gran's chutney", date: '2026-10-03', jarSize: 'quart', jarCount: 5 },
  ]);
});

test('leads to the seal check', async () => {
  await fillForm();
  await press(SAVE_LABEL);
  expect(getRouteName()).toBe('SealCheck');
});

test('names each missing value', async () => {
  await typeText('Name', '   ');
  await press(SAVE_LABEL);
  expect(screen.getByText('Enter a name or choose a food.')).toBeOnTheScreen();
  expect(screen.getByText('Choose the date you canned these jars.')).toBeOnTheScreen();
  expect(screen.getByText('Choose a jar size.')).toBeOnTheScreen();
});

test('refuses a future date', async () => {
  await pickDate('2027-08-15');
  expect(screen.getByText('Choose today or an earlier date.')).toBeOnTheScreen();
});

test('the date picker closes after a choice on Android only', async () => {
  await pickDate('2026-10-03');
  expect(platform.datePicker.getProps() === null).toBe(Platform.OS === 'android');
});

test("cancelling Android's date dialog chooses no date, while an inline picker keeps today", async () => {
  await press(/^Date canned/);
  await runAndFlush(platform.datePicker.dismiss);
  const expectedText = Platform.OS === 'android' ? 'Choose a date' : 'August 14, 2027';
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('choosing a food fills in the name', async () => {
  await chooseApplesauce();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Applesauce');
});

test('choosing a food keeps a typed name', async () => {
  await typeText('Name', 'Windfall sauce');
  await chooseApplesauce();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Windfall sauce');
});

test('clearing the food clears the name that it filled in', async () => {
  await chooseApplesauce();
  await press('Clear the chosen food');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('');
});

test('stores no recipe after the food is cleared', async () => {
  await fillForm();
  await chooseApplesauce();
  await press('Clear the chosen food');
  await press(SAVE_LABEL);
  const { batches } = await withServiceContext(platform, loadJournalPage);
  expect(batches).toMatchObject([{ name: "Gran's chutney", recipeId: null }]);
});

test('a failed write keeps the form', async () => {
  await fillForm();
  platform.sqlite.setShouldFailWrites(true);
  await press(SAVE_LABEL);
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue(/Gran's chutney/);
});
