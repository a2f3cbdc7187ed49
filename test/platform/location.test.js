import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';
import { createLocation } from '../../src/platform/location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getCurrentPositionAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test('reports the vertical datum of the operating system', () => {
  const expectedDatum = { android: 'ellipsoid', ios: 'seaLevel' }[Platform.OS];
  expect(createLocation().verticalDatum).toBe(expectedDatum);
});

test.each([
  ['granted', { granted: true, android: { accuracy: 'fine' } }],
  ['granted', { granted: true, ios: { accuracy: 'full' } }],
  ['approximate', { granted: true, android: { accuracy: 'coarse' } }],
  ['approximate', { granted: true, ios: { accuracy: 'reduced' } }],
  ['denied', { granted: false, android: { accuracy: 'none' } }],
  ['denied', { granted: false, ios: { accuracy: 'reduced' } }],
])('returns permission %s for %j', async (expectedStatus, response) => {
  requestForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await createLocation().requestPermission()).toBe(expectedStatus);
});

test('returns a fix of the highest accuracy', async () => {
  getCurrentPositionAsync.mockResolvedValue({ coords: { altitude: 700 } });
  expect(await createLocation().getCurrentCoords()).toEqual({ altitude: 700 });
  expect(getCurrentPositionAsync).toHaveBeenCalledWith({ accuracy: Accuracy.Highest });
});
