import { screen } from '@testing-library/react-native';
import { INITIAL_NOW_MS } from '../fakes/clock';
import { mountApp, press } from '../support/renderApp';
import { pressWhenEnabled, renderSession } from '../support/renderSession';
import { buildSessionAtStep, MINUTE_MS } from '../support/sessions';

test('a 10-minute timer notifies while the app is closed, then shows "Time complete"', async () => {
  const session = buildSessionAtStep('process', { recipeId: 'dill-pickles', jarSize: 'pint' });
  const { platform } = await renderSession(session);
  await pressWhenEnabled(/start timer/);
  screen.unmount();

  platform.clock.advance(10 * MINUTE_MS);
  expect(platform.notifier.deliveredNotifications).toMatchObject([
    { channel: 'timer', fireAtMs: INITIAL_NOW_MS + 10 * MINUTE_MS },
  ]);

  await mountApp(platform);
  await press('Stop alarm');
  expect(screen.getByText('Step 4 of 6 · Process')).toBeOnTheScreen();
  expect(screen.getByText('Time complete')).toBeOnTheScreen();
});
