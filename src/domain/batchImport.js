import { SHORTENED_NOTES_SUFFIX } from './batchQrText';

export function createImportedBatch(payload, batchId) {
  return {
    ...payload.batch,
    id: batchId,
    sessionId: null,
    sealState: payload.seals === null ? 'pending' : 'checked',
    origin: 'imported',
  };
}

function mergeNotes(localNotes, { batch: { notes }, areNotesShortened }) {
  // Notes that an earlier QR code shortened come back without the areNotesShortened flag.
  const isPrefixOfLocalNotes =
    notes.endsWith(SHORTENED_NOTES_SUFFIX) &&
    localNotes.startsWith(notes.slice(0, -SHORTENED_NOTES_SUFFIX.length));
  const isIncomplete = notes === '' || areNotesShortened || isPrefixOfLocalNotes;
  return isIncomplete && localNotes !== '' ? localNotes : notes;
}

/** Returns the changes that Replace makes to `localBatch`. What `payload` lacks is kept. */
export function getReplacementChanges(localBatch, payload) {
  const changes = { ...payload.batch, notes: mergeNotes(localBatch.notes, payload) };
  if (payload.seals !== null) return { ...changes, sealState: 'checked' };
  // Local seal results have one entry per local jar, so they keep their jar count.
  if (localBatch.sealState === 'checked') return { ...changes, jarCount: localBatch.jarCount };
  return changes;
}
