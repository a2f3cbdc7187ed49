import { navigationRef } from './navigationRef';

/** Shows a route, returning to it if it is on the stack. On a cold start it waits for the stack. */
export function openRoute({ name, params }) {
  const navigate = () => navigationRef.navigate(name, params, { pop: true });
  if (navigationRef.isReady()) {
    navigate();
    return;
  }
  const unsubscribe = navigationRef.addListener('ready', () => {
    unsubscribe();
    navigate();
  });
}
