import { getSheetLayout } from '../../src/domain/labelSheetLayout';
import { resolveLabelSheet } from '../../src/domain/labelSheets';

export function buildSheetLayout(sheetId, { isRtl = false } = {}) {
  return getSheetLayout(resolveLabelSheet(sheetId), { isRtl });
}

export function buildLabel(overrides) {
  return {
    name: 'Peaches',
    details: ['Canned Aug 9, 2027', 'Best by Aug 9, 2028', 'Lot 270809-1'],
    accentColor: 'orange',
    ...overrides,
  };
}

export function buildPrintJob(overrides) {
  return {
    labels: [buildLabel()],
    sheetLayout: buildSheetLayout('avery-5160'),
    firstPositionIndex: 0,
    locale: 'en',
    title: 'Labels',
    ...overrides,
  };
}
