import { addDays } from 'date-fns/addDays';
import { parseISO } from 'date-fns/parseISO';

/**
 * Returns the record of a batch that was canned without a session. Its process fields are null,
 * because the app cannot know how it was processed. `finishedAt` is the latest possible time.
 */
export function createPastBatch({ id, recipeId, name, date, jarSize, jarCount }, nowMs) {
  return {
    id,
    sessionId: null,
    recipeId,
    name: name.trim(),
    date,
    pack: null,
    jarSize,
    jarCount,
    altitudeFt: null,
    gauge: null,
    method: null,
    processMinutes: null,
    psi: null,
    restartCount: 0,
    sealState: 'pending',
    processEndedAt: null,
    finishedAt: Math.min(nowMs, addDays(parseISO(date), 1).getTime()),
    origin: 'local',
    lot: '',
    notes: '',
  };
}
