import { createFakeConnectivity } from '../../test/fakes/connectivity';
import { getOptions, subscribeToOptions } from '../options';

export function createBrowserConnectivity() {
  const connectivity = createFakeConnectivity();

  function updateConnection() {
    connectivity.setConnected(navigator.onLine && !getOptions().isOffline);
  }

  updateConnection();
  subscribeToOptions(updateConnection);
  window.addEventListener('online', updateConnection);
  window.addEventListener('offline', updateConnection);
  return connectivity;
}
