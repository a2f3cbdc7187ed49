import { printAsync, printToFileAsync } from 'expo-print';

// iOS rejects with this code when the user closes the print dialog.
const CANCELLED_ERROR_CODE = 'ERR_PRINT_INCOMPLETE';

export function createPrinter() {
  return {
    async createPdf({ html, widthPt, heightPt }) {
      const { uri } = await printToFileAsync({
        html,
        // Android accepts only integers.
        width: Math.round(widthPt),
        height: Math.round(heightPt),
        margins: { top: 0, right: 0, bottom: 0, left: 0 },
        // Otherwise Android applies the system font scale to the page.
        textZoom: 100,
      });
      return uri;
    },

    async printPdf(uri) {
      try {
        await printAsync({ uri });
      } catch (error) {
        if (error.code !== CANCELLED_ERROR_CODE) throw error;
      }
    },
  };
}
