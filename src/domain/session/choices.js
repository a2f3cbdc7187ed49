import { MAX_JAR_COUNT, MIN_JAR_COUNT } from '../limits';
import { getJarSizes, getMethod, getProcessSchedule } from '../processSchedule';

const DEFAULT_JAR_COUNT = 7;

/** Returns the result of `getProcessSchedule` for the session's own answers. */
export function getSessionSchedule(session, recipe) {
  const { pack, jarSize, altitudeFt, gauge, dialErrorPsi } = session;
  return getProcessSchedule({ recipe, pack, jarSize, altitudeFt, gauge, dialErrorPsi });
}

export function assertJarCount(jarCount) {
  if (!Number.isInteger(jarCount) || jarCount < MIN_JAR_COUNT || jarCount > MAX_JAR_COUNT) {
    throw new RangeError(`jarCount must be ${MIN_JAR_COUNT} to ${MAX_JAR_COUNT}, got ${jarCount}`);
  }
}

/** Returns the jar sizes that are tested for `pack`, or for any pack while `pack` is null. */
export function getOfferedJarSizes(recipe, pack) {
  return pack === null ? recipe.jarSizes : getJarSizes(recipe, pack);
}

function resolvePack(recipe, pack) {
  if (recipe.packs.length === 1) return recipe.packs[0];
  return recipe.packs.includes(pack) ? pack : null;
}

/**
 * Returns `session` with `choices` applied and its schedule looked up again. A pack or jar size
 * with no tested time becomes null, and so do the minutes and the pressure after any refusal.
 */
export function applyChoices(session, choices, recipe) {
  const getChoice = (name) => choices[name] ?? session[name];
  const pack = resolvePack(recipe, getChoice('pack'));
  const jarSizes = getOfferedJarSizes(recipe, pack);
  assertJarCount(getChoice('jarCount'));

  const answers = {
    pack,
    jarSize: jarSizes.includes(getChoice('jarSize')) ? getChoice('jarSize') : null,
    jarCount: getChoice('jarCount'),
    altitudeFt: getChoice('altitudeFt'),
    gauge: session.method === 'pressure' ? getChoice('gauge') : null,
    dialErrorPsi: getChoice('dialErrorPsi'),
  };
  const { processMinutes = null, psi = null } = getSessionSchedule(answers, recipe);
  return { ...session, ...answers, processMinutes, psi };
}

/** Copies the altitude and gauge from `settings`; later changes there do not reach the session. */
export function createSession({ id, recipe, settings, choices = {}, nowMs }) {
  const session = {
    id,
    recipeId: recipe.id,
    method: getMethod(recipe),
    pack: null,
    jarSize: null,
    jarCount: DEFAULT_JAR_COUNT,
    altitudeFt: settings.altitudeFt,
    gauge: settings.gauge,
    dialErrorPsi: settings.dialErrorPsi,
    stepIndex: 0,
    checklist: {},
    state: 'active',
    timerStartedAt: null,
    timerEndsAt: null,
    timerPausedRemainingSec: null,
    idleSince: null,
    alarmDismissedAt: null,
    notificationId: null,
    processEndedAt: null,
    lot: null,
    restartCount: 0,
    startedAt: nowMs,
  };
  return applyChoices(session, choices, recipe);
}
