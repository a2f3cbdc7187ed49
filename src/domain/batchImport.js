import { SHORTENED_NOTES_SUFFIX } from './batchQrText';
import { MAX_PHOTO_COUNT } from './limits';

export function createImportedBatch(payload, batchId) {
  return {
    ...payload.batch,
    id: batchId,
    sessionId: null,
    sealState: payload.seals === null ? 'pending' : 'checked',
    origin: 'imported',
  };
}

function removeShortenedSuffix(notes) {
  return notes.endsWith(SHORTENED_NOTES_SUFFIX)
    ? notes.slice(0, -SHORTENED_NOTES_SUFFIX.length)
    : notes;
}

function mergeNotes(localNotes, { batch: { notes }, areNotesShortened }) {
  // Notes that an earlier QR code shortened come back without the areNotesShortened flag.
  const isPrefixOfLocalNotes =
    notes.endsWith(SHORTENED_NOTES_SUFFIX) && localNotes.startsWith(removeShortenedSuffix(notes));
  const isIncomplete = notes === '' || areNotesShortened || isPrefixOfLocalNotes;
  return isIncomplete && localNotes !== '' ? localNotes : notes;
}

/** Returns whether Replace would drop text from `localNotes`. */
export function wouldDropLocalNotes(localNotes, payload) {
  return !mergeNotes(localNotes, payload).includes(removeShortenedSuffix(localNotes));
}

/** Returns the changes that Replace makes to `localBatch`. What `payload` lacks is kept. */
export function getReplacementChanges(localBatch, payload) {
  const changes = {
    ...payload.batch,
    lot: payload.batch.lot || localBatch.lot,
    notes: mergeNotes(localBatch.notes, payload),
  };
  if (payload.seals !== null) return { ...changes, sealState: 'checked' };
  // Local seal results have one entry per local jar, so they keep their jar count.
  if (localBatch.sealState === 'checked') return { ...changes, jarCount: localBatch.jarCount };
  return changes;
}

/**
 * Returns the photos of `payload` to add after `localPhotos`, which are always kept.
 * `hasExcessPhotos` is true if MAX_PHOTO_COUNT leaves out a new one.
 */
export function selectPhotosToAdd(localPhotos, payload) {
  const localIds = localPhotos.map((photo) => photo.id);
  const newPhotos = payload.photos.filter((photo) => !localIds.includes(photo.id));
  const freeSlotCount = Math.max(0, MAX_PHOTO_COUNT - localPhotos.length);
  return {
    photos: newPhotos.slice(0, freeSlotCount),
    hasExcessPhotos: newPhotos.length > freeSlotCount,
  };
}
