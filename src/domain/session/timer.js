import { millisecondsInHour, millisecondsInSecond, secondsInMinute } from 'date-fns/constants';
import { getStepId } from './steps';

// USDA Complete Guide to Home Canning (2015), pp. 1-18 and 1-21 to 1-22.
const VENT_MINUTES = 10;
const COOL_MINUTES = { pressure: 10, waterBath: 5 };

/** The longest time that filled jars may stand with no timer running. See docs/session.md. */
export const MAX_IDLE_TIME = { amount: 2, unit: 'hour' };
export const MAX_IDLE_MS = MAX_IDLE_TIME.amount * millisecondsInHour;

/** The in-app alarm stays silent for a timer that ended this long ago. */
export const ALARM_TIMEOUT_MS = 2 * millisecondsInHour;

/** Returns the full length of the current step's timer, or null if the step has none. */
export function getTimerMinutes(session) {
  const minutesByStepId = {
    vent: VENT_MINUTES,
    process: session.processMinutes,
    cool: COOL_MINUTES[session.method],
  };
  return minutesByStepId[getStepId(session)] ?? null;
}

export function getTimerDurationSec(session) {
  const minutes = getTimerMinutes(session);
  return minutes === null ? null : minutes * secondsInMinute;
}

/**
 * Returns 'none' (the step has no timer), 'waiting' (for the start condition), 'running',
 * 'paused' or 'complete'.
 */
export function getTimerPhase(session, nowMs) {
  if (getTimerMinutes(session) === null) return 'none';
  if (session.timerPausedRemainingSec !== null) return 'paused';
  if (session.timerEndsAt === null) return 'waiting';
  return nowMs < session.timerEndsAt ? 'running' : 'complete';
}

/** Rounds up, so the result is 0 only once the timer is complete. Null if the step has no timer. */
export function getRemainingSec(session, nowMs) {
  if (session.timerEndsAt === null) {
    return session.timerPausedRemainingSec ?? getTimerDurationSec(session);
  }
  return Math.max(0, Math.ceil((session.timerEndsAt - nowMs) / millisecondsInSecond));
}

/**
 * The two-hour rule: an expired session cannot start, resume or restart a timer. A complete timer
 * never expires, because the user can still confirm that it ran without a break.
 */
function isSessionExpired(session, nowMs) {
  return session.idleSince !== null && nowMs - session.idleSince >= MAX_IDLE_MS;
}

/** Returns 'expired' for an expired session, and otherwise the timer phase. */
export function getSessionPhase(session, nowMs) {
  return isSessionExpired(session, nowMs) ? 'expired' : getTimerPhase(session, nowMs);
}

/** Returns whether the session has passed Fill but has no confirmed process. */
export function hasUnprocessedJars({ idleSince, timerStartedAt, processEndedAt }) {
  return (idleSince !== null || timerStartedAt !== null) && processEndedAt === null;
}

export function isAlarmDue(session, nowMs) {
  return (
    getTimerPhase(session, nowMs) === 'complete' &&
    session.alarmDismissedAt === null &&
    nowMs - session.timerEndsAt < ALARM_TIMEOUT_MS
  );
}

/** Returns what must hold while the current timer runs: 'steam', 'pressure', 'boil' or null. */
export function getTimerCondition(session) {
  const conditionsByStepId = {
    vent: 'steam',
    process: session.method === 'pressure' ? 'pressure' : 'boil',
  };
  return conditionsByStepId[getStepId(session)] ?? null;
}

/** Returns whether the vent or process timer that is now waiting has already run once. */
export function isTimerRestart(session) {
  return getStepId(session) === 'vent' ? session.timerStartedAt !== null : session.restartCount > 0;
}
