import { getRecipe } from '../content';
import { createSession } from '../domain/session/choices';
import { reduceSession } from '../domain/session/reducer';
import { createSessionBatch, getBatchDate, proposeLot } from '../domain/session/result';
import { getStepId } from '../domain/session/steps';
import { insertBatch } from '../storage/batchRepository';
import { saveJarSeals } from '../storage/jarSealRepository';
import {
  getActiveSession,
  getSession,
  getSessionBatchId,
  insertSession,
  listLotsByDate,
  updateSession,
} from '../storage/sessionRepository';
import { getSettings, saveSettings } from '../storage/settingsRepository';

// The resulting steps at which an action makes the gauge answers final. Abandon is the only way
// out of the equipment step for a dial that must be replaced.
const GAUGE_SAVING_STEP_IDS = { goForward: ['equipment', 'fill'], abandon: ['equipment'] };

/** Reduces the stored row, not the caller's copy, so a repeated or stale action changes nothing. */
async function reduceStoredSession(connection, { sessionId, action, nowMs }) {
  const session = await getSession(connection, sessionId);
  if (!session) throw new Error(`No session has the id ${sessionId}`);
  const next = reduceSession(session, action, { recipe: getRecipe(session.recipeId), nowMs });
  if (next !== session) await updateSession(connection, sessionId, next);
  return next;
}

/** Never replaces a stored gauge or lowers a stored dial error: the canner may be borrowed. */
async function saveGaugeDefaults(connection, session) {
  const settings = await getSettings(connection);
  const dialErrorPsi =
    settings.dialErrorPsi === 0
      ? session.dialErrorPsi
      : Math.max(settings.dialErrorPsi, session.dialErrorPsi);
  await saveSettings(connection, {
    ...settings,
    gauge: settings.gauge ?? session.gauge,
    dialErrorPsi: session.gauge === 'dial' ? dialErrorPsi : settings.dialErrorPsi,
  });
}

async function saveProposedLot(connection, session) {
  const date = getBatchDate(session);
  const lot = proposeLot(date, await listLotsByDate(connection, date));
  await updateSession(connection, session.id, { lot });
}

/** False for a session from the backup of a later version that has more recipes. */
const hasKnownRecipe = (session) => getRecipe(session.recipeId) !== undefined;

/** Resolves with the active session, or null. */
export async function loadActiveSession({ database }) {
  const session = await database.read(getActiveSession);
  return session && hasKnownRecipe(session) ? session : null;
}

/**
 * Starts a session and resolves with it. If one is already active, it resolves with that one,
 * unless its id is `replacedSessionId`: then it is abandoned in the same transaction.
 */
export function startSession({ database, platform }, { recipeId, choices, replacedSessionId }) {
  return database.write(async (connection) => {
    const nowMs = platform.clock.getNowMs();
    const activeSession = await getActiveSession(connection);
    if (activeSession) {
      if (activeSession.id !== replacedSessionId && hasKnownRecipe(activeSession)) {
        return activeSession;
      }
      const action = { type: 'abandon' };
      await reduceStoredSession(connection, { sessionId: activeSession.id, action, nowMs });
    }

    const session = createSession({
      id: platform.ids.createUuid(),
      recipe: getRecipe(recipeId),
      settings: await getSettings(connection),
      choices,
      nowMs,
    });
    await insertSession(connection, session);
    return session;
  });
}

/** Applies any `reduceSession` action except 'finish', which is `finishSession`. */
export function applySessionAction({ database, platform }, { sessionId, action }) {
  return database.write(async (connection) => {
    const nowMs = platform.clock.getNowMs();
    const session = await reduceStoredSession(connection, { sessionId, action, nowMs });
    const stepId = getStepId(session);
    if (GAUGE_SAVING_STEP_IDS[action.type]?.includes(stepId)) {
      await saveGaugeDefaults(connection, session);
    }
    if (stepId === 'finish' && session.lot === null) await saveProposedLot(connection, session);
  });
}

export function abandonSession(serviceContext, { sessionId }) {
  return applySessionAction(serviceContext, { sessionId, action: { type: 'abandon' } });
}

/** Creates the batch, called `name`, and resolves with its id. A repeated call gives the same id. */
export function finishSession({ database, platform }, { sessionId, name, jarCount, lot }) {
  return database.write(async (connection) => {
    const existingBatchId = await getSessionBatchId(connection, sessionId);
    if (existingBatchId) return existingBatchId;

    const nowMs = platform.clock.getNowMs();
    const action = { type: 'finish', jarCount, lot };
    const session = await reduceStoredSession(connection, { sessionId, action, nowMs });
    if (session.state !== 'finished') {
      throw new Error(`Session ${sessionId} is ${session.state} on step ${getStepId(session)}`);
    }

    const batch = createSessionBatch({ id: platform.ids.createUuid(), session, name, nowMs });
    await insertBatch(connection, batch);
    await saveJarSeals(connection, batch.id, Array(batch.jarCount).fill(null));
    return batch.id;
  });
}
