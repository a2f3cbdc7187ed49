import { writeCacheFile } from '../../test/fakes/files';

/** Opens the browser's file chooser and copies each chosen file into the cache of `files`. */
export async function chooseFiles(files, inputProperties) {
  const input = Object.assign(document.createElement('input'), {
    type: 'file',
    ...inputProperties,
  });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });

  return Promise.all(
    [...input.files].map(async (file) => ({
      uri: await writeCacheFile(files, 'bin', new Uint8Array(await file.arrayBuffer())),
      name: file.name,
      sizeBytes: file.size,
    })),
  );
}
