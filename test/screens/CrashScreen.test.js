import { screen } from '@testing-library/react-native';
import { getRouteName, press, renderApp } from '../support/renderApp';

test('offers a way back to Home after a screen throws', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ route: ['RecipeDetail', { recipeId: 'unknown' }] });
  expect(screen.getByText('Jarful hit a problem')).toBeOnTheScreen();

  await press('Try again');

  expect(getRouteName()).toBe('Home');
});
