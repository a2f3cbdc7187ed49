import { MAX_ALTITUDE_FT } from './limits';

/** The largest tested error, in either direction, at which a dial gauge may still be used. */
export const MAX_DIAL_ERROR_PSI = 2;

const MAX_TARGET_PSI = 15;

// Both ends of a bracket are inclusive. docs/safety.md gives the source of each table.
const WATER_BATH_BRACKETS = [
  { minFt: 0, maxFt: 1000 },
  { minFt: 1001, maxFt: 3000 },
  { minFt: 3001, maxFt: 6000 },
  { minFt: 6001, maxFt: 8000 },
  { minFt: 8001, maxFt: 10_000 },
];

const PRESSURE_TABLE = [
  { gauge: 'weighted', psi: 10, bracket: { minFt: 0, maxFt: 1000 } },
  { gauge: 'weighted', psi: 15, bracket: { minFt: 1001, maxFt: 10_000 } },
  { gauge: 'dial', psi: 11, bracket: { minFt: 0, maxFt: 2000 } },
  { gauge: 'dial', psi: 12, bracket: { minFt: 2001, maxFt: 4000 } },
  { gauge: 'dial', psi: 13, bracket: { minFt: 4001, maxFt: 6000 } },
  { gauge: 'dial', psi: 14, bracket: { minFt: 6001, maxFt: 8000 } },
  // USDA's dial table ends at 8,000 ft. This row is from the jar maker Bernardin's chart.
  { gauge: 'dial', psi: 15, bracket: { minFt: 8001, maxFt: 10_000 } },
];

const ALL_BRACKETS = [...WATER_BATH_BRACKETS, ...PRESSURE_TABLE.map((row) => row.bracket)];

function isInBracket(altitudeFt, { minFt, maxFt }) {
  return Number.isInteger(altitudeFt) && altitudeFt >= minFt && altitudeFt <= maxFt;
}

function isTestedAltitude(altitudeFt) {
  return isInBracket(altitudeFt, { minFt: 0, maxFt: MAX_ALTITUDE_FT });
}

function findWaterBathBracket(altitudeFt) {
  return WATER_BATH_BRACKETS.find((bracket) => isInBracket(altitudeFt, bracket));
}

function getTimeRows(recipe, pack) {
  const rows = getMethod(recipe) === 'waterBath' ? recipe.timeTable : recipe.pressureMinutes;
  return (rows ?? []).filter((row) => row.pack === pack);
}

function getTargetPressure({ altitudeFt, gauge, dialErrorPsi }) {
  const gaugeRows = PRESSURE_TABLE.filter((row) => row.gauge === gauge);
  if (gaugeRows.length === 0) return { errorCode: 'gaugeRequired' };

  const { psi, bracket } = gaugeRows.find((row) => isInBracket(altitudeFt, row.bracket));
  if (gauge === 'weighted') return { psi, bracket };

  const isUsable = Number.isInteger(dialErrorPsi) && Math.abs(dialErrorPsi) <= MAX_DIAL_ERROR_PSI;
  // A dial that reads low over-processes, which is safe, so the target is never reduced.
  const correctedPsi = psi + Math.max(dialErrorPsi, 0);
  if (!isUsable || correctedPsi > MAX_TARGET_PSI) return { errorCode: 'replaceGauge' };
  return { psi: correctedPsi, bracket };
}

/** Returns 'waterBath' or 'pressure'. `recipe.lowAcid` overrides `recipe.method`. */
export function getMethod(recipe) {
  return recipe.lowAcid === false && recipe.method === 'waterBath' ? 'waterBath' : 'pressure';
}

/** Returns the jar sizes that have a tested time for `pack`, in the order of `recipe.jarSizes`. */
export function getJarSizes(recipe, pack) {
  const rows = getTimeRows(recipe, pack);
  return recipe.jarSizes.filter((jarSize) => rows.some((row) => row.jarSize === jarSize));
}

/** Returns the tested time in minutes, or null if there is none. The gauge never affects it. */
export function getProcessMinutes({ recipe, pack, jarSize, altitudeFt }) {
  if (!isTestedAltitude(altitudeFt)) return null;

  const rows = getTimeRows(recipe, pack).filter((row) => row.jarSize === jarSize);
  if (getMethod(recipe) === 'pressure') return rows[0]?.minutes ?? null;

  const { maxFt } = findWaterBathBracket(altitudeFt);
  return rows.find((row) => row.bracketMaxFt === maxFt)?.minutes ?? null;
}

/** Returns a table's `[{ minFt, maxFt }]` in ascending order; empty for pressure without `gauge`. */
export function getScheduleBrackets({ method, gauge }) {
  if (method === 'waterBath') return WATER_BATH_BRACKETS;
  return PRESSURE_TABLE.filter((row) => row.gauge === gauge).map((row) => row.bracket);
}

/** Returns whether any table puts `upperFt` in a higher bracket than `lowerFt`. */
export function crossesBracketBoundary(lowerFt, upperFt) {
  return ALL_BRACKETS.some(({ minFt }) => lowerFt < minFt && minFt <= upperFt);
}

/**
 * Returns `{ method, processMinutes, psi, bracket }`, where `psi` is null for a water bath, or
 * `{ errorCode }`. It never falls back to another row. A positive `dialErrorPsi` reads high.
 */
export function getProcessSchedule({ recipe, pack, jarSize, altitudeFt, gauge, dialErrorPsi = 0 }) {
  if (!isTestedAltitude(altitudeFt)) return { errorCode: 'altitudeOutOfRange' };

  const processMinutes = getProcessMinutes({ recipe, pack, jarSize, altitudeFt });
  if (processMinutes === null) return { errorCode: 'untestedCombination' };

  const method = getMethod(recipe);
  if (method === 'waterBath') {
    return { method, processMinutes, psi: null, bracket: findWaterBathBracket(altitudeFt) };
  }

  const pressure = getTargetPressure({ altitudeFt, gauge, dialErrorPsi });
  return pressure.errorCode ? pressure : { method, processMinutes, ...pressure };
}
