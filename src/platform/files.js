import { Directory, File, FileMode, Paths } from 'expo-file-system';

const READ_CHUNK_BYTES = 4 * 1024 * 1024;

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

function createEmptyFile(uri) {
  const file = new File(uri);
  file.create({ intermediates: true, overwrite: true });
  return file;
}

// On Android, File.bytes() holds the file twice in the Java heap, which a large backup exceeds.
async function readBytes(uri) {
  const handle = new File(uri).open(FileMode.ReadOnly);
  try {
    const bytes = new Uint8Array(handle.size);
    for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTES) {
      bytes.set(handle.readBytes(READ_CHUNK_BYTES), offset);
    }
    return bytes;
  } finally {
    handle.close();
  }
}

export function createFiles() {
  return {
    documentDirectoryUri: Paths.document.uri,
    cacheDirectoryUri: Paths.cache.uri,

    readBytes,
    readText: async (uri) => new File(uri).text(),
    readBase64: async (uri) => new File(uri).base64(),

    writeBytes: async (uri, bytes) => createEmptyFile(uri).write(bytes),
    writeText: async (uri, text) => createEmptyFile(uri).write(text),
    writeBase64: async (uri, base64) => createEmptyFile(uri).write(base64, { encoding: 'base64' }),

    async openWriter(uri) {
      const handle = createEmptyFile(uri).open(FileMode.WriteOnly);
      return {
        writeChunk: async (bytes) => handle.writeBytes(bytes),
        close: async () => handle.close(),
      };
    },

    async copyFile(sourceUri, destinationUri) {
      const destination = createParentDirectory(new File(destinationUri));
      await new File(sourceUri).copy(destination, { overwrite: true });
    },

    async moveFile(sourceUri, destinationUri) {
      const destination = createParentDirectory(new File(destinationUri));
      await new File(sourceUri).move(destination, { overwrite: true });
    },

    async deleteFile(uri) {
      const file = new File(uri);
      if (file.exists) file.delete();
    },

    async listFileNames(directoryUri) {
      const directory = new Directory(directoryUri);
      if (!directory.exists) return [];
      return directory
        .list()
        .filter((entry) => entry instanceof File)
        .map(({ name }) => name);
    },

    async getFileSize(uri) {
      const file = new File(uri);
      return file.exists ? file.size : null;
    },

    getImageUri: (uri) => uri,
  };
}
