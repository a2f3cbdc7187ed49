import { createFakePrinter } from '../../test/fakes/printer';

/** Stores the HTML in place of a PDF, and prints it through the browser's print dialog. */
export function createBrowserPrinter({ files }) {
  return {
    ...createFakePrinter({ files }),
    async printPdf(uri) {
      const frame = document.createElement('iframe');
      frame.hidden = true;
      frame.srcdoc = await files.readText(uri);
      frame.addEventListener('load', () => {
        frame.contentWindow.print();
        frame.remove();
      });
      document.body.append(frame);
    },
  };
}
