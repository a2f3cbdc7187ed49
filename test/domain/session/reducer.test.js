import { getStepId } from '../../../src/domain/session/steps';
import { getRemainingSec, getSessionPhase } from '../../../src/domain/session/timer';
import { INITIAL_NOW_MS } from '../../fakes/clock';
import {
  APPLESAUCE_PINTS,
  applyAction,
  buildRunningSession,
  buildSessionAtStep,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  tickAllChecks,
} from '../../support/sessions';

const getPhaseAfter = (session, elapsedMs) => getSessionPhase(session, INITIAL_NOW_MS + elapsedMs);

// Green beans in quarts: 25 minutes.
const runningSession = buildRunningSession('process');
const pausedSession = applyAction(runningSession, 'pauseTimer', 18 * MINUTE_MS);
const interruptedSession = applyAction(runningSession, 'interruptTimer', 18 * MINUTE_MS);

describe('moving between steps', () => {
  test('goes back from a water bath that is not yet boiling to Fill', () => {
    const session = applyAction(buildSessionAtStep('process', APPLESAUCE_PINTS), 'goBack');
    expect(getStepId(session)).toBe('fill');
  });

  test('cannot go back once a timer has run, even after an interruption', () => {
    const session = applyAction(buildRunningSession('vent'), 'interruptTimer');
    expect(applyAction(session, 'goBack')).toBe(session);
  });

  test.each(['vent', 'process'])('cannot skip the %s step', (stepId) => {
    const session = buildRunningSession(stepId);
    expect(applyAction(session, 'goForward', HOUR_MS)).toBe(session);
  });

  test('ignores an action that names another step', () => {
    const session = tickAllChecks(buildSessionAtStep('equipment'));
    expect(applyAction(session, { type: 'goForward', stepId: 'jars' })).toBe(session);
  });

  test('ignores every action after Abandon', () => {
    const session = applyAction(runningSession, 'abandon');
    expect(applyAction(session, 'startTimer')).toBe(session);
  });

  test('waits for pressure after venting is confirmed', () => {
    const session = applyAction(buildRunningSession('vent'), 'confirmTimer', 10 * MINUTE_MS);
    expect(getPhaseAfter(session, HOUR_MS)).toBe('waiting');
  });

  test('cannot finish before the finish step', () => {
    expect(applyAction(runningSession, 'finish', HOUR_MS)).toBe(runningSession);
  });
});

describe('pause', () => {
  test('stores the remaining seconds in place of the end time', () => {
    expect(pausedSession).toMatchObject({ timerEndsAt: null, timerPausedRemainingSec: 7 * 60 });
  });

  test('resumes with the stored seconds', () => {
    const session = applyAction(pausedSession, 'resumeTimer', 30 * MINUTE_MS);
    expect(session.timerEndsAt).toBe(INITIAL_NOW_MS + 37 * MINUTE_MS);
  });

  test('returns to the full time if the condition did not hold', () => {
    const session = applyAction(pausedSession, 'interruptTimer', 30 * MINUTE_MS);
    expect(getRemainingSec(session, INITIAL_NOW_MS + 30 * MINUTE_MS)).toBe(25 * 60);
  });
});

describe('interruption', () => {
  test('waits for the start condition', () => {
    expect(getPhaseAfter(interruptedSession, HOUR_MS)).toBe('waiting');
  });

  test('restarts the full time', () => {
    const session = applyAction(interruptedSession, 'startTimer', 20 * MINUTE_MS);
    expect(session.timerEndsAt).toBe(INITIAL_NOW_MS + 45 * MINUTE_MS);
  });

  test('counts one restart when it is reported twice', () => {
    expect(applyAction(interruptedSession, 'interruptTimer', 18 * MINUTE_MS).restartCount).toBe(1);
  });

  test('of venting is not counted as a restart of the process', () => {
    expect(applyAction(buildRunningSession('vent'), 'interruptTimer').restartCount).toBe(0);
  });

  test('allows venting again', () => {
    expect(getStepId(applyAction(interruptedSession, 'repeatVent', HOUR_MS))).toBe('vent');
  });
});

describe('confirmation', () => {
  test('is refused before the end time', () => {
    expect(applyAction(runningSession, 'confirmTimer', 25 * MINUTE_MS - 1)).toBe(runningSession);
  });

  test('records the end of the timer, however late it comes', () => {
    const session = applyAction(runningSession, 'confirmTimer', 6 * DAY_MS);
    expect(session.processEndedAt).toBe(INITIAL_NOW_MS + 25 * MINUTE_MS);
  });
});

describe('the two-hour rule', () => {
  test('expires two hours after Fill', () => {
    const session = buildSessionAtStep('vent');
    expect(getPhaseAfter(session, 2 * HOUR_MS - 1)).toBe('waiting');
    expect(getPhaseAfter(session, 2 * HOUR_MS)).toBe('expired');
  });

  test('is not renewed by going back to Fill', () => {
    const onFill = applyAction(buildSessionAtStep('vent'), 'goBack', HOUR_MS);
    expect(getPhaseAfter(applyAction(onFill, 'goForward', HOUR_MS), 2 * HOUR_MS)).toBe('expired');
  });

  test('refuses to resume', () => {
    expect(applyAction(pausedSession, 'resumeTimer', 3 * HOUR_MS)).toBe(pausedSession);
  });

  test('refuses to restart', () => {
    expect(applyAction(interruptedSession, 'startTimer', 3 * HOUR_MS)).toBe(interruptedSession);
  });

  test('counts a failed pause from its start', () => {
    const session = applyAction(pausedSession, 'interruptTimer', 2 * HOUR_MS);
    expect(getPhaseAfter(session, 2 * HOUR_MS + 18 * MINUTE_MS)).toBe('expired');
  });

  test('counts a process that did not hold from the end of its timer', () => {
    const session = applyAction(runningSession, 'interruptTimer', 6 * DAY_MS);
    expect(getPhaseAfter(session, 6 * DAY_MS)).toBe('expired');
  });

  test('counts from the end of venting that is confirmed late', () => {
    const session = applyAction(buildRunningSession('vent'), 'confirmTimer', 3 * HOUR_MS);
    expect(getPhaseAfter(session, 3 * HOUR_MS)).toBe('expired');
  });

  test.each(['fill', 'cool', 'finish'])('does not apply on the %s step', (stepId) => {
    expect(getPhaseAfter(buildSessionAtStep(stepId), DAY_MS)).not.toBe('expired');
  });

  test('still allows Abandon', () => {
    expect(applyAction(pausedSession, 'abandon', DAY_MS).state).toBe('abandoned');
  });
});

describe('the cool step', () => {
  test('cannot be left while its timer runs', () => {
    const session = buildRunningSession('cool');
    expect(applyAction(session, 'goForward', 9 * MINUTE_MS)).toBe(session);
  });

  test('can be left without a timer only once the wait has passed', () => {
    const session = buildSessionAtStep('cool');
    expect(getStepId(applyAction(session, 'goForward', 9 * MINUTE_MS))).toBe('cool');
    expect(getStepId(applyAction(session, 'goForward', 10 * MINUTE_MS))).toBe('finish');
  });
});
