import { addEventListener, configure } from '@react-native-community/netinfo';

export function createConnectivity() {
  // By default netinfo polls a Google server on iOS. Without that probe `isInternetReachable` is
  // always false there, so only `isConnected` is read.
  configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which counts as connected.
    subscribeToConnection: (listener) =>
      addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}
