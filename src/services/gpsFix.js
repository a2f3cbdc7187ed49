import { resolveGpsAltitude } from '../domain/gpsAltitude';

export const GPS_TIMEOUT_SEC = 15;

/**
 * Takes one location fix. Resolves with the result of resolveGpsAltitude, or with the errorCode
 * 'timeout' or 'unavailable'. The coordinates are neither returned nor stored.
 */
export function measureAltitude({ platform: { clock, location } }) {
  const deadlineMs = clock.getNowMs() + GPS_TIMEOUT_SEC * 1000;
  let unsubscribeFromTicks;

  // expo-location has no timeout and cannot cancel a request.
  const timeoutResult = new Promise((resolve) => {
    unsubscribeFromTicks = clock.subscribeToTicks(() => {
      if (clock.getNowMs() >= deadlineMs) resolve({ errorCode: 'timeout' });
    });
  });
  const fixResult = location.getCurrentCoords().then(
    (coords) => resolveGpsAltitude(coords, location.verticalDatum),
    () => ({ errorCode: 'unavailable' }),
  );

  return Promise.race([fixResult, timeoutResult]).finally(unsubscribeFromTicks);
}
