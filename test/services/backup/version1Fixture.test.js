import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { restoreBackupBytes } from '../../support/backups';
import { createServiceContext } from '../../support/createServiceContext';
import { readStoredData } from '../../support/storedData';

const FIXTURE_PATH = join(__dirname, '../../fixtures/backup-v1.zip');
const SALSA_BATCH_ID = '5a3b1e00-0000-4000-8000-000000000002';

let serviceContext;
let data;

function readSchema({ database }) {
  const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  return database.read((connection) => connection.getAllAsync(sql));
}

beforeAll(async () => {
  serviceContext = await createServiceContext();
  await restoreBackupBytes(serviceContext, readFileSync(FIXTURE_PATH));
  data = await readStoredData(serviceContext);
});

test('migrates to the schema of a new database', async () => {
  expect(await readSchema(serviceContext)).toEqual(await readSchema(await createServiceContext()));
});

test('restores the altitude', () => {
  expect(data.altitudeFt).toBe(2500);
});

test('restores the batches', () => {
  expect(data.batches).toHaveLength(12);
  expect(data.batches.find((batch) => batch.id === SALSA_BATCH_ID)).toMatchObject({
    name: 'Tomato salsa',
    date: '2026-12-26',
    jarCount: 8,
    processMinutes: 20,
    lot: '261226-1',
    notes: 'Medium heat. The jar that did not seal went on tacos.',
  });
});

test('restores the seal results', () => {
  const jarSeals = data.jarSeals.filter((jarSeal) => jarSeal.batchId === SALSA_BATCH_ID);
  expect(jarSeals.map((jarSeal) => jarSeal.sealed)).toEqual([0, 1, 1, 1, 1, 1, 1, 1]);
});

test('restores the pantry items', () => {
  expect(data.pantryItems).toHaveLength(11);
  expect(data.pantryItems.find((item) => item.batchId === SALSA_BATCH_ID)).toMatchObject({
    jarsLeft: 6,
    location: 'Kitchen',
    bestBy: '2027-12-26',
  });
});

test('restores the photos byte for byte', () => {
  const hashPhoto = ({ base64 }) => createHash('sha256').update(base64, 'base64').digest('hex');
  expect(data.photos.map(hashPhoto)).toEqual([
    '7ede6bf85f251ae7f0ccecd0651a8019987ac140de8ad5c905233cf735a64020',
    '014c696c3b48c0fad5628a0e9f6723bca1e79d6f0f38295da509dc8366d31f5b',
  ]);
});
