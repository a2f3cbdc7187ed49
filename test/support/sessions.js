import { getRecipe } from '../../src/content';
import { getCheckIds } from '../../src/domain/session/checklists';
import { createSession } from '../../src/domain/session/choices';
import { reduceSession } from '../../src/domain/session/reducer';
import { getStepId } from '../../src/domain/session/steps';
import { getTimerCondition, getTimerMinutes } from '../../src/domain/session/timer';
import { INITIAL_NOW_MS } from '../fakes/clock';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

export const GREEN_BEAN_QUARTS = { recipeId: 'green-beans', pack: 'raw', jarSize: 'quart' };
export const APPLESAUCE_PINTS = { recipeId: 'applesauce', jarSize: 'pint' };

/** Reduces `session` by `action`, which may be a type alone, `elapsedMs` after the clock's start. */
export function applyAction(session, action, elapsedMs = 0) {
  return reduceSession(session, typeof action === 'string' ? { type: action } : action, {
    recipe: getRecipe(session.recipeId),
    nowMs: INITIAL_NOW_MS + elapsedMs,
  });
}

export function tickAllChecks(session) {
  return getCheckIds(session, getRecipe(session.recipeId)).reduce(
    (current, checkId) => applyAction(current, { type: 'setCheck', checkId, isChecked: true }),
    session,
  );
}

/** Passes the current step. Its timer, if it has one, ends at the clock's start. */
function passStep(session) {
  const minutes = getTimerMinutes(session);
  if (minutes === null) return applyAction(tickAllChecks(session), 'goForward');
  const running = applyAction(session, 'startTimer', -minutes * MINUTE_MS);
  return applyAction(running, getTimerCondition(session) ? 'confirmTimer' : 'goForward');
}

/** Returns a session that has reached `stepId` through the reducer, at the clock's start. */
export function buildSessionAtStep(stepId, answers = GREEN_BEAN_QUARTS) {
  const { recipeId, altitudeFt = 500, gauge = 'dial', dialErrorPsi = 0, ...choices } = answers;
  let session = createSession({
    id: 'session-1',
    recipe: getRecipe(recipeId),
    settings: { altitudeFt, gauge, dialErrorPsi },
    choices,
    nowMs: INITIAL_NOW_MS,
  });
  while (getStepId(session) !== stepId) {
    const next = passStep(session);
    if (next.stepIndex === session.stepIndex) {
      throw new Error(`Cannot pass step ${getStepId(session)} on the way to ${stepId}`);
    }
    session = next;
  }
  return session;
}

/** Returns a session on `stepId` whose timer starts at the clock's start. */
export function buildRunningSession(stepId, answers) {
  return applyAction(buildSessionAtStep(stepId, answers), 'startTimer');
}
