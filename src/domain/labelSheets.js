import labelSheets from '../content/labelSheets.json';

export { labelSheets };

// ISO 3166 codes of the regions where US Letter is the usual paper size.
const LETTER_REGION_CODES = 'BZ CA CL CO CR GT MX NI PA PH PR SV US VE'.split(' ');

/** Returns the sheet with `sheetId`, or else plain paper of the usual size in `regionCode`. */
export function resolveLabelSheet(sheetId, regionCode) {
  const findSheet = (id) => labelSheets.find((sheet) => sheet.id === id);
  const plainSheetId = LETTER_REGION_CODES.includes(regionCode) ? 'plain-letter' : 'plain-a4';
  return findSheet(sheetId) ?? findSheet(plainSheetId);
}
