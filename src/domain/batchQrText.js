// Notes are shortened to the target. Only a long name or lot in a non-Latin script exceeds it.
export const TARGET_QR_BYTES = 700;
export const MAX_QR_BYTES = 1200;
export const SHORTENED_NOTES_SUFFIX = '…';

// Scanners guess the character encoding of a QR code, and ASCII reads the same in all of them.
function serializeAsciiJson(value) {
  return JSON.stringify(value).replace(
    /[\u007f-\uffff]/g,
    (codeUnit) => `\\u${codeUnit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}

function serializeWithNotes(payload, notes, areNotesShortened) {
  const batch = { ...payload.batch, notes };
  return serializeAsciiJson({ ...payload, batch, areNotesShortened, photos: [] });
}

function serializeWithShortenedNotes(payload) {
  let text = serializeWithNotes(payload, '', true);
  let notesPrefix = '';
  for (const character of payload.batch.notes) {
    notesPrefix += character;
    const longerText = serializeWithNotes(payload, notesPrefix + SHORTENED_NOTES_SUFFIX, true);
    if (longerText.length > TARGET_QR_BYTES) break;
    text = longerText;
  }
  return text;
}

/** Returns `{ text, areNotesShortened }`, or null if the code would be too dense to scan. */
export function createBatchQrText(payload) {
  const { notes } = payload.batch;
  const fullText = serializeWithNotes(payload, notes, false);
  const areNotesShortened = notes !== '' && fullText.length > TARGET_QR_BYTES;
  const text = areNotesShortened ? serializeWithShortenedNotes(payload) : fullText;
  return text.length > MAX_QR_BYTES ? null : { text, areNotesShortened };
}
