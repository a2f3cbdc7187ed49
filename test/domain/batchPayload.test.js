import * as fc from 'fast-check';
import { parseBatchPayload } from '../../src/domain/batchPayload';
import { MAX_BATCH_FILE_BYTES } from '../../src/domain/limits';
import batchFile from '../fixtures/batch-v1.json';

const serializeWith = (changes) => JSON.stringify({ ...batchFile, ...changes });
const serializeWithBatch = (changes) =>
  serializeWith({ batch: { ...batchFile.batch, ...changes } });
const serializeWithPhoto = (base64) => serializeWith({ photos: [{ id: 'photo-1', base64 }] });

describe('parseBatchPayload', () => {
  test.each([
    ['no changes', JSON.stringify(batchFile)],
    ['a byte order mark', `\ufeff${JSON.stringify(batchFile)}`],
    ['CRLF line endings', JSON.stringify(batchFile, null, 2).replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(batchFile, null, '\t')],
    ['a capitalized recipeId', serializeWithBatch({ recipeId: 'Peaches' })],
    ['unknown keys', serializeWithBatch({ origin: 'local', sessionId: 'session-1' })],
  ])('reads a version 1 file with %s', (_, text) => {
    expect(parseBatchPayload(text)).toEqual({ payload: batchFile });
  });

  test.each([
    ['a Wi-Fi code', 'WIFI:T:WPA;S:Kitchen;P:secret;;', 'unknownFormat'],
    ['a URL', 'https://example.com/canning-batch', 'unknownFormat'],
    ['a product barcode', '4006381333931', 'unknownFormat'],
    ['empty text', '', 'unknownFormat'],
    ['null', 'null', 'unknownFormat'],
    ['another format', serializeWith({ format: 'recipe', version: 2 }), 'unknownFormat'],
    ['truncated JSON', JSON.stringify(batchFile).slice(0, 200), 'invalidJson'],
    ['version 2', serializeWith({ version: 2, batch: 'changed' }), 'newerVersion'],
    ['31 jars', serializeWithBatch({ jarCount: 31 }), 'invalidJarCount'],
    ['0 jars', serializeWithBatch({ jarCount: 0 }), 'invalidJarCount'],
    ['a photo that is not a JPEG', serializeWithPhoto(btoa('<svg/>')), 'invalidPhoto'],
    ['a photo that is not base64', serializeWithPhoto('/9j/../a'), 'invalidPhoto'],
  ])('refuses %s', (_, text, errorCode) => {
    expect(parseBatchPayload(text)).toEqual({ errorCode });
  });

  test.each([
    ['id', '../../jarful.db'],
    ['name', '   '],
    ['name', 'a'.repeat(61)],
    ['name', '\0Peaches'],
    ['date', '2027-02-30'],
    ['date', '08/09/2027'],
    ['date', '9999-12-31'],
    ['jarSize', 'gallon'],
    ['altitudeFt', 10_001],
    ['processMinutes', null],
    ['finishedAt', 9e15],
    ['lot', 'a'.repeat(21)],
    ['notes', undefined],
  ])('names the field when %s is %p', (fieldName, value) => {
    const result = parseBatchPayload(serializeWithBatch({ [fieldName]: value }));
    expect(result).toEqual({ errorCode: 'invalidField', fieldName });
  });

  test('refuses a pressure without its gauge', () => {
    const text = serializeWithBatch({ method: 'pressure', psi: 11 });
    expect(parseBatchPayload(text).fieldName).toBe('gauge');
  });

  test('refuses seal results for another number of jars', () => {
    expect(parseBatchPayload(serializeWith({ seals: '11' })).fieldName).toBe('seals');
  });

  test('refuses seven photos', () => {
    const photos = Array(7).fill(batchFile.photos[0]);
    expect(parseBatchPayload(serializeWith({ photos })).fieldName).toBe('photos');
  });

  test('refuses text over the size limit', () => {
    const text = JSON.stringify(batchFile).padEnd(MAX_BATCH_FILE_BYTES + 1);
    expect(parseBatchPayload(text)).toEqual({ errorCode: 'tooLarge' });
  });

  test('accepts a photo of 12 MB', () => {
    const text = serializeWithPhoto('/9j/'.padEnd(16_000_000, 'A'));
    expect(parseBatchPayload(text).errorCode).toBeUndefined();
  });

  test('counts an emoji as one character', () => {
    const notes = '🍑'.repeat(2000);
    expect(parseBatchPayload(serializeWithBatch({ notes })).payload.batch.notes).toBe(notes);
  });

  test('returns a result for any JSON value in any field', () => {
    const fieldNames = [...Object.keys(batchFile), ...Object.keys(batchFile.batch)];
    const property = fc.property(fc.constantFrom(...fieldNames), fc.jsonValue(), (name, value) => {
      const serialize = name in batchFile ? serializeWith : serializeWithBatch;
      const { payload, errorCode } = parseBatchPayload(serialize({ [name]: value }));
      expect(payload ?? errorCode).toBeDefined();
    });
    fc.assert(property, { seed: 5, numRuns: 1000 });
  });
});
