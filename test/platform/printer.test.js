import { printAsync, printToFileAsync } from 'expo-print';
import { createPrinter } from '../../src/platform/printer';

jest.mock('expo-print');

const PDF_URI = 'file:///labels.pdf';
const printer = createPrinter();

test('renders at an integer page size without margins or text zoom', async () => {
  printToFileAsync.mockResolvedValue({ uri: PDF_URI });
  await printer.createPdf({ html: '<p>Jam</p>', widthPt: 595.28, heightPt: 841.89 });
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: '<p>Jam</p>',
    width: 595,
    height: 842,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('prints the file by URI', async () => {
  await printer.printPdf(PDF_URI);
  expect(printAsync).toHaveBeenCalledWith({ uri: PDF_URI });
});

test('resolves when the user closes the iOS print dialog', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(printer.printPdf(PDF_URI)).resolves.toBeUndefined();
});

test('rejects when the print job fails', async () => {
  const error = { code: 'ERR_PRINTING_JOB_FAILED' };
  printAsync.mockRejectedValueOnce(error);
  await expect(printer.printPdf(PDF_URI)).rejects.toBe(error);
});
