import './nativeModules';

import { addEventListener, configure } from '@react-native-community/netinfo';
import { createConnectivity } from '../../src/platform/connectivity';

test('turns the reachability probe off', () => {
  createConnectivity();
  expect(configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('maps isConnected %s to %s, whatever the reachability', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribeToConnection(listener);
  addEventListener.mock.lastCall[0]({ isConnected, isInternetReachable: false });
  expect(listener).toHaveBeenCalledWith(expected);
});
