import { getRecipe, recipes } from '../../src/content';

const BRACKET_LIMITS_FT = [1000, 3000, 6000, 8000, 10_000];
const MIN_UNSTERILIZED_MINUTES = 10;

test('getRecipe returns the recipe with the given id', () => {
  expect(getRecipe('green-beans').name).toBe('recipes.green-beans.name');
});

test.each(['zucchini', 'constructor', null])('getRecipe returns undefined for %p', (recipeId) => {
  expect(getRecipe(recipeId)).toBeUndefined();
});

test('every vegetable, meat and broth recipe is low-acid', () => {
  const highAcidCategories = recipes
    .filter((recipe) => !recipe.lowAcid)
    .map((recipe) => recipe.category);
  expect(new Set(highAcidCategories)).toEqual(new Set(['fruit', 'tomato', 'pickle']));
});

describe.each(recipes)('$id', (recipe) => {
  test('uses pressure exactly when it is low-acid', () => {
    expect(recipe.method).toBe(recipe.lowAcid ? 'pressure' : 'waterBath');
  });

  test('has a complete, ordered table for its method only', () => {
    const rows = recipe.packs.flatMap((pack) =>
      recipe.jarSizes.map((jarSize) => ({ pack, jarSize })),
    );
    const bracketRows = rows.flatMap((row) =>
      BRACKET_LIMITS_FT.map((bracketMaxFt) => ({ ...row, bracketMaxFt })),
    );
    expect(recipe).toMatchObject({
      timeTable: recipe.lowAcid ? [] : bracketRows,
      pressureMinutes: recipe.lowAcid ? rows : [],
    });
  });

  test('requires sterilized jars for each size with a time under 10 minutes', () => {
    const expectedJarSizes = recipe.timeTable
      .filter((row) => row.minutes < MIN_UNSTERILIZED_MINUTES)
      .map((row) => row.jarSize);
    expect(new Set(recipe.sterilizedJarSizes)).toEqual(new Set(expectedJarSizes));
  });

  test('cites a page of the USDA guide', () => {
    expect(recipe.sourceCitation).toMatch(/USDA .*, Guide (\d), pages? \1-\d+/);
  });

  test('has no step for a pack that it does not offer', () => {
    const stepPacks = recipe.steps.flatMap((step) => step.packs ?? []);
    expect(recipe.packs).toEqual(expect.arrayContaining(stepPacks));
  });

  describe.each(recipe.packs)('%s pack steps', (pack) => {
    const steps = recipe.steps.filter((step) => step.packs?.includes(pack) ?? true);

    test('state the headspace of the recipe and no other', () => {
      const amounts = steps.flatMap((step) => step.values?.headspace?.amount ?? []);
      expect(new Set(amounts)).toEqual(new Set([recipe.headspaceIn]));
    });

    test('end with the lids on', () => {
      expect(steps.at(-1).key).toBe('steps.closeJars');
    });
  });
});
