const DENVER = { latitude: 39.74, longitude: -104.99 };

export const GPS_RESULTS = {
  tucson: {
    label: 'Tucson, 700 m',
    coords: { latitude: 32.22, longitude: -110.97, altitude: 700, altitudeAccuracy: 10 },
  },
  denver: { label: 'Denver, 1,609 m', coords: { ...DENVER, altitude: 1609, altitudeAccuracy: 8 } },
  atlanta: {
    label: 'Atlanta, near a bracket edge',
    coords: { latitude: 33.75, longitude: -84.39, altitude: 295, altitudeAccuracy: 5 },
  },
  tooHigh: {
    label: 'La Paz, above the tables',
    coords: { latitude: -16.5, longitude: -68.15, altitude: 3640, altitudeAccuracy: 10 },
  },
  poorAccuracy: {
    label: 'Poor accuracy',
    coords: { ...DENVER, altitude: 1609, altitudeAccuracy: 120 },
  },
  noAltitude: { label: 'No altitude', coords: { ...DENVER, altitude: 0, altitudeAccuracy: 0 } },
  approximate: { label: 'Approximate location only', permissionStatus: 'approximate' },
  timeout: { label: 'No fix (timeout)' },
};
