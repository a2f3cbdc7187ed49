/** Downloads the file in place of opening a share sheet. */
export function createBrowserSharing({ files }) {
  return {
    async shareFile(uri) {
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([await files.readBytes(uri)]));
      // The printer stand-in stores HTML in place of a PDF.
      link.download = decodeURIComponent(uri.split('/').pop()).replace(/\.pdf$/, '.html');
      link.click();
    },
  };
}
