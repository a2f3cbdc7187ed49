// Lengths are points (1/72 in) from the top-left corner of a portrait page.

export const POINTS_PER_UNIT = { in: 72, mm: 72 / 25.4 };

/** Converts an entry of labelSheets.json to points. `positions` is in reading order. */
export function getSheetLayout(sheet, { isRtl }) {
  const toPoints = (length) => length * POINTS_PER_UNIT[sheet.unit];
  const positions = Array.from({ length: sheet.columnCount * sheet.rowCount }, (_, index) => {
    const rowIndex = Math.floor(index / sheet.columnCount);
    const indexInRow = index % sheet.columnCount;
    const columnIndex = isRtl ? sheet.columnCount - 1 - indexInRow : indexInRow;
    return {
      x: toPoints(sheet.marginLeft + columnIndex * sheet.horizontalPitch),
      y: toPoints(sheet.marginTop + rowIndex * sheet.verticalPitch),
    };
  });
  return {
    // Android's print engine takes a page size in whole points.
    pageWidth: Math.round(toPoints(sheet.pageWidth)),
    pageHeight: Math.round(toPoints(sheet.pageHeight)),
    labelWidth: toPoints(sheet.labelWidth),
    labelHeight: toPoints(sheet.labelHeight),
    isRound: sheet.shape === 'circle',
    hasCutLines: sheet.productName === null,
    isRtl,
    positions,
  };
}

/** Returns one array per page, indexed by position. A position that is already used is null. */
export function paginateLabels(labels, sheetLayout, firstPositionIndex) {
  const cells = [...Array(firstPositionIndex).fill(null), ...labels];
  const pageSize = sheetLayout.positions.length;
  return Array.from({ length: Math.ceil(cells.length / pageSize) }, (_, pageIndex) =>
    cells.slice(pageIndex * pageSize, (pageIndex + 1) * pageSize),
  );
}
