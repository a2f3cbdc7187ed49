import { array, assert, constant, constantFrom, integer, oneof, property } from 'fast-check';
import { getStepId } from '../../../src/domain/session/steps';
import {
  APPLESAUCE_PINTS,
  applyAction,
  buildSessionAtStep,
  GREEN_BEAN_QUARTS,
  HOUR_MS,
  MINUTE_MS,
} from '../../support/sessions';

const SEED = 270814;

// An event is an action type, 'close', or a number of milliseconds to wait.
const eventArbitrary = oneof(
  { weight: 24, arbitrary: constantFrom('startTimer', 'confirmTimer', 'goForward', 'finish') },
  { weight: 8, arbitrary: constantFrom('pauseTimer', 'resumeTimer', 'interruptTimer') },
  { weight: 1, arbitrary: constantFrom('goBack', 'repeatVent', 'dismissAlarm') },
  { weight: 2, arbitrary: constant('close') },
  { weight: 12, arbitrary: integer({ min: 1, max: 20 * MINUTE_MS }) },
  { weight: 1, arbitrary: integer({ min: HOUR_MS, max: 3 * HOUR_MS }) },
);

/**
 * Plays `events` from the end of Fill. `run` is an independent record of the last process attempt,
 * built from the accepted actions and the waits, without reading the session's timer fields.
 */
function playEvents(initialSession, events) {
  let session = initialSession;
  let elapsedMs = 0;
  let run = null;

  for (const event of events) {
    if (typeof event === 'number') {
      elapsedMs += event;
      if (run?.isTiming) run.timedMs += event;
    } else if (event === 'close') {
      session = JSON.parse(JSON.stringify(session));
    } else {
      const next = applyAction(session, event, elapsedMs);
      if (next !== session && getStepId(session) === 'process') run = recordAction(run, event);
      session = next;
    }
  }
  return { session, run };
}

function recordAction(run, actionType) {
  const runsByActionType = {
    startTimer: { timedMs: 0, isTiming: true, isConfirmed: false },
    pauseTimer: { ...run, isTiming: false },
    resumeTimer: { ...run, isTiming: true },
    interruptTimer: { timedMs: 0, isTiming: false, isConfirmed: false },
    confirmTimer: { ...run, isTiming: false, isConfirmed: true },
  };
  return runsByActionType[actionType] ?? run;
}

test.each([
  ['pressure', buildSessionAtStep('vent', GREEN_BEAN_QUARTS), 25],
  ['water bath', buildSessionAtStep('process', APPLESAUCE_PINTS), 15],
])(
  'a %s session finishes only after one confirmed, unbroken run of the full time',
  (method, initialSession, expectedMinutes) => {
    const finishedSessions = [];
    const eventsArbitrary = array(eventArbitrary, { minLength: 20, maxLength: 150, size: 'max' });

    assert(
      property(eventsArbitrary, (events) => {
        const { session, run } = playEvents(initialSession, events);
        if (session.state !== 'finished') return;
        finishedSessions.push(session);
        expect(run.isConfirmed).toBe(true);
        expect(run.timedMs).toBeGreaterThanOrEqual(expectedMinutes * MINUTE_MS);
      }),
      { seed: SEED, numRuns: 2000 },
    );

    expect(finishedSessions.length).toBeGreaterThan(100);
    expect(finishedSessions.some((session) => session.restartCount > 0)).toBe(true);
  },
);
