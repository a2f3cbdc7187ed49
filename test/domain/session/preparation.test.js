import {
  getDepressurizeMinutes,
  getPreheatTemperature,
  getSterilizingMinutes,
  getWaterCover,
  isSmallPressureLoad,
} from '../../../src/domain/session/preparation';

test.each([
  [0, 10],
  [999, 10],
  [1000, 11],
  [5300, 15],
  [10_000, 20],
])('sterilizes jars at %i ft for %i minutes', (altitudeFt, expectedMinutes) => {
  expect(getSterilizingMinutes(altitudeFt)).toBe(expectedMinutes);
});

test.each([
  [30, 1],
  [35, 2],
])('covers the lids of a %i-minute process with %i in of water', (minutes, expectedInches) => {
  expect(getWaterCover(minutes)).toEqual({ amount: expectedInches, unit: 'in' });
});

test.each([
  ['raw', 140],
  ['hot', 180],
])('preheats the water bath for a %s pack to %i °F', (pack, expectedDegrees) => {
  expect(getPreheatTemperature(pack)).toEqual({ amount: expectedDegrees, unit: 'fahrenheit' });
});

test.each([
  ['pressure', 'quart', 1, true],
  ['pressure', 'quart', 2, false],
  ['pressure', 'pint', 3, true],
  ['pressure', 'pint', 4, false],
  ['waterBath', 'pint', 1, false],
])('isSmallPressureLoad of %s, %s, %i is %s', (method, jarSize, jarCount, expected) => {
  expect(isSmallPressureLoad({ method, jarSize, jarCount })).toBe(expected);
});

test.each([
  ['pint', 30],
  ['quart', 45],
])('allows a canner of %s jars %i minutes to lose its pressure', (jarSize, expectedMinutes) => {
  expect(getDepressurizeMinutes(jarSize)).toBe(expectedMinutes);
});
