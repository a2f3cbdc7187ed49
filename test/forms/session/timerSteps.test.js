import { screen } from '@testing-library/react-native';
import DelayedButton from '../../../src/forms/session/DelayedButton';
import { advanceClock, getRouteName, press } from '../../support/renderApp';
import {
  completeTimer,
  getStoredSession,
  listStoredBatches,
  pressWhenEnabled,
  renderSession,
  reopenSession,
} from '../../support/renderSession';
import {
  APPLESAUCE_PINTS,
  buildRunningSession,
  buildSessionAtStep,
  DAY_MS,
  GREEN_BEAN_QUARTS,
  HOUR_MS,
  MINUTE_MS,
} from '../../support/sessions';

const CHICKEN_QUARTS = { recipeId: 'chicken-boneless', pack: 'raw', jarSize: 'quart' };
const DIAL_START_LABEL = 'Dial at 11 psi: start timer';

test.each([
  ['vent', GREEN_BEAN_QUARTS, 'Steady steam: start timer', '10:00'],
  ['process', { ...GREEN_BEAN_QUARTS, gauge: 'weighted' }, /^Weight rocks or jiggles/, '25:00'],
  ['process', APPLESAUCE_PINTS, /^Rolling boil, 1 in over the lids/, '15:00'],
  ['process', { recipeId: 'tomato-juice', jarSize: 'pint' }, /^Rolling boil, 2 in over/, '35:00'],
  ['cool', GREEN_BEAN_QUARTS, /^Pressure at zero, weight off/, '10:00'],
  ['cool', APPLESAUCE_PINTS, /^Heat off, lid off/, '5:00'],
])('the %s timer of %j starts on %s', async (stepId, answers, startLabel, expectedTime) => {
  await renderSession(buildSessionAtStep(stepId, answers));
  await pressWhenEnabled(startLabel);
  expect(screen.getByRole('timer')).toHaveTextContent(expectedTime);
});

test('no process timer runs after venting until the user confirms pressure', async () => {
  const { platform } = await renderSession(buildRunningSession('vent'));
  await completeTimer(platform, 10);
  await pressWhenEnabled('Yes, the whole time');
  await advanceClock(platform, 30 * MINUTE_MS);
  expect(screen.queryByRole('timer')).toBeNull();

  await pressWhenEnabled(DIAL_START_LABEL);
  expect(screen.getByRole('timer')).toHaveTextContent('25:00');
});

describe('pressure that drops at minute 18 of 25', () => {
  async function dropPressure() {
    const { platform } = await renderSession(buildRunningSession('process'));
    await advanceClock(platform, 18 * MINUTE_MS);
    await press('Pressure dropped');
    await press('Reset timer');
    return platform;
  }

  test('makes the timer wait for pressure and then run 25:00', async () => {
    const platform = await dropPressure();
    await advanceClock(platform, 10 * MINUTE_MS);
    expect(screen.queryByRole('timer')).toBeNull();

    await pressWhenEnabled(DIAL_START_LABEL);
    expect(screen.getByRole('timer')).toHaveTextContent('25:00');
  });

  test('is recorded in the batch as one restart', async () => {
    const platform = await dropPressure();
    await pressWhenEnabled(DIAL_START_LABEL);
    await completeTimer(platform, 25);
    await pressWhenEnabled('Yes, the whole time');
    await pressWhenEnabled(/^Pressure at zero/);
    await completeTimer(platform, 10);
    await pressWhenEnabled('Continue');
    await pressWhenEnabled('Finish and save batch');
    expect(await listStoredBatches(platform)).toMatchObject([{ restartCount: 1 }]);
  });

  test('offers to vent again', async () => {
    await dropPressure();
    await press('Vent again first');
    expect(screen.getByText('Step 4 of 7 · Vent')).toBeOnTheScreen();
  });
});

describe('Resume', () => {
  async function pauseAndResume() {
    const { platform } = await renderSession(buildRunningSession('process'));
    await advanceClock(platform, 18 * MINUTE_MS);
    await pressWhenEnabled('Pause');
    await advanceClock(platform, 20 * MINUTE_MS);
    await press('Resume');
  }

  test('continues if the pressure held', async () => {
    await pauseAndResume();
    await pressWhenEnabled('Yes, the whole time');
    expect(screen.getByRole('timer')).toHaveTextContent('7:00');
    expect(screen.getByText(/^Ends at 10:45/)).toBeOnTheScreen();
  });

  test('restarts the full time if the user is not sure', async () => {
    await pauseAndResume();
    await pressWhenEnabled('No, or not sure');
    await pressWhenEnabled(DIAL_START_LABEL);
    expect(screen.getByRole('timer')).toHaveTextContent('25:00');
  });

  test('is withdrawn after two hours', async () => {
    const { platform } = await renderSession(buildRunningSession('process'));
    await pressWhenEnabled('Pause');
    await advanceClock(platform, 2 * HOUR_MS);
    expect(screen.getByText('This session cannot continue')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Resume' })).toBeNull();
  });
});

describe('chicken whose app is reopened six days later', () => {
  async function reopenLate() {
    const { platform } = await renderSession(buildRunningSession('process', CHICKEN_QUARTS));
    await reopenSession(platform, { closedMs: 6 * DAY_MS });
    return platform;
  }

  test('shows "Time complete" with both times, and asks whether the pressure held', async () => {
    await reopenLate();
    expect(screen.getByText('Time complete')).toBeOnTheScreen();
    expect(screen.getByText(/Aug 14, 10:00/)).toBeOnTheScreen();
    expect(screen.getByText(/Aug 14, 11:30/)).toBeOnTheScreen();
    expect(screen.getByText(/^Did the dial stay at 11 psi or above/)).toBeOnTheScreen();
  });

  test('gets discard advice and no restart on "No"', async () => {
    await reopenLate();
    await pressWhenEnabled('No, or not sure');
    expect(screen.getByText(/discard it without tasting, even if the lids/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /start timer/ })).toBeNull();
  });

  test('gets a boil time for refrigerated food on "No"', async () => {
    await reopenLate();
    await pressWhenEnabled('No, or not sure');
    expect(screen.getByText(/boil it for 20 min before tasting/)).toBeOnTheScreen();
  });

  test.each([
    ['End session', 'Home'],
    ['Add a past batch', 'PastBatch'],
  ])('ends without a batch on "No" and "%s"', async (name, expectedRouteName) => {
    const platform = await reopenLate();
    await pressWhenEnabled('No, or not sure');
    await pressWhenEnabled(name);
    expect(getRouteName()).toBe(expectedRouteName);
    expect(await getStoredSession(platform)).toBeNull();
    expect(await listStoredBatches(platform)).toEqual([]);
  });

  test('reaches Finish without another wait on "Yes"', async () => {
    await reopenLate();
    await pressWhenEnabled('Yes, the whole time');
    await press('I have already done all this');
    expect(screen.getByText('Step 7 of 7 · Finish')).toBeOnTheScreen();
  });
});

test.each([
  [
    GREEN_BEAN_QUARTS,
    /heat.*Let pressure drop to zero naturally.*weight off.*Wait 10 min before opening.*lid/,
  ],
  [APPLESAUCE_PINTS, /heat.*lid.*Wait 5 min in canner/],
])('Cool lists the published order for %j', async (answers, expectedOrder) => {
  await renderSession(buildSessionAtStep('cool', answers));
  expect(screen.UNSAFE_getByProps({ role: 'list' }).children[0]).toHaveTextContent(expectedOrder);
});

test('Cool does not say to take off the lid of a pressure canner while its timer runs', async () => {
  await renderSession(buildRunningSession('cool'));
  expect(screen.getByText('Wait 10 min before opening')).toBeOnTheScreen();
  expect(screen.queryByText(/^Take off the canner lid/)).toBeNull();
});

test.each([
  [GREEN_BEAN_QUARTS, /^Take off the canner lid/],
  [APPLESAUCE_PINTS, /^The jars are ready/],
])('Cool shows only the last instruction for %j after its timer', async (answers, expectedText) => {
  const { platform } = await renderSession(buildRunningSession('cool', answers));
  await completeTimer(platform, 10);
  expect(screen.getByText(expectedText)).toBeOnTheScreen();
  expect(screen.queryByText('Turn off the heat')).toBeNull();
});

describe('the guard against a double tap', () => {
  const getGuardedLabel = () => screen.UNSAFE_getByType(DelayedButton).props.label;

  test('covers Pause, which replaces the start button', async () => {
    await renderSession(buildRunningSession('process'));
    expect(getGuardedLabel()).toBe('Pause');
  });

  test('covers Continue on Cool, which replaces Stop alarm', async () => {
    const { platform } = await renderSession(buildRunningSession('cool'));
    await completeTimer(platform, 10);
    expect(getGuardedLabel()).toBe('Continue');
  });
});
