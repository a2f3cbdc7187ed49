import { getRecipe } from '../../src/content';
import { findProcessShortfall } from '../../src/domain/processShortfall';
import { buildBatch } from '../support/records';

// The default batch is green beans in pints: 20 minutes at 11 psi on a dial gauge at 500 ft.
function findShortfall(overrides) {
  const batch = buildBatch(overrides);
  return findProcessShortfall(batch, getRecipe(batch.recipeId));
}

describe('findProcessShortfall', () => {
  test.each([
    ['the tested process', {}],
    ['a longer time at a higher pressure', { processMinutes: 25, psi: 13 }],
    ['a batch without a recorded process', { method: null, processMinutes: null, psi: null }],
  ])('returns null for %s', (_, overrides) => {
    expect(findShortfall(overrides)).toBeNull();
  });

  test('reports a low-acid food in a water bath, whatever its time', () => {
    const shortfall = findShortfall({ method: 'waterBath', processMinutes: 180, psi: null });
    expect(shortfall).toEqual({ reason: 'method' });
  });

  test('reports a time one minute short', () => {
    const expected = { reason: 'minutes', schedule: { processMinutes: 20 } };
    expect(findShortfall({ processMinutes: 19 })).toMatchObject(expected);
  });

  test("reports a pressure too low for the batch's altitude", () => {
    const expected = { reason: 'psi', schedule: { psi: 12 } };
    expect(findShortfall({ altitudeFt: 2500 })).toMatchObject(expected);
  });

  test.each([
    ['an unknown recipe', { recipeId: 'pesto' }],
    ['a jar size missing from the table', { jarSize: 'halfPint' }],
    ['a water bath recipe in a pressure canner', { recipeId: 'peaches' }],
  ])('reports %s as untested', (_, overrides) => {
    expect(findShortfall(overrides)).toEqual({ reason: 'untested' });
  });
});
