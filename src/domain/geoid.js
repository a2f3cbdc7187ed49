// scripts/generateGeoidGrid.js writes the grid and describes its encoding.
import geoidGrid from './geoidGrid.json';

function interpolateSamples(position, getSample) {
  const lowerIndex = Math.floor(position);
  const lowerSample = getSample(lowerIndex);
  const upperSample = getSample(Math.ceil(position));
  return lowerSample + (upperSample - lowerSample) * (position - lowerIndex);
}

function getGridHeightM(rowIndex, columnIndex) {
  const rowBytes = atob(geoidGrid.rows[rowIndex]);
  return rowBytes.charCodeAt(columnIndex % 360) - geoidGrid.offsetM;
}

/** Returns the height of mean sea level (EGM96) above the WGS84 ellipsoid, in meters. */
export function getGeoidHeightM({ latitude, longitude }) {
  return interpolateSamples(latitude + 90, (rowIndex) =>
    interpolateSamples(longitude + 360, (columnIndex) => getGridHeightM(rowIndex, columnIndex)),
  );
}
