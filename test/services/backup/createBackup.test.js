import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_BACKUP_BYTES } from '../../../src/domain/limits';
import { createBackup, planBackup, shareBackup } from '../../../src/services/backup/createBackup';
import { getPhotoFileUri } from '../../../src/services/photoFiles';
import { loadSettings } from '../../../src/services/settings';
import { createBackupBytes, readBackupContent } from '../../support/backups';
import { testWithCommands } from '../../support/commands';
import {
  buildPhotoBytes,
  corruptBatchRows,
  createSeededContext,
  seedBatchWithPhotos,
} from '../../support/storedData';

let serviceContext;
let platform;
let newestPhotos;

beforeEach(async () => {
  serviceContext = await createSeededContext(['Peaches']);
  ({ platform } = serviceContext);
  platform.clock.advance(1000);
  newestPhotos = await seedBatchWithPhotos(serviceContext, 'Salsa');
});

test('plans the counts of batches, photos and jars', async () => {
  expect(await planBackup(serviceContext)).toMatchObject({
    batchCount: 2,
    photoCount: 4,
    jarCount: 12,
    omittedPhotoCount: 0,
  });
});

test('writes no more bytes than planned', async () => {
  const { archiveSizeBytes } = await planBackup(serviceContext);
  expect((await createBackupBytes(serviceContext)).length).toBeLessThanOrEqual(archiveSizeBytes);
});

test('reports progress photo by photo', async () => {
  const onProgress = jest.fn();
  await createBackup(serviceContext, { onProgress });
  expect(onProgress.mock.calls.flat()).toEqual(
    [0, 1, 2, 3, 4].map((completedCount) => ({ completedCount, totalCount: 4 })),
  );
});

test('backs up the other photos when one file is missing', async () => {
  await platform.files.deleteFile(getPhotoFileUri(platform, newestPhotos[0].fileUri));
  const { backup } = await readBackupContent(
    serviceContext,
    await createBackupBytes(serviceContext),
  );
  expect(backup.summary).toMatchObject({ photoCount: 3, omittedPhotoCount: 1 });
});

test('rejects and closes the file when a chunk cannot be written', async () => {
  const writer = {
    writeChunk: jest.fn().mockRejectedValue(new Error('Disk full')),
    close: jest.fn(),
  };
  jest.spyOn(platform.files, 'openWriter').mockResolvedValue(writer);
  await expect(createBackup(serviceContext)).rejects.toThrow('Disk full');
  expect(writer.close).toHaveBeenCalledTimes(1);
});

test('deletes the partial file when the storage is full', async () => {
  const { openWriter } = platform.files;
  platform.files.openWriter = async (uri) => ({
    ...(await openWriter(uri)),
    writeChunk: () => Promise.reject(new Error('Disk full')),
  });
  await expect(createBackup(serviceContext)).rejects.toThrow('Disk full');
  expect(await platform.files.listFileNames('file:///cache/exports/')).toEqual([]);
});

describe('with photos above the size limit', () => {
  beforeEach(() => {
    const { getFileSize } = platform.files;
    platform.files.getFileSize = async (uri) =>
      uri.endsWith('.jpg') ? MAX_BACKUP_BYTES * 0.4 : getFileSize(uri);
  });

  test('counts the photos that are left out', async () => {
    expect(await planBackup(serviceContext)).toMatchObject({ photoCount: 2, omittedPhotoCount: 2 });
  });

  test('archives the newest photos', async () => {
    const { backup } = await readBackupContent(
      serviceContext,
      await createBackupBytes(serviceContext),
    );
    const photoEntryNames = [...backup.entries.keys()].filter((name) => name.startsWith('photos/'));
    expect(photoEntryNames.sort()).toEqual(newestPhotos.map((photo) => `photos/${photo.fileUri}`));
  });
});

describe('shareBackup', () => {
  const createAndShare = async () =>
    shareBackup(serviceContext, await createBackup(serviceContext));

  test('shares a zip named after the date', async () => {
    await createAndShare();
    expect(platform.sharing.sharedFiles).toMatchObject([
      { name: 'Jarful-backup-2027-08-14.zip', mimeType: 'application/zip' },
    ]);
  });

  test('records when the file was made', async () => {
    await createAndShare();
    expect((await loadSettings(serviceContext)).lastBackupAt).toBe(platform.clock.getNowMs());
  });

  test('records nothing when the share sheet fails', async () => {
    jest.spyOn(platform.sharing, 'shareFile').mockRejectedValue(new Error('No share sheet'));
    await expect(createAndShare()).rejects.toThrow('No share sheet');
    expect((await loadSettings(serviceContext)).lastBackupAt).toBeNull();
  });

  test('records nothing for a file that a restore would refuse', async () => {
    await corruptBatchRows(serviceContext);
    await createAndShare();
    expect((await loadSettings(serviceContext)).lastBackupAt).toBeNull();
  });

  test('shares a backup of a database that cannot be written', async () => {
    platform.sqlite.setShouldFailWrites(true);
    await createAndShare();
    expect(platform.sharing.sharedFiles).toHaveLength(1);
  });
});

describe('on a computer', () => {
  let directory;
  const runCommand = (command, ...args) =>
    execFileSync(command, args, { cwd: directory, encoding: 'utf8' });

  beforeEach(async () => {
    directory = mkdtempSync(join(tmpdir(), 'jarful-'));
    writeFileSync(join(directory, 'backup.zip'), await createBackupBytes(serviceContext));
  });

  afterEach(() => rmSync(directory, { recursive: true }));

  testWithCommands('unzip')('unzip extracts a photo byte for byte', () => {
    runCommand('unzip', 'backup.zip');
    const bytes = readFileSync(join(directory, 'photos', newestPhotos[0].fileUri));
    expect(new Uint8Array(bytes)).toEqual(buildPhotoBytes('Salsa 1'));
  });

  testWithCommands('unzip', 'sqlite3')('sqlite3 reads the batches', () => {
    runCommand('unzip', 'backup.zip');
    const output = runCommand('sqlite3', 'jarful.db', 'SELECT name FROM batch ORDER BY name');
    expect(output.trim().split(/\s+/)).toEqual(['Peaches', 'Salsa']);
  });
});
