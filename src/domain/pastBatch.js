import { parseISO } from 'date-fns/parseISO';

/**
 * Returns the record of a batch that was canned without a session. Its process fields are null,
 * because the app cannot know how it was processed. It counts from the start of `date`.
 */
export function createPastBatch({ id, recipeId, name, date, jarSize, jarCount }) {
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
    finishedAt: parseISO(date).getTime(),
    origin: 'local',
    lot: '',
    notes: '',
  };
}
