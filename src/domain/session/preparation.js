// Figures for setting up jars and canner. docs/session.md gives the source of each.

export const MIN_CANNER_QUART_COUNT = 4;
export const PRESSURE_CANNER_WATER_DEPTH = { amount: 2, maxAmount: 3, unit: 'in' };
export const COOLING_JAR_SPACING = { amount: 1, unit: 'in' };
export const REFRIGERATED_LIFE = { amount: 2, unit: 'day' };
export const BOIL_BEFORE_TASTING = { amount: 20, unit: 'min' };

const PREHEAT_DEGREES_F = { raw: 140, hot: 180 };
const MIN_PRESSURE_LOAD = { quart: 2, pint: 4, halfPint: 8 };

/** Empty jars boil for 10 minutes, plus 1 minute for each full 1,000 ft. */
export function getSterilizingMinutes(altitudeFt) {
  return 10 + Math.floor(altitudeFt / 1000);
}

/** Returns the temperature of a water bath before the jars go in, as a quantity. */
export function getPreheatTemperature(pack) {
  return { amount: PREHEAT_DEGREES_F[pack], unit: 'fahrenheit' };
}

/** Returns the least depth of water over the lids in a water bath, as a quantity. */
export function getWaterCover(processMinutes) {
  return { amount: processMinutes > 30 ? 2 : 1, unit: 'in' };
}

/** Returns whether a pressure canner would hold less than 2 quarts in all. */
export function isSmallPressureLoad({ method, jarSize, jarCount }) {
  return method === 'pressure' && jarSize !== null && jarCount < MIN_PRESSURE_LOAD[jarSize];
}

/** Returns how long a pressure canner with no dial and no lid lock takes to lose its pressure. */
export function getDepressurizeMinutes(jarSize) {
  return jarSize === 'quart' ? 45 : 30;
}
