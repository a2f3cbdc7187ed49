import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../../support/renderApp';
import { getStoredSession, renderSession } from '../../support/renderSession';
import { buildSessionAtStep } from '../../support/sessions';

const route = ['RecipeDetail', { recipeId: 'applesauce' }];

test('opens a new session on its first step', async () => {
  await renderApp({ route });
  await press('Start session');
  expect(screen.getByText('Step 1 of 6 · Choose jars')).toBeOnTheScreen();
});

test('offers to return to an active session', async () => {
  await renderSession(buildSessionAtStep('fill'), { route });
  await press('Start session');
  await press('Return to that session');
  expect(screen.getByText('Step 3 of 7 · Fill')).toBeOnTheScreen();
});

test('offers to replace an active session', async () => {
  const { platform } = await renderSession(buildSessionAtStep('fill'), { route });
  await press('Start session');
  await press('Abandon it and start this one');
  expect(await getStoredSession(platform)).toMatchObject({ recipeId: 'applesauce', stepIndex: 0 });
});
