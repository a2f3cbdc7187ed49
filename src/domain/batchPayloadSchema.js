// Metro does not tree-shake, and zod's other entry points import all of its locales.
import { z } from 'zod/v3';
import { GAUGES } from './gauges';
import { JAR_SIZES } from './jarSizes';
import {
  countCharacters,
  MAX_ALTITUDE_FT,
  MAX_BATCH_NAME_LENGTH,
  MAX_JAR_COUNT,
  MAX_LOT_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_PHOTO_COUNT,
  MIN_JAR_COUNT,
} from './limits';

const MIN_DATE = '1900-01-01';
const MAX_DATE = '2199-12-31';
// Any plausible count, time in minutes or pressure in psi has at most three digits.
const MAX_PROCESS_VALUE = 999;

const createIntegerSchema = (min, max) => z.number().int().min(min).max(max);

// SQLite ends a string at U+0000.
const createTextSchema = (maxLength) =>
  z.string().refine((text) => countCharacters(text) <= maxLength && !text.includes('\0'));

const idSchema = z.string().regex(/^[\w-]{1,40}$/);
const instantSchema = createIntegerSchema(Date.parse(MIN_DATE), Date.parse(MAX_DATE));

const batchSchema = z.object({
  id: idSchema,
  // In another letter case the id would match no recipe, and the process would not be compared.
  recipeId: idSchema.toLowerCase().nullable(),
  name: createTextSchema(MAX_BATCH_NAME_LENGTH).refine((name) => name.trim() !== ''),
  date: z
    .string()
    .date()
    .refine((date) => date >= MIN_DATE && date <= MAX_DATE),
  pack: z.enum(['hot', 'raw']).nullable(),
  jarSize: z.enum(JAR_SIZES).nullable(),
  jarCount: createIntegerSchema(MIN_JAR_COUNT, MAX_JAR_COUNT),
  altitudeFt: createIntegerSchema(0, MAX_ALTITUDE_FT).nullable(),
  gauge: z.enum(GAUGES).nullable(),
  method: z.enum(['waterBath', 'pressure']).nullable(),
  processMinutes: createIntegerSchema(1, MAX_PROCESS_VALUE).nullable(),
  psi: z.number().positive().max(MAX_PROCESS_VALUE).nullable(),
  restartCount: createIntegerSchema(0, MAX_PROCESS_VALUE),
  processEndedAt: instantSchema.nullable(),
  finishedAt: instantSchema,
  lot: createTextSchema(MAX_LOT_LENGTH),
  notes: createTextSchema(MAX_NOTES_LENGTH),
});

// "/9j/" encodes FF D8 FF, the start of every JPEG. zod's base64() can overflow the regular
// expression stack on megabytes of input; a search for one invalid character cannot.
const jpegBase64Schema = z
  .string()
  .startsWith('/9j/')
  .refine((base64) => base64.length % 4 === 0 && !/[^A-Za-z0-9+/=]/.test(base64));

// Import encodes each photo again, so only its id identifies it on both phones.
const photoSchema = z.object({ id: idSchema, base64: jpegBase64Schema });

const REQUIRED_FIELDS_BY_METHOD = {
  waterBath: ['altitudeFt', 'processMinutes'],
  pressure: ['altitudeFt', 'processMinutes', 'gauge', 'psi'],
};

function validateConsistency({ batch, seals }, context) {
  if (seals !== null && seals.length !== batch.jarCount) {
    context.addIssue({ code: 'custom', path: ['seals'] });
  }
  for (const fieldName of REQUIRED_FIELDS_BY_METHOD[batch.method] ?? []) {
    if (batch[fieldName] === null) context.addIssue({ code: 'custom', path: ['batch', fieldName] });
  }
}

export const SHARED_BATCH_FIELDS = Object.keys(batchSchema.shape);
export const PAYLOAD_FORMAT = 'canning-batch';
export const PAYLOAD_VERSION = 1;

/** The contents of a batch file or QR code. Unknown keys are dropped. See docs/sharing.md. */
export const batchPayloadSchema = z
  .object({
    format: z.literal(PAYLOAD_FORMAT),
    version: z.literal(PAYLOAD_VERSION),
    batch: batchSchema,
    seals: z
      .string()
      .refine((seals) => !/[^01]/.test(seals))
      .nullable(),
    areNotesShortened: z.boolean(),
    photos: z.array(photoSchema).max(MAX_PHOTO_COUNT),
  })
  .superRefine(validateConsistency);
