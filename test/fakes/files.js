// Captured at load, so that file operations also complete under Jest's fake timers.
const setRealTimeout = globalThis.setTimeout;
const BASE64_CHUNK_SIZE = 8192;
const DOCUMENT_DIRECTORY_URI = 'file:///documents/';
const CACHE_DIRECTORY_URI = 'file:///cache/';

let cacheFileCount = 0;

/** Writes `content` (bytes or text) to a new file in the cache of `files` and returns its URI. */
export async function writeCacheFile(files, extension, content) {
  cacheFileCount += 1;
  const uri = `${files.cacheDirectoryUri}temporary/${cacheFileCount}.${extension}`;
  if (typeof content === 'string') await files.writeText(uri, content);
  else await files.writeBytes(uri, content);
  return uri;
}

function encodeBase64(bytes) {
  let binaryText = '';
  for (let offset = 0; offset < bytes.length; offset += BASE64_CHUNK_SIZE) {
    const chunk = bytes.subarray(offset, offset + BASE64_CHUNK_SIZE);
    binaryText += String.fromCharCode.apply(null, chunk);
  }
  return btoa(binaryText);
}

function decodeBase64(base64) {
  const binaryText = atob(base64);
  return new Uint8Array(binaryText.length).map((_, index) => binaryText.charCodeAt(index));
}

function concatenateChunks(chunks) {
  const bytes = new Uint8Array(chunks.reduce((size, chunk) => size + chunk.length, 0));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

/** In-memory files. A change takes effect one task later, so that a missing `await` fails. */
export function createFakeFiles({ bytesByUri = new Map() } = {}) {
  let shouldFailWrites = false;

  const waitForNextTask = () => new Promise((resolve) => setRealTimeout(resolve, 0));

  function getBytes(uri) {
    if (!bytesByUri.has(uri)) throw new Error(`File does not exist: ${uri}`);
    return bytesByUri.get(uri);
  }

  async function storeBytes(uri, bytes) {
    await waitForNextTask();
    if (shouldFailWrites) throw new Error(`Injected failure to write ${uri}`);
    if (!uri.startsWith(DOCUMENT_DIRECTORY_URI) && !uri.startsWith(CACHE_DIRECTORY_URI)) {
      throw new Error(`uri must be in the document or cache directory, got ${uri}`);
    }
    await bytesByUri.set(uri, bytes);
  }

  const writeBytes = (uri, bytes) => storeBytes(uri, new Uint8Array(bytes));

  async function deleteFile(uri) {
    await waitForNextTask();
    await bytesByUri.delete(uri);
  }

  return {
    documentDirectoryUri: DOCUMENT_DIRECTORY_URI,
    cacheDirectoryUri: CACHE_DIRECTORY_URI,
    readBytes: async (uri) => getBytes(uri).slice(),
    readText: async (uri) => new TextDecoder('utf-8', { ignoreBOM: true }).decode(getBytes(uri)),
    readBase64: async (uri) => encodeBase64(getBytes(uri)),
    writeBytes,
    writeText: (uri, text) => writeBytes(uri, new TextEncoder().encode(text)),
    writeBase64: async (uri, base64) => storeBytes(uri, decodeBase64(base64)),
    async openWriter(uri) {
      const chunks = [];
      await writeBytes(uri, []);
      return {
        async writeChunk(bytes) {
          chunks.push(new Uint8Array(bytes));
        },
        close: () => storeBytes(uri, concatenateChunks(chunks)),
      };
    },
    copyFile: async (sourceUri, destinationUri) => storeBytes(destinationUri, getBytes(sourceUri)),
    async moveFile(sourceUri, destinationUri) {
      await storeBytes(destinationUri, getBytes(sourceUri));
      await deleteFile(sourceUri);
    },
    deleteFile,
    listFileNames: async (directoryUri) =>
      [...bytesByUri.keys()]
        .filter((uri) => uri.startsWith(directoryUri))
        .map((uri) => uri.slice(directoryUri.length))
        .filter((relativeUri) => !relativeUri.includes('/'))
        .map(decodeURIComponent),
    getFileSize: async (uri) => bytesByUri.get(uri)?.length ?? null,
    getImageUri: (uri) => uri,

    listAllUris: () => [...bytesByUri.keys()],
    setShouldFailWrites(shouldFail) {
      shouldFailWrites = shouldFail;
    },
  };
}
