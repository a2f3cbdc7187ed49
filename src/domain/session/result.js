import { toCalendarDate } from '../calendarDate';
import { MAX_IDLE_MS } from './timer';

/** A batch is dated by the end of its process, however late the session is finished. */
export function getBatchDate(session) {
  return toCalendarDate(session.processEndedAt);
}

/** Returns a lot such as 270814-2, given the lots of the batches that already have `date`. */
export function proposeLot(date, existingLots) {
  const prefix = date.slice(2).replaceAll('-', '');
  let loadNumber = existingLots.length + 1;
  while (existingLots.includes(`${prefix}-${loadNumber}`)) loadNumber += 1;
  return `${prefix}-${loadNumber}`;
}

export function createSessionBatch({ id, session, name, nowMs }) {
  return {
    id,
    sessionId: session.id,
    recipeId: session.recipeId,
    name,
    date: getBatchDate(session),
    pack: session.pack,
    jarSize: session.jarSize,
    jarCount: session.jarCount,
    altitudeFt: session.altitudeFt,
    gauge: session.gauge,
    method: session.method,
    processMinutes: session.processMinutes,
    psi: session.psi,
    restartCount: session.restartCount,
    sealState: 'pending',
    processEndedAt: session.processEndedAt,
    finishedAt: Math.min(nowMs, session.processEndedAt + MAX_IDLE_MS),
    origin: 'local',
    lot: session.lot,
    notes: '',
  };
}
