import { screen } from '@testing-library/react-native';
import { getRouteName, press, renderApp } from '../support/renderApp';

test('the journal of a fresh install has no batches', async () => {
  await renderApp();
  await press(/^Journal/);
  expect(await screen.findByText('No batches yet')).toBeOnTheScreen();
});

test('the pantry of a fresh install has no jars', async () => {
  await renderApp();
  await press(/^Pantry/);
  expect(await screen.findByText('No jars on the shelf')).toBeOnTheScreen();
});

test('the empty pantry links to Recipes', async () => {
  await renderApp({ route: ['Pantry'] });
  await press('Browse recipes');
  expect(getRouteName()).toBe('Recipes');
});
