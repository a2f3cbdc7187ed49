import JSZip from 'jszip';
import { randomBytes } from 'node:crypto';
import { restoreBackup } from '../../../src/services/backup/restoreBackup';
import { deleteOrphanedPhotos } from '../../../src/services/orphanedPhotos';
import { addPhotos } from '../../../src/services/photos';
import { loadSettings } from '../../../src/services/settings';
import { deleteBatch } from '../../../src/storage/batchRepository';
import { getActiveSession, insertSession } from '../../../src/storage/sessionRepository';
import { writeCacheFile } from '../../fakes/files';
import {
  createBackupBytes,
  editArchive,
  editArchivedDatabase,
  readBackupContent,
  restoreBackupBytes,
} from '../../support/backups';
import { createServiceContext } from '../../support/createServiceContext';
import { createFaultyPlatform, runTrialForEachOperation } from '../../support/faultInjection';
import { buildSession } from '../../support/records';
import {
  createSeededContext,
  listPhotoFileNames,
  readStoredData,
  seedBatchWithPhotos,
} from '../../support/storedData';

let source;
let sourceData;
let backupBytes;
let target;

beforeEach(async () => {
  source = await createSeededContext(['Peaches', 'Salsa'], { altitudeFt: 5280 });
  sourceData = await readStoredData(source);
  backupBytes = await createBackupBytes(source);
  target = await createSeededContext(['Carrots']);
});

test('replaces all rows and photos', async () => {
  await restoreBackupBytes(target, backupBytes);
  expect(await readStoredData(target)).toEqual(sourceData);
});

test('restores a photo that spans many chunks and contains zip signatures', async () => {
  const bytes = Buffer.concat([randomBytes(150_000), backupBytes, randomBytes(50_000)]);
  const sourceUris = [await writeCacheFile(source.platform.files, 'jpg', bytes)];
  await addPhotos(source, { batchId: 'Salsa', sourceUris });
  await restoreBackupBytes(target, await createBackupBytes(source));
  expect((await readStoredData(target)).photos.at(-1).base64).toBe(bytes.toString('base64'));
});

test('deletes the photo files of the replaced data', async () => {
  await restoreBackupBytes(target, backupBytes);
  expect(await listPhotoFileNames(target)).toHaveLength(4);
});

test('notifies write listeners', async () => {
  const listener = jest.fn();
  target.database.subscribeToWrites(listener);
  await restoreBackupBytes(target, backupBytes);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reports progress photo by photo', async () => {
  const onProgress = jest.fn();
  const { backup } = await readBackupContent(target, backupBytes);
  await restoreBackup(target, { backup, onProgress });
  expect(onProgress.mock.calls.map(([progress]) => progress.completedCount)).toEqual([
    0, 1, 2, 3, 4,
  ]);
});

test('asks for the altitude to be confirmed', async () => {
  await restoreBackupBytes(target, backupBytes);
  expect((await loadSettings(target)).needsAltitudeConfirmation).toBe(true);
});

test('does not resume a session that was active in the backup', async () => {
  const session = buildSession({ stepIndex: 4, timerEndsAt: source.platform.clock.getNowMs() });
  await source.database.write((connection) => insertSession(connection, session));
  await restoreBackupBytes(target, await createBackupBytes(source));
  expect(await target.database.read(getActiveSession)).toBeNull();
});

test("discards the other phone's notification ids", async () => {
  const sql = "UPDATE pantryItem SET reminderNotificationId = 'stale'";
  await restoreBackupBytes(target, await editArchivedDatabase(backupBytes, sql));
  const { pantryItems } = await readStoredData(target);
  expect(pantryItems.map((item) => item.reminderNotificationId)).toEqual([null, null]);
});

test('still cascades deletions afterwards', async () => {
  await restoreBackupBytes(target, backupBytes);
  await target.database.write((connection) => deleteBatch(connection, 'Salsa'));
  expect((await readStoredData(target)).photos).toHaveLength(2);
});

test("keeps this phone's files of photos that the backup left out", async () => {
  await restoreBackupBytes(target, backupBytes);
  await restoreBackupBytes(target, await editArchive(backupBytes, (zip) => zip.remove('photos')));
  expect(await readStoredData(target)).toEqual(sourceData);
});

test('keeps the extracted photos from a concurrent orphan deletion', async () => {
  const deletions = [];
  const { backup } = await readBackupContent(target, backupBytes);
  await restoreBackup(target, {
    backup,
    onProgress: () => deletions.push(deleteOrphanedPhotos(target)),
  });
  await Promise.all(deletions);
  expect(await readStoredData(target)).toEqual(sourceData);
});

describe('a backup that was zipped again on a computer', () => {
  async function zipAgain(renameEntry, extraEntryNames) {
    const zip = new JSZip();
    for (const entry of Object.values((await JSZip.loadAsync(backupBytes)).files)) {
      zip.file(renameEntry(entry.name), await entry.async('uint8array'));
    }
    for (const entryName of extraEntryNames) zip.file(entryName, 'metadata');
    return zip.generateAsync({ type: 'uint8array', compression: 'DEFLATE', streamFiles: true });
  }

  test('restores deflated, inside a directory, with __MACOSX entries', async () => {
    const bytes = await zipAgain(
      (name) => `Mes bocaux d'été/${name}`,
      ["__MACOSX/Mes bocaux d'été/._manifest.json", "Mes bocaux d'été/photos/.DS_Store"],
    );
    await restoreBackupBytes(target, bytes);
    expect(await readStoredData(target)).toEqual(sourceData);
  });

  test('restores with backslashes and Thumbs.db', async () => {
    const bytes = await zipAgain(
      (name) => `backup\\${name.replace('/', '\\')}`,
      ['backup\\photos\\Thumbs.db'],
    );
    await restoreBackupBytes(target, bytes);
    expect(await readStoredData(target)).toEqual(sourceData);
  });

  test('restores a database that a desktop tool left in WAL mode', async () => {
    const bytes = await editArchive(backupBytes, async (zip) => {
      const databaseBytes = await zip.file('jarful.db').async('uint8array');
      zip.file('jarful.db', databaseBytes.fill(2, 18, 20));
    });
    await restoreBackupBytes(target, bytes);
    expect(await readStoredData(target)).toEqual(sourceData);
  });
});

test.each([
  ['an error', false],
  ['a crash', true],
])('leaves all the old data or all the new after %s at each operation', async (_, isCrash) => {
  const { operationCount } = await runTrialForEachOperation(async (operationIndex) => {
    const { platform, runWithFault } = createFaultyPlatform();
    const context = await createServiceContext({ platform });
    await seedBatchWithPhotos(context, 'Carrots');
    const oldData = await readStoredData(context);

    const trial = await runWithFault({ operationIndex, isCrash }, () =>
      restoreBackupBytes(context, backupBytes),
    );
    const restartedContext = await createServiceContext({ platform });
    await deleteOrphanedPhotos(restartedContext);

    const expectedData = trial.hasSucceeded ? sourceData : oldData;
    expect(await readStoredData(restartedContext)).toEqual(expectedData);
    expect(await listPhotoFileNames(restartedContext)).toHaveLength(expectedData.photos.length);
    return trial;
  });
  expect(operationCount).toBeGreaterThan(30);
});
