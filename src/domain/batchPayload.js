import {
  batchPayloadSchema,
  PAYLOAD_FORMAT,
  PAYLOAD_VERSION,
  SHARED_BATCH_FIELDS,
} from './batchPayloadSchema';
import { MAX_BATCH_FILE_BYTES } from './limits';

/** `sealResults` has one boolean per jar, and `photos` one `{ id, base64 }` per JPEG. */
export function createBatchPayload({ batch, sealResults = [], photos = [] }) {
  return {
    format: PAYLOAD_FORMAT,
    version: PAYLOAD_VERSION,
    batch: Object.fromEntries(SHARED_BATCH_FIELDS.map((name) => [name, batch[name]])),
    // One digit per jar keeps the QR code small.
    seals: batch.sealState === 'checked' ? sealResults.map(Number).join('') : null,
    areNotesShortened: false,
    photos,
  };
}

/** Returns one boolean per jar, or an empty array while the seal check is pending. */
export function getSealResults(payload) {
  return Array.from(payload.seals ?? '', (digit) => digit === '1');
}

export function countSealedJars(payload) {
  return getSealResults(payload).filter(Boolean).length;
}

export function serializeBatchFile(payload) {
  return `${JSON.stringify(payload, null, 2)}\n`;
}

function toRefusal({ path, received }) {
  const fieldName = path.at(-1) ?? 'format';
  if (fieldName === 'format') return { errorCode: 'unknownFormat' };
  if (fieldName === 'version' && Number.isInteger(received) && received > PAYLOAD_VERSION) {
    return { errorCode: 'newerVersion' };
  }
  if (fieldName === 'jarCount') return { errorCode: 'invalidJarCount' };
  if (path[0] === 'photos' && path.length > 1) return { errorCode: 'invalidPhoto' };
  return { errorCode: 'invalidField', fieldName };
}

/**
 * Parses the text of a batch file or QR code. Returns `{ payload }` or `{ errorCode }`. The code
 * 'invalidField' comes with a `fieldName`.
 */
export function parseBatchPayload(text) {
  if (text.length > MAX_BATCH_FILE_BYTES) return { errorCode: 'tooLarge' };

  let json;
  try {
    // trim() also removes a byte order mark.
    json = JSON.parse(text.trim());
  } catch {
    return { errorCode: text.includes(`"${PAYLOAD_FORMAT}"`) ? 'invalidJson' : 'unknownFormat' };
  }
  const result = batchPayloadSchema.safeParse(json);
  return result.success ? { payload: result.data } : toRefusal(result.error.issues[0]);
}
