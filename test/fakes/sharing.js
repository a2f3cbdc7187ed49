import { createFakeFiles } from './files';

export function createFakeSharing({ files = createFakeFiles() } = {}) {
  const sharedFiles = [];
  let isSharing = false;

  return {
    async shareFile(uri, { mimeType, dialogTitle }) {
      // Android rejects a second request while the share sheet is open.
      if (isSharing) throw new Error(`Cannot share ${uri} while another share is in progress`);
      isSharing = true;
      try {
        const name = decodeURIComponent(uri.split('/').pop());
        sharedFiles.push({ uri, name, mimeType, dialogTitle, bytes: await files.readBytes(uri) });
      } finally {
        isSharing = false;
      }
    },

    /** Each entry is also a valid argument for the document picker's `setNextFile`. */
    sharedFiles,
  };
}
