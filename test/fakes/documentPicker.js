import { createFakeFiles, writeCacheFile } from './files';

export function createFakeDocumentPicker({ files = createFakeFiles() } = {}) {
  let nextFile = null;

  return {
    async pickFile() {
      if (!nextFile) return null;
      const { name, bytes, text, sizeBytes } = nextFile;
      nextFile = null;
      const uri = await writeCacheFile(files, 'bin', bytes ?? text);
      return { uri, name, sizeBytes: sizeBytes ?? (await files.getFileSize(uri)) };
    },

    /**
     * Sets the `{ name, bytes }` or `{ name, text }` that the next pick returns. Otherwise it is
     * cancelled. An optional `sizeBytes` overrides the reported size.
     */
    setNextFile(file) {
      nextFile = file;
    },
  };
}
