import { screen } from '@testing-library/react-native';
import { press, renderApp, typeText } from '../support/renderApp';

beforeEach(() => renderApp({ route: ['Recipes'] }));

test.each([
  ['string beans', 'Green beans'],
  ['stock', 'Chicken broth'],
  ['squash', 'Pumpkin cubes'],
  [' PÉACH ', 'Peaches'],
])('a search for "%s" finds %s', async (query, expectedName) => {
  await typeText('Search foods', query);

  expect(screen.getByText(expectedName)).toBeOnTheScreen();
});

test("says that another food's time does not apply to an unlisted food", async () => {
  await typeText('Search foods', 'mushrooms');

  expect(screen.getByText(/Another food's time does not apply/)).toBeOnTheScreen();
});

test('a category tab hides the other categories', async () => {
  await press('Broth', 'tab');

  expect(screen.getByText('Chicken broth')).toBeOnTheScreen();
  expect(screen.queryByText('Applesauce')).toBeNull();
});

test('a search finds a food outside the selected category', async () => {
  await press('Broth', 'tab');
  await typeText('Search foods', 'carrot');

  expect(screen.getByText('Carrots')).toBeOnTheScreen();
});
