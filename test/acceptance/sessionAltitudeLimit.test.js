import { screen } from '@testing-library/react-native';
import { press, renderApp, typeText } from '../support/renderApp';

test('11,000 ft is refused, and the session cannot proceed', async () => {
  await renderApp({ route: ['RecipeDetail', { recipeId: 'applesauce' }] });
  await press('Start session');
  await press('Pint', 'radio');
  expect(screen.getByText('15 min')).toBeOnTheScreen();

  await press(/Canning somewhere else today/);
  await typeText('Altitude', '11,000');

  expect(screen.getByText(/No tested times for this altitude/)).toBeOnTheScreen();
  expect(screen.queryByText('15 min')).toBeNull();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});
