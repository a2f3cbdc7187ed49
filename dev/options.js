import { createEmitter } from '../test/fakes/emitter';

const STORAGE_KEY = 'jarful.options';
const DEFAULT_OPTIONS = {
  clockOffsetMs: 0,
  gpsResultId: 'tucson',
  arePermissionsDenied: false,
  isOffline: false,
  shouldFailWrites: false,
};

const changes = createEmitter();

export const subscribeToOptions = changes.subscribe;

/** Returns the state of the simulated phone. It persists across reloads. */
export function getOptions() {
  return { ...DEFAULT_OPTIONS, ...JSON.parse(localStorage.getItem(STORAGE_KEY)) };
}

export function setOptions(options) {
  localStorage.setItem(STORAGE_KEY, JSON.stringify({ ...getOptions(), ...options }));
  changes.emit();
}
