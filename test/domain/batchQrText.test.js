import { parseBatchPayload } from '../../src/domain/batchPayload';
import { createBatchQrText, MAX_QR_BYTES, TARGET_QR_BYTES } from '../../src/domain/batchQrText';
import batchFile from '../fixtures/batch-v1.json';

const createQrCode = (changes) =>
  createBatchQrText({ ...batchFile, batch: { ...batchFile.batch, ...changes } });
const readQrPayload = (changes) => parseBatchPayload(createQrCode(changes).text).payload;

describe('createBatchQrText', () => {
  test('carries everything but the photos', () => {
    expect(readQrPayload()).toEqual({ ...batchFile, photos: [] });
  });

  test('writes printable ASCII only', () => {
    expect(createQrCode({ name: '桃のシロップ漬け 🍑' }).text).toMatch(/^[ -~]+$/);
  });

  test.each(['a', 'ж', '桃', '🍑', '"'])(
    'fits 2,000 times %s into the target size',
    (character) => {
      const { text } = createQrCode({ notes: character.repeat(2000) });
      expect(text.length).toBeLessThanOrEqual(TARGET_QR_BYTES);
    },
  );

  test('shortens notes between code points', () => {
    expect(readQrPayload({ notes: '🍑'.repeat(2000) }).batch.notes).toMatch(/^🍑+…$/u);
  });

  test('marks shortened notes in the payload', () => {
    expect(readQrPayload({ notes: 'a'.repeat(2000) }).areNotesShortened).toBe(true);
  });

  test('fits the longest Japanese name, lot and notes into the maximum size', () => {
    const batch = { name: '桃'.repeat(60), lot: '桃'.repeat(20), notes: '桃'.repeat(2000) };
    expect(createQrCode(batch).text.length).toBeLessThanOrEqual(MAX_QR_BYTES);
  });

  test('returns null when the name and lot alone exceed the maximum size', () => {
    expect(createQrCode({ name: '🍑'.repeat(60), lot: '🍑'.repeat(20) })).toBeNull();
  });
});
