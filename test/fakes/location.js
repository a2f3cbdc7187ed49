const DEFAULT_COORDS = { latitude: 32.22, longitude: -110.97, altitude: 700, altitudeAccuracy: 10 };

export function createFakeLocation({ verticalDatum = 'seaLevel' } = {}) {
  let permissionStatus = 'granted';
  let getCoords = async () => DEFAULT_COORDS;

  return {
    verticalDatum,
    requestPermission: async () => permissionStatus,
    async getCurrentCoords() {
      if (permissionStatus === 'denied') throw new Error('Location permission is denied');
      return getCoords();
    },

    setPermissionStatus(status) {
      permissionStatus = status;
    },
    /** `coords` may be a promise, for a fix that arrives late. */
    setCoords(coords) {
      getCoords = async () => coords;
    },
    setError(error) {
      getCoords = () => Promise.reject(error);
    },
  };
}
