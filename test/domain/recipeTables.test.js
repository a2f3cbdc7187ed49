import { getRecipe } from '../../src/content';
import { findSettingTemperature, getPackTables } from '../../src/domain/recipeTables';

test('gives packs with equal times one table', () => {
  expect(getPackTables(getRecipe('green-beans'))).toEqual([
    { pack: 'hot', isForAllPacks: true, jarSizes: ['pint', 'quart'] },
  ]);
});

test('gives each pack its own table when only one jar size differs', () => {
  expect(getPackTables(getRecipe('berries-whole')).map(({ pack }) => pack)).toEqual(['hot', 'raw']);
});

test('does not extend a hot-pack table to raw pack', () => {
  expect(getPackTables(getRecipe('pears'))).toMatchObject([{ pack: 'hot', isForAllPacks: false }]);
});

test('finds the setting temperature nearest to the altitude', () => {
  expect(findSettingTemperature(getRecipe('strawberry-jam'), 5300)).toEqual({
    altitudeFt: 5000,
    degreesF: 211,
  });
});
