import { createEmitter } from './emitter';

export function createFakeConnectivity() {
  const changes = createEmitter();
  let isConnected = true;

  return {
    subscribeToConnection(listener) {
      listener(isConnected);
      return changes.subscribe(listener);
    },

    setConnected(newIsConnected) {
      isConnected = newIsConnected;
      changes.emit(isConnected);
    },
  };
}
