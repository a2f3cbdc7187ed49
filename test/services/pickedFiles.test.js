import { deletePickedCopy } from '../../src/services/pickedFiles';
import { createFakePlatform } from '../fakes/platform';

test('deletePickedCopy keeps a file outside the cache', async () => {
  const platform = createFakePlatform();
  const uri = `${platform.files.documentDirectoryUri}backup.zip`;
  await platform.files.writeText(uri, 'zip');

  await deletePickedCopy({ platform }, { uri });

  expect(await platform.files.readText(uri)).toBe('zip');
});
