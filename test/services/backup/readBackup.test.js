import JSZip from 'jszip';
import { MAX_BACKUP_BYTES } from '../../../src/domain/limits';
import { readBackup } from '../../../src/services/backup/readBackup';
import {
  createBackupBytes,
  editArchive,
  editArchivedDatabase,
  readBackupContent,
} from '../../support/backups';
import { buildPhotoBytes, createSeededContext, readStoredData } from '../../support/storedData';

let backupBytes;
let serviceContext;

const findOffset = (text) => Buffer.from(backupBytes).indexOf(text, 0, 'latin1');
const setEntry = (name, content) => editArchive(backupBytes, (zip) => zip.file(name, content));
const runSql = (sql) => editArchivedDatabase(backupBytes, sql);
const createZip = (name, content) =>
  new JSZip().file(name, content).generateAsync({ type: 'uint8array' });

function flipByte(offset) {
  const bytes = backupBytes.slice();
  bytes[offset] ^= 0xff;
  return bytes;
}

function setManifest(fields) {
  return setEntry(
    'manifest.json',
    JSON.stringify({ format: 'jarful-backup', version: 1, createdAt: 1, ...fields }),
  );
}

beforeAll(async () => {
  backupBytes = await createBackupBytes(await createSeededContext(['Peaches', 'Salsa']));
});

beforeEach(async () => {
  serviceContext = await createSeededContext(['Carrots']);
});

afterEach(() => jest.restoreAllMocks());

test('summarizes the date, batches, photos and jars', async () => {
  const { backup } = await readBackupContent(serviceContext, backupBytes);
  expect(backup.summary).toEqual({
    createdAt: new Date(2027, 7, 14, 10).getTime(),
    batchCount: 2,
    photoCount: 4,
    omittedPhotoCount: 0,
    jarCount: 12,
  });
});

test.each([
  ['an empty file', 'emptyFile', () => ''],
  ['a JPEG photo', 'photoFile', () => buildPhotoBytes('jam')],
  ['a HEIC photo', 'photoFile', () => '\0\0\0\x18ftypheic'],
  ['a batch file', 'batchFile', () => '{ "format": "canning-batch", "version": 1 }'],
  ['a text file', 'notBackup', () => 'Shopping list'],
  ["another app's zip", 'notBackup', () => createZip('word/document.xml', '<document/>')],
  ["another app's manifest", 'notBackup', () => createZip('manifest.json', '{"version":1}')],
  ['half of a backup', 'truncated', () => backupBytes.slice(0, backupBytes.length / 2)],
  ['a backup without its last byte', 'truncated', () => backupBytes.slice(0, -1)],
  [
    'a backup without a database',
    'truncated',
    () => editArchive(backupBytes, (zip) => zip.remove('jarful.db')),
  ],
  ['a flipped byte in a photo', 'damaged', () => flipByte(findOffset('pixels of Salsa 1'))],
  ['a flipped byte in the database', 'damaged', () => flipByte(findOffset('270813-1'))],
  ['a manifest without a date', 'damaged', () => setManifest({ createdAt: null })],
  ['a database entry that is text', 'damaged', () => setEntry('jarful.db', 'text'.repeat(500))],
  [
    'a row that breaks a constraint',
    'damaged',
    () => runSql('PRAGMA ignore_check_constraints = ON; UPDATE settings SET altitudeFt = -1'),
  ],
  ['a photo row without a batch', 'damaged', () => runSql("UPDATE photo SET batchId = 'none'")],
  ['a database without settings', 'damaged', () => runSql('DELETE FROM settings')],
  ['a newer archive version', 'newerVersion', () => setManifest({ version: 2 })],
  ['a newer schema version', 'newerVersion', () => runSql('PRAGMA user_version = 999')],
  ['an entry named ../x', 'unsafeEntry', () => setEntry('../x', 'x')],
  ['an entry named photos\\..\\..\\x', 'unsafeEntry', () => setEntry('photos\\..\\..\\x', 'x')],
  ['an entry with an absolute path', 'unsafeEntry', () => setEntry('/x', 'x')],
  [
    'a database with other tables',
    'otherDatabase',
    () => runSql('DROP TABLE pantryItem; CREATE TABLE contact (name)'),
  ],
  ['a database with another column', 'otherDatabase', () => runSql('ALTER TABLE batch ADD x TEXT')],
  [
    'a database with a trigger',
    'otherDatabase',
    () => runSql('CREATE TRIGGER x AFTER INSERT ON batch BEGIN DELETE FROM photo; END'),
  ],
  ['a database without a version', 'otherDatabase', () => runSql('PRAGMA user_version = 0')],
])('refuses %s as %s and changes nothing', async (_, errorCode, createContent) => {
  const expectedData = await readStoredData(serviceContext);
  expect((await readBackupContent(serviceContext, await createContent())).errorCode).toBe(
    errorCode,
  );
  expect(await readStoredData(serviceContext)).toEqual(expectedData);
});

test('refuses a file above the size limit without reading it', async () => {
  const readBytes = jest.spyOn(serviceContext.platform.files, 'readBytes');
  const file = { uri: 'file:///cache/large.zip', sizeBytes: MAX_BACKUP_BYTES + 1 };
  expect(await readBackup(serviceContext, file)).toEqual({ errorCode: 'tooLarge' });
  expect(readBytes).not.toHaveBeenCalled();
});

test('measures a file whose size the picker did not report', async () => {
  jest.spyOn(serviceContext.platform.files, 'getFileSize').mockResolvedValue(MAX_BACKUP_BYTES + 1);
  const file = { uri: 'file:///cache/large.zip' };
  expect(await readBackup(serviceContext, file)).toEqual({ errorCode: 'tooLarge' });
});

test('refuses an expanded size above the limit without expanding an entry', async () => {
  const bytes = backupBytes.slice();
  const expandedSizeOffset = findOffset('PK\x01\x02') + 24;
  new DataView(bytes.buffer).setUint32(expandedSizeOffset, MAX_BACKUP_BYTES, true);
  const loadAsync = jest.spyOn(JSZip, 'loadAsync');

  expect(await readBackupContent(serviceContext, bytes)).toEqual({ errorCode: 'tooLarge' });
  expect(loadAsync).not.toHaveBeenCalled();
});

test('reports a file that the phone cannot read', async () => {
  const file = { uri: 'file:///cache/missing.zip', sizeBytes: 100 };
  expect(await readBackup(serviceContext, file)).toEqual({ errorCode: 'unreadable' });
});

test('counts a photo whose entry name is damaged as left out', async () => {
  const { backup } = await readBackupContent(serviceContext, flipByte(findOffset('photos/')));
  expect(backup.summary).toMatchObject({ photoCount: 3, omittedPhotoCount: 1 });
});

test('accepts no altered photo, wherever a byte after the database is flipped', async () => {
  const expectedPhotos = ['Peaches 1', 'Peaches 2', 'Salsa 1', 'Salsa 2'].map(buildPhotoBytes);
  for (let offset = findOffset('photos/'); offset < backupBytes.length; offset += 3) {
    const { backup } = await readBackupContent(serviceContext, flipByte(offset));
    for (const [entryName, entry] of backup?.entries ?? []) {
      if (!entryName.startsWith('photos/')) continue;
      expect(expectedPhotos).toContainEqual(await entry.async('uint8array'));
    }
  }
});
