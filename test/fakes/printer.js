import { createFakeFiles, writeCacheFile } from './files';

/** Each created file holds the HTML itself in place of a PDF. */
export function createFakePrinter({ files = createFakeFiles() } = {}) {
  const createdPdfs = [];
  const printedUris = [];

  return {
    async createPdf({ html, widthPt, heightPt }) {
      const uri = await writeCacheFile(files, 'pdf', html);
      createdPdfs.push({ uri, html, widthPt, heightPt });
      return uri;
    },
    async printPdf(uri) {
      if ((await files.getFileSize(uri)) === null) throw new Error(`File does not exist: ${uri}`);
      printedUris.push(uri);
    },

    createdPdfs,
    printedUris,
  };
}
