import { exportDatabaseFile, recoverFromBackup } from '../../../src/services/backup/recovery';
import { openAppDatabase } from '../../../src/services/database';
import { cleanUpFiles } from '../../../src/services/startup';
import { DATABASE_NAME } from '../../../src/storage/database';
import { createBackupBytes, readBackupContent, restoreBackupBytes } from '../../support/backups';
import { createServiceContext } from '../../support/createServiceContext';
import { createFaultyPlatform, runTrialForEachOperation } from '../../support/faultInjection';
import {
  createSeededContext,
  listPhotoFileNames,
  readStoredData,
  seedBatchWithPhotos,
} from '../../support/storedData';

const CORRUPT_BYTES = new Uint8Array(1024).fill(7);

let sourceData;
let backupBytes;

/** Creates a platform with two photo files and a corrupt database. */
async function setUpCorruptDatabase() {
  const { platform, runWithFault } = createFaultyPlatform();
  await seedBatchWithPhotos(await createServiceContext({ platform }), 'Carrots');
  platform.sqlite.setDatabaseBytes(DATABASE_NAME, CORRUPT_BYTES);
  const { backup } = await readBackupContent({ platform }, backupBytes);
  return {
    platform,
    runWithFault,
    oldFileNames: await listPhotoFileNames({ platform }),
    runRecovery: () => recoverFromBackup({ platform }, { backup }),
  };
}

async function hasCorruptFile({ sqlite }) {
  const contents = await Promise.all(sqlite.listDatabaseNames().map(sqlite.getDatabaseBytes));
  return contents.some((bytes) => Buffer.compare(bytes, CORRUPT_BYTES) === 0);
}

beforeAll(async () => {
  const source = await createSeededContext(['Peaches']);
  sourceData = await readStoredData(source);
  backupBytes = await createBackupBytes(source);
});

test('exports the corrupt file unchanged', async () => {
  const { platform } = await setUpCorruptDatabase();
  await exportDatabaseFile({ platform }, {});
  expect(platform.sharing.sharedFiles).toMatchObject([
    { name: 'Jarful-data.db', bytes: CORRUPT_BYTES },
  ]);
});

test('restores the backup into a database that opens', async () => {
  const { platform, runRecovery } = await setUpCorruptDatabase();
  await runRecovery();
  expect(await readStoredData(await createServiceContext({ platform }))).toEqual(sourceData);
});

test('keeps the photos of the corrupt file through later cleanups and restores', async () => {
  const { platform, runRecovery, oldFileNames } = await setUpCorruptDatabase();
  await runRecovery();
  const serviceContext = await createServiceContext({ platform });
  await cleanUpFiles(serviceContext);
  await restoreBackupBytes(serviceContext, backupBytes);
  expect(await listPhotoFileNames({ platform })).toEqual(expect.arrayContaining(oldFileNames));
});

test.each([
  ['an error', false],
  ['a crash', true],
])('keeps the corrupt file and its photos after %s at each operation', async (_, isCrash) => {
  const { operationCount } = await runTrialForEachOperation(async (operationIndex) => {
    const { platform, runWithFault, runRecovery, oldFileNames } = await setUpCorruptDatabase();
    const trial = await runWithFault({ operationIndex, isCrash }, runRecovery);
    const { database } = await openAppDatabase(platform);
    if (database) await cleanUpFiles({ database, platform });

    expect(await hasCorruptFile(platform)).toBe(true);
    expect(await listPhotoFileNames({ platform })).toEqual(expect.arrayContaining(oldFileNames));
    return trial;
  });
  expect(operationCount).toBeGreaterThan(15);
});

test('frees the space of extracted photos when the restore fails', async () => {
  const { platform, runRecovery, oldFileNames } = await setUpCorruptDatabase();
  jest.spyOn(platform.sqlite, 'copyDatabase').mockRejectedValue(new Error('Disk full'));
  await expect(runRecovery()).rejects.toThrow('Disk full');
  expect(await listPhotoFileNames({ platform })).toEqual(oldFileNames);
});

test('succeeds on a second attempt after an error at each operation', async () => {
  await runTrialForEachOperation(async (operationIndex) => {
    const { platform, runWithFault, runRecovery } = await setUpCorruptDatabase();
    const trial = await runWithFault({ operationIndex }, runRecovery);
    if (!trial.hasSucceeded) await runRecovery();
    expect(await readStoredData(await createServiceContext({ platform }))).toEqual(sourceData);
    return trial;
  });
});

test('succeeds when an earlier attempt left a corrupt staging file', async () => {
  const { platform, runRecovery } = await setUpCorruptDatabase();
  const { sqlite, clock } = platform;
  jest.spyOn(sqlite, 'copyDatabase').mockRejectedValueOnce(new Error('Disk full'));
  await expect(runRecovery()).rejects.toThrow('Disk full');
  for (const name of sqlite.listDatabaseNames()) sqlite.setDatabaseBytes(name, CORRUPT_BYTES);

  clock.advance(1000);
  await runRecovery();
  expect(await readStoredData(await createServiceContext({ platform }))).toEqual(sourceData);
});
