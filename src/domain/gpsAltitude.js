import { convertMetersToFeet } from './altitude';
import { getGeoidHeightM } from './geoid';
import { MAX_ALTITUDE_FT } from './limits';
import { crossesBracketBoundary } from './processSchedule';

const MAX_VERTICAL_ERROR_M = 50;
// Covers the interpolation error of the geoid grid.
const EXTRA_MARGIN_M = 15;

// Without a vertical fix, Android reports 0 or null and iOS reports a negative accuracy.
function hasVerticalFix({ altitude, altitudeAccuracy }) {
  const isMeasured = Number.isFinite(altitude) && altitude !== 0;
  return isMeasured && Number.isFinite(altitudeAccuracy) && altitudeAccuracy > 0;
}

function hasPosition({ latitude, longitude }) {
  return Number.isFinite(latitude) && Math.abs(latitude) <= 90 && Number.isFinite(longitude);
}

/**
 * Converts expo-location's `coords` to feet above sea level. `verticalDatum` is 'ellipsoid'
 * (Android) or 'seaLevel' (iOS). Returns `{ altitudeFt, isRoundedUp }`, or `{ errorCode }`:
 * noAltitude, poorAccuracy or altitudeOutOfRange. `isRoundedUp` means that the error margin reaches
 * a higher bracket, and that `altitudeFt` is the upper end of the margin.
 */
export function resolveGpsAltitude(coords, verticalDatum) {
  const isEllipsoidHeight = verticalDatum === 'ellipsoid';
  if (!hasVerticalFix(coords)) return { errorCode: 'noAltitude' };
  if (isEllipsoidHeight && !hasPosition(coords)) return { errorCode: 'noAltitude' };
  if (coords.altitudeAccuracy > MAX_VERTICAL_ERROR_M) return { errorCode: 'poorAccuracy' };

  const measuredM = coords.altitude - (isEllipsoidHeight ? getGeoidHeightM(coords) : 0);
  const measuredFt = convertMetersToFeet(Math.max(measuredM, 0));
  if (measuredFt > MAX_ALTITUDE_FT) return { errorCode: 'altitudeOutOfRange' };

  const upperFt = convertMetersToFeet(measuredM + coords.altitudeAccuracy + EXTRA_MARGIN_M);
  const isRoundedUp = crossesBracketBoundary(measuredFt, upperFt);
  return { altitudeFt: isRoundedUp ? upperFt : measuredFt, isRoundedUp };
}
