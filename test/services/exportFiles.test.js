import { shareExportFile } from '../../src/services/exportFiles';
import { cleanUpFiles } from '../../src/services/startup';
import { createServiceContext } from '../support/createServiceContext';

let serviceContext;

async function shareText(baseName) {
  const { files, sharing } = serviceContext.platform;
  await shareExportFile(serviceContext, {
    baseName,
    extension: 'json',
    mimeType: 'application/json',
    writeFile: (uri) => files.writeText(uri, '{}'),
  });
  return sharing.sharedFiles.at(-1);
}

beforeEach(async () => {
  serviceContext = await createServiceContext();
});

test.each([
  ['Crème de pêche', 'Crème de pêche.json'],
  ['../../SQLite/jarful', 'SQLite jarful.json'],
  ['50% "hot"?\n#2', '50 hot 2.json'],
  ['...', 'Jarful.json'],
  ['🍑'.repeat(100), `${'🍑'.repeat(60)}.json`],
])('shares a valid file name for user text (case %#)', async (baseName, expectedName) => {
  expect((await shareText(baseName)).name).toBe(expectedName);
});

test('keeps the file after the share sheet closes', async () => {
  const { uri } = await shareText('Peaches');
  expect(await serviceContext.platform.files.readText(uri)).toBe('{}');
});

test('deletes the file at the next launch', async () => {
  const { uri } = await shareText('Crème de pêche');
  await cleanUpFiles(serviceContext);
  expect(await serviceContext.platform.files.getFileSize(uri)).toBeNull();
});
