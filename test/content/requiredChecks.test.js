import { getRecipe, recipes } from '../../src/content';

const createAcidQuantity = (amount, unit) => ({ amount, unit, isAcid: true });

// USDA guide, page 3-5.
const ACID_PER_JAR = {
  pint: { lemonJuice: createAcidQuantity(1, 'tbsp'), citricAcid: createAcidQuantity(0.25, 'tsp') },
  quart: { lemonJuice: createAcidQuantity(2, 'tbsp'), citricAcid: createAcidQuantity(0.5, 'tsp') },
};

const getCheckIds = (recipe) => recipe.requiredChecks.map((check) => check.id);

describe.each(['tomatoes-crushed', 'tomatoes-whole-in-water', 'tomato-sauce', 'tomato-juice'])(
  '%s',
  (recipeId) => {
    const { jarSizes, requiredChecks, steps } = getRecipe(recipeId);

    test.each(jarSizes)('has one check with the published acid per %s jar', (jarSize) => {
      const checks = requiredChecks.filter((check) => check.jarSizes?.includes(jarSize));
      expect(checks.map((check) => check.values)).toEqual([ACID_PER_JAR[jarSize]]);
    });

    test('states the published acid amounts in a step for every pack', () => {
      expect(steps).toContainEqual({
        key: 'steps.addAcid',
        values: {
          pintLemonJuice: ACID_PER_JAR.pint.lemonJuice,
          pintCitricAcid: ACID_PER_JAR.pint.citricAcid,
          quartLemonJuice: ACID_PER_JAR.quart.lemonJuice,
          quartCitricAcid: ACID_PER_JAR.quart.citricAcid,
        },
      });
    });
  },
);

describe.each([
  ['tomato-salsa', createAcidQuantity(1, 'cup')],
  ['dill-pickles', createAcidQuantity(1.5, 'quart')],
  ['bread-and-butter-pickles', createAcidQuantity(4, 'cup')],
  ['dilly-beans', createAcidQuantity(4, 'cup')],
  ['pickled-beets', createAcidQuantity(4, 'cup')],
])('%s', (recipeId, vinegar) => {
  const { ingredients, requiredChecks } = getRecipe(recipeId);
  const acidity = { amount: 5, unit: 'percent' };

  test('has a check for the published amount of 5% vinegar', () => {
    const check = requiredChecks.find(({ id }) => id === 'vinegar');
    expect(check.values).toEqual({ vinegar, acidity });
  });

  test('lists the published amount of 5% vinegar as an ingredient', () => {
    const ingredient = ingredients.find(({ text }) => /vinegar/i.test(text.key));
    expect(ingredient).toMatchObject({ quantity: vinegar, text: { values: { acidity } } });
  });
});

test.each([
  ['berries-whole', 'listedBerries'],
  ['peaches', 'yellowPeaches'],
  ['pears', 'noAsianPears'],
  ['tomatoes-whole-in-water', 'tomatoesInWater'],
  ['spaghetti-sauce', 'proportions'],
  ['corn-whole-kernel', 'wholeKernels'],
  ['potatoes-white', 'potatoSize'],
  ['pumpkin-cubed', 'pumpkinCubes'],
  ['dried-beans', 'beansBoiled'],
  ['chicken-bone-in', 'bonesIn'],
  ['chicken-broth', 'plainBroth'],
  ['beef-broth', 'plainBroth'],
])('%s requires the %s check', (recipeId, checkId) => {
  expect(getCheckIds(getRecipe(recipeId))).toContain(checkId);
});

test.each(recipes.filter((recipe) => recipe.category === 'vegetable'))(
  '$id requires the coveredWithLiquid check',
  (recipe) => {
    expect(getCheckIds(recipe)).toContain('coveredWithLiquid');
  },
);

test('no recipe repeats a check id', () => {
  const hasRepeatedId = (checkIds) => new Set(checkIds).size < checkIds.length;
  expect(recipes.map(getCheckIds).filter(hasRepeatedId)).toEqual([]);
});
