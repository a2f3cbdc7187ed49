import { deleteBatch, getBatch, insertBatch, updateBatch } from '../../src/storage/batchRepository';
import { listJarSeals, saveJarSeals } from '../../src/storage/jarSealRepository';
import { getPantryItem, insertPantryItem } from '../../src/storage/pantryItemRepository';
import { insertPhoto, listPhotos } from '../../src/storage/photoRepository';
import { getActiveSession, insertSession } from '../../src/storage/sessionRepository';
import { getSettings, saveSettings } from '../../src/storage/settingsRepository';
import { createServiceContext } from '../support/createServiceContext';
import { buildBatch, buildPantryItem, buildSession, buildSettings } from '../support/records';

const PHOTO = { id: 'photo-1', batchId: 'batch-1', fileUri: 'a.jpg', createdAt: 1 };

let database;

/** Runs a repository function in its own transaction. */
const runQuery = (query, ...args) => database.write((connection) => query(connection, ...args));

beforeEach(async () => {
  ({ database } = await createServiceContext());
});

describe('round trips', () => {
  test('returns settings with real booleans', async () => {
    const settings = buildSettings({ isLocationDenied: true });
    await runQuery(saveSettings, settings);
    expect(await runQuery(getSettings)).toEqual(settings);
  });

  test('returns the checklist of a session as an object', async () => {
    const session = buildSession({ checklist: { rack: true, lids: false } });
    await runQuery(insertSession, session);
    expect(await runQuery(getActiveSession)).toEqual(session);
  });

  test('returns sealed, unsealed and unmarked jars in order', async () => {
    await runQuery(insertBatch, buildBatch());
    await runQuery(saveJarSeals, 'batch-1', [true, false, null]);
    const jarSeals = await runQuery(listJarSeals, 'batch-1');
    expect(jarSeals.map((jarSeal) => jarSeal.sealed)).toEqual([true, false, null]);
  });

  test.each([
    ['SQL', "'); DROP TABLE batch; --"],
    ['2,000 emoji', '🍑'.repeat(2000)],
    ['line breaks and other scripts', 'Персики\r\n桃\nخوخ'],
  ])('stores notes of %s unchanged', async (_, notes) => {
    await runQuery(insertBatch, buildBatch({ notes }));
    expect((await runQuery(getBatch, 'batch-1')).notes).toBe(notes);
  });
});

describe('constraints', () => {
  test.each([
    ['jarCount', 1.5],
    ['name', ''],
    ['date', '8/14/2027'],
    ['jarSize', 'gallon'],
  ])('refuses a batch with an invalid %s', async (column, value) => {
    await expect(runQuery(insertBatch, buildBatch({ [column]: value }))).rejects.toThrow(column);
  });

  test('refuses a field that has no column, so that no value is dropped', async () => {
    await runQuery(insertBatch, buildBatch());
    await expect(runQuery(updateBatch, 'batch-1', { note: 'x' })).rejects.toThrow(
      'no column named note',
    );
  });

  test('refuses a second active session', async () => {
    await runQuery(insertSession, buildSession());
    await expect(runQuery(insertSession, buildSession({ id: 'other' }))).rejects.toThrow('UNIQUE');
  });

  test('refuses a second batch for one session', async () => {
    await runQuery(insertSession, buildSession());
    await runQuery(insertBatch, buildBatch({ sessionId: 'session-1' }));
    const secondBatch = buildBatch({ id: 'other', sessionId: 'session-1' });
    await expect(runQuery(insertBatch, secondBatch)).rejects.toThrow('UNIQUE');
  });

  test('refuses a second pantry item for one batch', async () => {
    await runQuery(insertBatch, buildBatch());
    await runQuery(insertPantryItem, buildPantryItem({ batchId: 'batch-1' }));
    const secondItem = buildPantryItem({ id: 'other', batchId: 'batch-1' });
    await expect(runQuery(insertPantryItem, secondItem)).rejects.toThrow('UNIQUE');
  });

  test('refuses a photo without a batch', async () => {
    await expect(runQuery(insertPhoto, PHOTO)).rejects.toThrow('FOREIGN KEY');
  });

  test('refuses a photo path outside the photo directory', async () => {
    await runQuery(insertBatch, buildBatch());
    await expect(runQuery(insertPhoto, { ...PHOTO, fileUri: '../x' })).rejects.toThrow('fileUri');
  });
});

describe('deleting a batch', () => {
  beforeEach(async () => {
    await runQuery(insertBatch, buildBatch());
    await runQuery(saveJarSeals, 'batch-1', [true]);
    await runQuery(insertPhoto, PHOTO);
    await runQuery(insertPantryItem, buildPantryItem({ batchId: 'batch-1' }));
    await runQuery(deleteBatch, 'batch-1');
  });

  test('deletes its seal and photo rows', async () => {
    expect(await runQuery(listJarSeals, 'batch-1')).toEqual([]);
    expect(await runQuery(listPhotos, 'batch-1')).toEqual([]);
  });

  test('keeps its pantry item without a batchId', async () => {
    expect(await runQuery(getPantryItem, 'pantry-item-1')).toMatchObject({
      batchId: null,
      jarsLeft: 7,
    });
  });
});
