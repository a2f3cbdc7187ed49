import { millisecondsInSecond } from 'date-fns/constants';
import { getCheckIds, isStepAnswered } from './checklists';
import { applyChoices, assertJarCount } from './choices';
import { getStepId, getStepIndexAtOffset } from './steps';
import {
  getRemainingSec,
  getSessionPhase,
  getTimerCondition,
  getTimerDurationSec,
  getTimerPhase,
} from './timer';

const PREPARATION_STEP_IDS = ['jars', 'equipment', 'fill'];
const CHECKLIST_INPUTS = ['pack', 'jarSize', 'altitudeFt', 'gauge'];

// `timerStartedAt` is kept: it records that a timer has run, after which there is no going back.
const STOPPED_TIMER = { timerEndsAt: null, timerPausedRemainingSec: null, alarmDismissedAt: null };

export function canGoBack(session) {
  return session.stepIndex > 0 && session.timerStartedAt === null;
}

/** The wait in the canner is over once its timer is complete, or has passed without a timer. */
export function canLeaveCoolStep(session, nowMs) {
  if (getStepId(session) !== 'cool') return false;
  const phase = getTimerPhase(session, nowMs);
  const waitEndsAt = session.processEndedAt + getTimerDurationSec(session) * millisecondsInSecond;
  return phase === 'complete' || (phase === 'waiting' && nowMs >= waitEndsAt);
}

function moveStep(session, offset) {
  return { ...session, ...STOPPED_TIMER, stepIndex: getStepIndexAtOffset(session, offset) };
}

function runTimer(session, nowMs) {
  const timerEndsAt = nowMs + getRemainingSec(session, nowMs) * millisecondsInSecond;
  return { ...session, ...STOPPED_TIMER, timerEndsAt, idleSince: null };
}

// Each handler returns the next session, or null if the action is not allowed now.
const ACTION_HANDLERS = {
  choose(session, { choices }, { recipe }) {
    if (!['jars', 'equipment'].includes(getStepId(session))) return null;
    const next = applyChoices(session, choices, recipe);
    // A tick confirms an amount or a time, so it does not carry over to other answers.
    const isChecklistStale = CHECKLIST_INPUTS.some((name) => next[name] !== session[name]);
    return isChecklistStale ? { ...next, checklist: {} } : next;
  },

  setCheck(session, { checkId, isChecked }, { recipe }) {
    if (!getCheckIds(session, recipe).includes(checkId)) return null;
    return { ...session, checklist: { ...session.checklist, [checkId]: isChecked } };
  },

  /** `choices` are answers on screen that an earlier, failed write may not have stored. */
  goForward(session, { choices = {} }, { recipe, nowMs }) {
    if (canLeaveCoolStep(session, nowMs)) return moveStep(session, 1);
    const stepId = getStepId(session);
    const answered = ACTION_HANDLERS.choose(session, { choices }, { recipe }) ?? session;
    if (!PREPARATION_STEP_IDS.includes(stepId) || !isStepAnswered(answered, recipe)) return null;
    // Going back to Fill and forward again does not renew the two hours.
    const idleSince = session.idleSince ?? (stepId === 'fill' ? nowMs : null);
    return { ...moveStep(answered, 1), idleSince };
  },

  goBack(session) {
    return canGoBack(session) ? moveStep(session, -1) : null;
  },

  startTimer(session, action, { phase, nowMs }) {
    return phase === 'waiting' ? { ...runTimer(session, nowMs), timerStartedAt: nowMs } : null;
  },

  pauseTimer(session, action, { phase, nowMs }) {
    if (phase !== 'running' || !getTimerCondition(session)) return null;
    const timerPausedRemainingSec = getRemainingSec(session, nowMs);
    return { ...session, ...STOPPED_TIMER, timerPausedRemainingSec, idleSince: nowMs };
  },

  /** The user confirms that the condition held during the pause. */
  resumeTimer(session, action, { phase, nowMs }) {
    return phase === 'paused' ? runTimer(session, nowMs) : null;
  },

  /** The condition failed, or the user is not sure that it held: the full time is due again. */
  interruptTimer(session, action, { phase, nowMs }) {
    if (phase === 'waiting' || !getTimerCondition(session)) return null;
    return {
      ...session,
      ...STOPPED_TIMER,
      idleSince: session.idleSince ?? Math.min(nowMs, session.timerEndsAt),
      restartCount: session.restartCount + (getStepId(session) === 'process' ? 1 : 0),
    };
  },

  /** The user confirms that the condition held for the whole of a complete timer. */
  confirmTimer(session, action, { phase }) {
    if (phase !== 'complete' || !getTimerCondition(session)) return null;
    return getStepId(session) === 'process'
      ? { ...moveStep(session, 1), processEndedAt: session.timerEndsAt }
      : { ...moveStep(session, 1), idleSince: session.timerEndsAt };
  },

  /** Air can re-enter a canner that has lost all of its pressure. */
  repeatVent(session, action, { phase }) {
    if (phase !== 'waiting' || getTimerCondition(session) !== 'pressure') return null;
    return moveStep(session, -1);
  },

  dismissAlarm(session, action, { phase, nowMs }) {
    return phase === 'complete' ? { ...session, alarmDismissedAt: nowMs } : null;
  },

  editResult(session, { jarCount = session.jarCount, lot = session.lot ?? '' }) {
    if (getStepId(session) !== 'finish') return null;
    assertJarCount(jarCount);
    return { ...session, jarCount, lot: lot.trim() };
  },

  finish(session, action) {
    const edited = ACTION_HANDLERS.editResult(session, action);
    return edited && { ...edited, state: 'finished' };
  },

  abandon(session) {
    return { ...session, ...STOPPED_TIMER, state: 'abandoned' };
  },
};

/**
 * Returns the session after `action`, or `session` itself if the action is not allowed.
 * An action that has a `stepId` applies to that step only, so a repeated tap cannot pass two steps.
 */
export function reduceSession(session, action, { recipe, nowMs }) {
  const handleAction = ACTION_HANDLERS[action.type];
  if (!handleAction) throw new RangeError(`Unknown session action type: ${action.type}`);

  const phase = getSessionPhase(session, nowMs);
  const isStale = action.stepId !== undefined && action.stepId !== getStepId(session);
  const isBlocked = phase === 'expired' && action.type !== 'abandon';
  if (session.state !== 'active' || isStale || isBlocked) return session;

  return handleAction(session, action, { recipe, nowMs, phase }) ?? session;
}
