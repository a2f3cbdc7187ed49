import { fireEvent, screen } from '@testing-library/react-native';
import { getRouteName, press, runAndFlush, typeText } from '../../support/renderApp';
import {
  listStoredBatches,
  pressWhenEnabled,
  renderSession,
  reopenSession,
} from '../../support/renderSession';
import { buildSessionAtStep } from '../../support/sessions';

const FINISH_LABEL = 'Finish and save batch';

const renderFinishStep = () => renderSession(buildSessionAtStep('finish'));

test('saves the corrected jar count and lot', async () => {
  const { platform } = await renderFinishStep();
  await press(/^Decrease/);
  await typeText('Lot', " Gran's ");
  await pressWhenEnabled(FINISH_LABEL);
  expect(await listStoredBatches(platform)).toMatchObject([{ jarCount: 6, lot: "Gran's" }]);
});

test('replaces the session with its batch in the navigation stack', async () => {
  await renderFinishStep();
  await pressWhenEnabled(FINISH_LABEL);
  expect(getRouteName()).toBe('BatchDetail');
  await press('Back');
  expect(getRouteName()).toBe('Home');
});

test('makes one batch on a double tap', async () => {
  const { platform } = await renderFinishStep();
  const button = await screen.findByRole('button', { name: FINISH_LABEL, disabled: false });
  await runAndFlush(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  expect(await listStoredBatches(platform)).toHaveLength(1);
});

test('refuses a lot of 21 characters', async () => {
  const { platform } = await renderFinishStep();
  await typeText('Lot', 'x'.repeat(21));
  await pressWhenEnabled(FINISH_LABEL);
  expect(screen.getByText(/^Too long/)).toBeOnTheScreen();
  expect(await listStoredBatches(platform)).toEqual([]);
});

test('keeps a typed lot when the app is closed', async () => {
  const { platform } = await renderFinishStep();
  await typeText('Lot', 'A1');
  await reopenSession(platform);
  expect(screen.getByLabelText('Lot')).toHaveDisplayValue('A1');
});
