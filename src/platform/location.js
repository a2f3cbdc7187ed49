import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import { Platform } from 'react-native';

export function createLocation() {
  return {
    // Android reports the height above the WGS84 ellipsoid, iOS the height above mean sea level.
    verticalDatum: Platform.OS === 'android' ? 'ellipsoid' : 'seaLevel',

    async requestPermission() {
      const { granted, android, ios } = await requestForegroundPermissionsAsync();
      if (android?.accuracy === 'coarse') return 'approximate';
      if (!granted) return 'denied';
      return ios?.accuracy === 'reduced' ? 'approximate' : 'granted';
    },

    async getCurrentCoords() {
      // The default accuracy may use a network fix, which has no altitude.
      const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Highest });
      return coords;
    },
  };
}
