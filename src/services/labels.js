import { getBestByDate } from '../domain/bestBy';
import { renderAlignmentPageHtml } from '../exporters/alignmentPageHtml';
import { renderLabelSheetHtml } from '../exporters/labelSheetHtml';
import { listLabelBatches } from '../storage/labelQueries';
import { getSettings } from '../storage/settingsRepository';
import { shareExportFile } from './exportFiles';

// A printJob is { labels, sheetLayout, firstPositionIndex, locale, title }.

// Android's print dialog takes no page size with HTML, so printing goes through a PDF as well.
function createPdf({ printer }, html, { pageWidth, pageHeight }) {
  return printer.createPdf({ html, widthPt: pageWidth, heightPt: pageHeight });
}

/** Resolves with the batches, each with the `bestBy` that the pantry shows or will show. */
export function loadLabelBatches({ database }, { batchIds }) {
  return database.read(async (connection) => {
    const { shelfLifeMonths } = await getSettings(connection);
    const batches = await listLabelBatches(connection, batchIds);
    return batches.map((batch) => ({
      ...batch,
      bestBy: batch.bestBy ?? getBestByDate(batch.date, shelfLifeMonths),
    }));
  });
}

export async function printLabels({ platform }, printJob) {
  const pdfUri = await createPdf(platform, renderLabelSheetHtml(printJob), printJob.sheetLayout);
  await platform.printer.printPdf(pdfUri);
}

export async function printAlignmentPage({ platform }, printJob) {
  const pdfUri = await createPdf(platform, renderAlignmentPageHtml(printJob), printJob.sheetLayout);
  await platform.printer.printPdf(pdfUri);
}

export async function shareLabelsPdf(serviceContext, printJob) {
  const { platform } = serviceContext;
  const pdfUri = await createPdf(platform, renderLabelSheetHtml(printJob), printJob.sheetLayout);
  await shareExportFile(serviceContext, {
    baseName: printJob.title,
    extension: 'pdf',
    mimeType: 'application/pdf',
    dialogTitle: printJob.title,
    writeFile: (uri) => platform.files.moveFile(pdfUri, uri),
  });
}
