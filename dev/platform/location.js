import { GPS_RESULTS } from '../gpsResults';
import { getOptions } from '../options';

const FIX_DELAY_MS = 600;

export function createBrowserLocation() {
  const getGpsResult = () => GPS_RESULTS[getOptions().gpsResultId];

  return {
    verticalDatum: 'seaLevel',
    async requestPermission() {
      if (getOptions().arePermissionsDenied) return 'denied';
      return getGpsResult().permissionStatus ?? 'granted';
    },
    getCurrentCoords: () =>
      new Promise((resolve) => {
        const { coords } = getGpsResult();
        if (coords) setTimeout(resolve, FIX_DELAY_MS, coords);
      }),
  };
}
