import { convertFeetToMeters, convertMetersToFeet } from './altitude';

export const JAR_VOLUMES_ML = { halfPint: 237, pint: 473, quart: 946 };

// Spoons use the metric measuring spoon sizes, which are 1.4% larger than the US ones.
const CONVERSIONS = {
  in: { unit: 'cm', factor: 2.54 },
  lb: { unit: 'g', factor: 453.592 },
  tsp: { unit: 'ml', factor: 5 },
  tbsp: { unit: 'ml', factor: 15 },
  cup: { unit: 'ml', factor: 236.588 },
  pint: { unit: 'ml', factor: 473.176 },
  quart: { unit: 'ml', factor: 946.353 },
  gallon: { unit: 'ml', factor: 3785.41 },
  psi: { unit: 'kpa', factor: 6.895, step: 1 },
  fahrenheit: { unit: 'celsius', factor: 5 / 9, offset: -32, step: 1 },
};

const THOUSANDFOLD_UNITS = { g: 'kg', ml: 'l' };

function getRoundingStep(value) {
  if (value < 20) return 0.1;
  if (value < 100) return 1;
  if (value < 1000) return 5;
  return 10;
}

function convertAmount(amount, { factor, offset = 0, step }, isAcid) {
  const value = (amount + offset) * factor;
  const roundingStep = step ?? getRoundingStep(value);
  // toFixed removes floating-point noise, which would make Math.ceil add a whole step.
  const stepCount = Number((value / roundingStep).toFixed(6));
  const roundedStepCount = isAcid ? Math.ceil(stepCount) : Math.round(stepCount);
  return Number((roundedStepCount * roundingStep).toFixed(1));
}

/** Returns the metric quantity, or null for a unit such as minutes. Acid amounts round up. */
export function convertToMetric({ amount, maxAmount, unit, isAcid }) {
  const conversion = CONVERSIONS[unit];
  if (!conversion) {
    return null;
  }
  const metricAmount = convertAmount(amount, conversion, isAcid);
  const largerUnit = metricAmount >= 1000 ? THOUSANDFOLD_UNITS[conversion.unit] : undefined;
  const divisor = largerUnit ? 1000 : 1;
  return {
    amount: metricAmount / divisor,
    maxAmount: maxAmount && convertAmount(maxAmount, conversion, isAcid) / divisor,
    unit: largerUnit ?? conversion.unit,
  };
}

/** Returns the highest whole number of meters that converts to at most `maxFt`. */
export function getBracketLimitM(maxFt) {
  const nearestM = convertFeetToMeters(maxFt);
  return convertMetersToFeet(nearestM) > maxFt ? nearestM - 1 : nearestM;
}
