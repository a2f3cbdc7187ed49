import { screen } from '@testing-library/react-native';
import { getRecipe, recipes } from '../../src/content';
import { press, renderApp, runAndFlush } from '../support/renderApp';

function openRecipe(recipeId, settings) {
  return renderApp({
    settings: { altitudeFt: 2500, gauge: 'dial', ...settings },
    route: ['RecipeDetail', { recipeId }],
  });
}

test('shows 25 min at 12 psi for quarts of green beans on a dial gauge at 2,500 ft', async () => {
  await openRecipe('green-beans');

  expect(screen.getByLabelText('Quart: 25 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Dial gauge: 12 psi')).toBeOnTheScreen();
});

test('shows both pressures, labelled, until a gauge is chosen', async () => {
  await openRecipe('green-beans', { gauge: null });

  expect(screen.getByLabelText('Dial gauge: 12 psi')).toBeOnTheScreen();
  expect(screen.getByLabelText('Weighted gauge: 15 psi')).toBeOnTheScreen();
});

test('shows the times of both packs when they differ', async () => {
  await openRecipe('peaches', { altitudeFt: 0 });

  expect(screen.getByLabelText('Quart: 25 min')).toBeOnTheScreen();
  expect(screen.getByLabelText('Quart: 30 min')).toBeOnTheScreen();
});

test('adds and explains the error of a dial that reads high', async () => {
  await openRecipe('green-beans', { dialErrorPsi: 1 });

  expect(screen.getByLabelText('Dial gauge: 13 psi')).toBeOnTheScreen();
  expect(screen.getByText(/Includes 1 psi extra/)).toBeOnTheScreen();
});

test('gives no target pressure for a dial that must be replaced', async () => {
  await openRecipe('green-beans', { dialErrorPsi: 3 });

  expect(screen.getByText(/Replace the gauge/)).toBeOnTheScreen();
  expect(screen.queryByRole('group', { name: /^Dial gauge: / })).toBeNull();
});

test("marks the user's bracket in the full table", async () => {
  await openRecipe('applesauce');

  expect(screen.getByRole('row', { name: /Your altitude/ })).toHaveTextContent(/^1,001–3,000 ft/);
});

test('replaces the steps when the pack changes', async () => {
  await openRecipe('green-beans');
  expect(screen.getByText(/boil.* 5 min/i)).toBeOnTheScreen();

  await press('Raw pack', 'radio');

  expect(screen.queryByText(/boil.* 5 min/i)).toBeNull();
});

test('opens a glossary term in place', async () => {
  await openRecipe('green-beans');

  await press('Headspace', 'link');

  expect(screen.getByRole('heading', { name: 'Headspace' })).toBeOnTheScreen();
});

test('opens the source when online', async () => {
  const { platform } = await openRecipe('green-beans');

  await press('Open the source', 'link');

  expect(platform.linking.openedUrls).toEqual([getRecipe('green-beans').sourceUrl]);
});

test('shows "Source available when online" with the citation when offline', async () => {
  const { platform } = await openRecipe('green-beans');

  await runAndFlush(() => platform.connectivity.setConnected(false));

  expect(screen.getByText('Source available when online')).toBeOnTheScreen();
  expect(screen.getByText(/Guide 4, pages 4-8/)).toBeOnTheScreen();
});

test.each(recipes)('renders $id with no unresolved placeholder or key', async ({ id }) => {
  await openRecipe(id, { unit: 'm', gauge: null });

  expect(screen.getByRole('heading', { name: 'Prepare and fill' })).toBeOnTheScreen();
  expect(screen.queryByText(/\{\{|<\w+>|undefined|NaN|\b(units|steps|cautions)\.\w/)).toBeNull();
});
