import * as fc from 'fast-check';
import recipes from '../../src/content/recipes.json';
import {
  getJarSizes,
  getMethod,
  getProcessMinutes,
  getProcessSchedule,
  getScheduleBrackets,
} from '../../src/domain/processSchedule';

const findRecipe = (recipeId) => recipes.find(({ id }) => id === recipeId);

const greenBeans = findRecipe('green-beans');
const peaches = findRecipe('peaches');

const BEANS = {
  recipe: greenBeans,
  pack: 'raw',
  jarSize: 'quart',
  altitudeFt: 2500,
  gauge: 'dial',
};
const PEACHES = { recipe: peaches, pack: 'hot', jarSize: 'pint', altitudeFt: 1200, gauge: null };

describe('getProcessSchedule', () => {
  test('returns 25 min at 12 psi for quarts of green beans on a dial gauge at 2,500 ft', () => {
    expect(getProcessSchedule(BEANS)).toEqual({
      method: 'pressure',
      processMinutes: 25,
      psi: 12,
      bracket: { minFt: 2001, maxFt: 4000 },
    });
  });

  test('returns a water bath time and its bracket without a gauge', () => {
    expect(getProcessSchedule(PEACHES)).toEqual({
      method: 'waterBath',
      processMinutes: 25,
      psi: null,
      bracket: { minFt: 1001, maxFt: 3000 },
    });
  });

  test.each([-1, 10_001, 1000.5, NaN, Infinity, null, undefined, '500'])(
    'refuses altitudeFt %p',
    (altitudeFt) => {
      const expected = { errorCode: 'altitudeOutOfRange' };
      expect(getProcessSchedule({ ...BEANS, altitudeFt })).toEqual(expected);
      expect(getProcessSchedule({ ...PEACHES, altitudeFt })).toEqual(expected);
    },
  );

  test.each([{ jarSize: 'halfPint' }, { jarSize: null }, { pack: null }])(
    'refuses the untested combination %j',
    (changes) => {
      expect(getProcessSchedule({ ...BEANS, ...changes })).toEqual({
        errorCode: 'untestedCombination',
      });
    },
  );

  test('does not fall back to another row when the row of a bracket is missing', () => {
    const timeTable = peaches.timeTable.filter((row) => row.bracketMaxFt !== 3000);

    expect(getProcessSchedule({ ...PEACHES, recipe: { ...peaches, timeTable } })).toEqual({
      errorCode: 'untestedCombination',
    });
  });

  test.each([null, undefined, 'digital'])('has no default pressure for gauge %p', (gauge) => {
    expect(getProcessSchedule({ ...BEANS, gauge })).toEqual({ errorCode: 'gaugeRequired' });
  });
});

describe('dial error', () => {
  test.each([
    [1, 13],
    [2, 14],
  ])('raises 12 psi for a dial that reads %d psi high to %d psi', (dialErrorPsi, expectedPsi) => {
    expect(getProcessSchedule({ ...BEANS, dialErrorPsi }).psi).toBe(expectedPsi);
  });

  test.each([-1, -2])('keeps the target for a dial error of %d psi', (dialErrorPsi) => {
    expect(getProcessSchedule({ ...BEANS, dialErrorPsi }).psi).toBe(12);
  });

  test.each([3, -3, NaN, null, '1'])('refuses dialErrorPsi %p', (dialErrorPsi) => {
    expect(getProcessSchedule({ ...BEANS, dialErrorPsi })).toEqual({ errorCode: 'replaceGauge' });
  });

  test('accepts a corrected target of 15 psi', () => {
    expect(getProcessSchedule({ ...BEANS, altitudeFt: 7000, dialErrorPsi: 1 }).psi).toBe(15);
  });

  test('refuses a corrected target of 16 psi', () => {
    expect(getProcessSchedule({ ...BEANS, altitudeFt: 7000, dialErrorPsi: 2 })).toEqual({
      errorCode: 'replaceGauge',
    });
  });

  test('does not affect a weighted gauge', () => {
    expect(getProcessSchedule({ ...BEANS, gauge: 'weighted', dialErrorPsi: 3 }).psi).toBe(15);
  });

  test('does not affect a water bath', () => {
    const schedule = getProcessSchedule({ ...PEACHES, gauge: 'dial', dialErrorPsi: 3 });

    expect(schedule.processMinutes).toBe(25);
  });
});

describe('table queries', () => {
  test('getMethod returns pressure for a recipe that does not state its acidity', () => {
    expect(getMethod({ method: 'waterBath' })).toBe('pressure');
  });

  test('getProcessMinutes returns a pressure time without a gauge', () => {
    expect(getProcessMinutes({ ...BEANS, gauge: null })).toBe(25);
  });

  test('getProcessMinutes returns null above 10,000 ft', () => {
    expect(getProcessMinutes({ ...BEANS, altitudeFt: 10_001 })).toBeNull();
  });

  test('getJarSizes returns the sizes that have a row', () => {
    expect(getJarSizes(findRecipe('strawberry-jam'), 'hot')).toEqual(['halfPint', 'pint']);
  });

  test('getJarSizes returns no size for an untested pack', () => {
    expect(getJarSizes(findRecipe('pumpkin-cubed'), 'raw')).toEqual([]);
  });

  test('getScheduleBrackets returns no pressure bracket without a gauge', () => {
    expect(getScheduleBrackets({ method: 'pressure', gauge: null })).toEqual([]);
  });
});

describe('properties', () => {
  const RUN_OPTIONS = { seed: 539, numRuns: 3000 };
  const altitudeArbitrary = fc.integer({ min: 0, max: 10_000 });

  const createInputArbitrary = (candidateRecipes) =>
    fc.constantFrom(...candidateRecipes).chain((recipe) =>
      fc.record({
        recipe: fc.constant(recipe),
        pack: fc.constantFrom(...recipe.packs),
        jarSize: fc.constantFrom(...recipe.jarSizes),
        gauge: fc.constantFrom('dial', 'weighted'),
        altitudeFt: altitudeArbitrary,
      }),
    );

  test('a higher altitude never gives less time or pressure', () => {
    const property = fc.property(
      createInputArbitrary(recipes),
      altitudeArbitrary,
      (input, otherFt) => {
        const lower = getProcessSchedule({
          ...input,
          altitudeFt: Math.min(input.altitudeFt, otherFt),
        });
        const upper = getProcessSchedule({
          ...input,
          altitudeFt: Math.max(input.altitudeFt, otherFt),
        });

        expect(upper.processMinutes).toBeGreaterThanOrEqual(lower.processMinutes);
        expect(upper.psi ?? 0).toBeGreaterThanOrEqual(lower.psi ?? 0);
      },
    );

    fc.assert(property, RUN_OPTIONS);
  });

  test('a low-acid recipe gives pressure even if it has a water bath method and table', () => {
    const lowAcidRecipes = recipes.filter((recipe) => recipe.lowAcid);
    const property = fc.property(createInputArbitrary(lowAcidRecipes), (input) => {
      const recipe = { ...input.recipe, method: 'waterBath', timeTable: peaches.timeTable };

      expect(getProcessSchedule({ ...input, recipe })).toEqual({
        ...getProcessSchedule(input),
        method: 'pressure',
      });
    });

    fc.assert(property, RUN_OPTIONS);
  });

  test('the bracket of a schedule is the only one in its table that contains the altitude', () => {
    const property = fc.property(createInputArbitrary(recipes), (input) => {
      const { method, bracket } = getProcessSchedule(input);

      const matchingBrackets = getScheduleBrackets({ method, gauge: input.gauge }).filter(
        ({ minFt, maxFt }) => minFt <= input.altitudeFt && input.altitudeFt <= maxFt,
      );

      expect(matchingBrackets).toEqual([bracket]);
    });

    fc.assert(property, RUN_OPTIONS);
  });
});
