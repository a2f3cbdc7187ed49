import { resolveLabelSheet } from '../../src/domain/labelSheets';

describe('resolveLabelSheet', () => {
  test.each([
    ['avery-5160', 'DE', 'avery-5160'],
    [null, 'CA', 'plain-letter'],
    [null, 'DE', 'plain-a4'],
    ['discontinued', 'US', 'plain-letter'],
  ])('resolves the sheet id %p in region %s to %s', (sheetId, regionCode, expectedId) => {
    expect(resolveLabelSheet(sheetId, regionCode).id).toBe(expectedId);
  });
});
