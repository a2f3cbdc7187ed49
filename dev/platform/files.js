import { createFakeFiles } from '../../test/fakes/files';
import { assertWritesAllowed } from './writeFailure';

const CACHE_NAME = 'jarful.files';
// Fails to decode without a request, as a missing file does on a phone.
const MISSING_IMAGE_URL = 'data:,';

const toRequestUrl = (uri) => `/file?uri=${encodeURIComponent(uri)}`;

async function readStoredFiles(cache) {
  const entries = (await cache.keys()).map(async (request) => {
    const response = await cache.match(request);
    const uri = new URL(request.url).searchParams.get('uri');
    return [uri, new Uint8Array(await response.arrayBuffer())];
  });
  return new Map(await Promise.all(entries));
}

export function deleteStoredFiles() {
  return caches.delete(CACHE_NAME);
}

/** The in-memory files of the tests, written through to Cache Storage to persist across reloads. */
export async function createBrowserFiles() {
  const cache = await caches.open(CACHE_NAME);
  const bytesByUri = await readStoredFiles(cache);
  const objectUrlsByBytes = new WeakMap();

  const persistentBytesByUri = {
    has: (uri) => bytesByUri.has(uri),
    get: (uri) => bytesByUri.get(uri),
    keys: () => bytesByUri.keys(),
    async set(uri, bytes) {
      assertWritesAllowed();
      await cache.put(toRequestUrl(uri), new Response(bytes));
      bytesByUri.set(uri, bytes);
    },
    async delete(uri) {
      await cache.delete(toRequestUrl(uri));
      bytesByUri.delete(uri);
    },
  };

  return {
    ...createFakeFiles({ bytesByUri: persistentBytesByUri }),
    getImageUri(uri) {
      const bytes = bytesByUri.get(uri);
      if (!bytes) return MISSING_IMAGE_URL;
      if (!objectUrlsByBytes.has(bytes)) {
        objectUrlsByBytes.set(bytes, URL.createObjectURL(new Blob([bytes])));
      }
      return objectUrlsByBytes.get(bytes);
    },
  };
}
