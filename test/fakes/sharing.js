import { createFakeFiles } from './files';

export function createFakeSharing({ files = createFakeFiles() } = {}) {
  const sharedFiles = [];

  return {
    async shareFile(uri, { mimeType, dialogTitle }) {
      const name = decodeURIComponent(uri.split('/').pop());
      sharedFiles.push({ uri, name, mimeType, dialogTitle, bytes: await files.readBytes(uri) });
    },

    /** Each entry is also a valid argument for the document picker's `setNextFile`. */
    sharedFiles,
  };
}
