import { screen } from '@testing-library/react-native';
import { createFakePlatform } from '../fakes/platform';
import { advanceClock, getRouteName, navigateTo, press, renderApp } from '../support/renderApp';
import {
  completeTimer,
  getStoredSession,
  pressWhenEnabled,
  renderSession,
  reopenSession,
  tickAllCheckboxes,
} from '../support/renderSession';
import { buildRunningSession, buildSessionAtStep, MINUTE_MS } from '../support/sessions';

const ALARM_WARNING = 'Keep the app open to hear the alarm';

test('closing and reopening after every transition restores the same step', async () => {
  const { platform } = await renderSession(buildSessionAtStep('jars'));
  const createPresses =
    (...names) =>
    async () => {
      for (const name of names) await pressWhenEnabled(name);
    };
  const transitions = [
    [createPresses('Continue'), 'Step 2 of 7 · Equipment'],
    [tickAllCheckboxes, 'Step 2 of 7 · Equipment'],
    [createPresses('Continue'), 'Step 3 of 7 · Fill'],
    [tickAllCheckboxes, 'Step 3 of 7 · Fill'],
    [createPresses('Continue'), 'Step 4 of 7 · Vent'],
    [createPresses(/start timer/), '10:00'],
    [() => completeTimer(platform, 10), 'Did the steam flow the whole time?'],
    [createPresses(/^Yes/), 'Step 5 of 7 · Process'],
    [createPresses(/start timer/), '25:00'],
    [createPresses('Pause'), 'Paused'],
    [createPresses('Resume', /^Yes/), /^Ends at/],
    [createPresses('Pressure dropped', 'Reset timer'), /starts again from the full 25 min/],
    [createPresses(/start timer/), '25:00'],
    [() => completeTimer(platform, 25), 'Time complete'],
    [createPresses(/^Yes/), 'Step 6 of 7 · Cool'],
    [createPresses(/start timer/), '10:00'],
    [() => completeTimer(platform, 10), 'Time complete'],
    [createPresses('Continue'), 'Step 7 of 7 · Finish'],
  ];

  for (const [runTransition, expectedText] of transitions) {
    await runTransition();
    await reopenSession(platform);
    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  }
});

test('the back button leaves the session on its step', async () => {
  await renderSession(buildSessionAtStep('fill'));
  await press('Back');
  expect(getRouteName()).toBe('Home');
  await navigateTo('Session');
  expect(screen.getByText('Step 3 of 7 · Fill')).toBeOnTheScreen();
});

test('a session keeps its own pressure, whatever Settings say', async () => {
  const settings = { altitudeFt: 9000, gauge: 'weighted' };
  await renderSession(buildRunningSession('process'), { settings });
  expect(screen.getByLabelText('Dial gauge: 11 psi')).toBeOnTheScreen();
});

test('a failed write leaves the step as it was', async () => {
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  const { platform } = await renderSession(buildSessionAtStep('process'));
  platform.sqlite.setShouldFailWrites(true);
  await pressWhenEnabled(/start timer/);
  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.queryByRole('timer')).toBeNull();
});

test('the menu opens the troubleshooting screen', async () => {
  await renderSession(buildRunningSession('process'));
  await press('More options');
  await press('Something went wrong?');
  expect(getRouteName()).toBe('Troubleshooting');
});

test('without a session it leads to the recipes', async () => {
  await renderApp({ route: ['Session'] });
  await press('Choose a food');
  expect(getRouteName()).toBe('Recipes');
});

describe('Abandon', () => {
  async function openAbandonDialog(stepId) {
    const { platform } = await renderSession(buildSessionAtStep(stepId));
    await press('More options');
    await press('Abandon');
    return platform;
  }

  test('keeps the session when it is cancelled', async () => {
    const platform = await openAbandonDialog('fill');
    await press('Cancel');
    expect(await getStoredSession(platform)).not.toBeNull();
  });

  test('discards the session when it is confirmed', async () => {
    const platform = await openAbandonDialog('fill');
    await press('Abandon');
    expect(await getStoredSession(platform)).toBeNull();
  });

  test.each([
    ['fill', 0],
    ['vent', 1],
    ['process', 1],
  ])('on the %s step shows the discard advice %i times', async (stepId, expectedCount) => {
    await openAbandonDialog(stepId);
    expect(screen.queryAllByText(/^Food left unrefrigerated/)).toHaveLength(expectedCount);
  });
});

describe("the timer's notification", () => {
  test.each([
    [['Pause']],
    [['Pressure dropped', 'Reset timer']],
    [['More options', 'Abandon', 'Abandon']],
  ])('is cancelled by %j', async (buttonNames) => {
    const { platform } = await renderSession(buildRunningSession('process'));
    expect(await platform.notifier.getScheduledIds()).toHaveLength(1);
    for (const name of buttonNames) await pressWhenEnabled(name);
    expect(await platform.notifier.getScheduledIds()).toEqual([]);
  });

  test('needs no warning when it is scheduled', async () => {
    await renderSession(buildRunningSession('process'));
    expect(screen.queryByText(ALARM_WARNING)).toBeNull();
  });

  test.each([
    ['denied permission', (notifier) => notifier.setPermissionStatus('denied')],
    ['a scheduling error', (notifier) => notifier.setShouldFailScheduling(true)],
  ])('is replaced by a warning after %s, and the timer still runs', async (cause, injectFault) => {
    const platform = createFakePlatform();
    injectFault(platform.notifier);
    await renderSession(buildSessionAtStep('process'), { platform });
    await pressWhenEnabled(/start timer/);
    await advanceClock(platform, MINUTE_MS);
    expect(screen.getByText(ALARM_WARNING)).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toHaveTextContent('24:00');
  });
});
