import { getJarSizes, getProcessMinutes, getScheduleBrackets } from './processSchedule';

function listMinutes(recipe, pack) {
  return getScheduleBrackets({ method: 'waterBath' }).flatMap(({ maxFt }) =>
    recipe.jarSizes.map((jarSize) =>
      getProcessMinutes({ recipe, pack, jarSize, altitudeFt: maxFt }),
    ),
  );
}

/**
 * Returns `[{ pack, isForAllPacks, jarSizes }]`, one entry for each time table of `recipe`. Two
 * packs share an entry when their times are equal at every altitude.
 */
export function getPackTables(recipe) {
  const distinctTables = new Set(recipe.packs.map((pack) => listMinutes(recipe, pack).join()));
  const isForAllPacks = recipe.packs.length > 1 && distinctTables.size === 1;
  const packs = isForAllPacks ? recipe.packs.slice(0, 1) : recipe.packs;
  return packs.map((pack) => ({ pack, isForAllPacks, jarSizes: getJarSizes(recipe, pack) }));
}

/** Returns the jam's published setting temperature nearest to `altitudeFt`, or undefined. */
export function findSettingTemperature(recipe, altitudeFt) {
  const getDistanceFt = (row) => Math.abs(row.altitudeFt - altitudeFt);
  return [...recipe.settingTemperatures].sort(
    (first, second) => getDistanceFt(first) - getDistanceFt(second),
  )[0];
}
