import { createClock } from '../../src/platform/clock';
import { getOptions, subscribeToOptions } from '../options';

/** The real clock plus the toolbar's offset. */
export function createBrowserClock() {
  const clock = createClock();
  return {
    getNowMs: () => clock.getNowMs() + getOptions().clockOffsetMs,
    // A changed offset is a tick, so a due notification is delivered before the app can cancel it.
    subscribeToTicks(listener) {
      const unsubscribeFromTicks = clock.subscribeToTicks(listener);
      const unsubscribeFromOptions = subscribeToOptions(listener);
      return () => {
        unsubscribeFromTicks();
        unsubscribeFromOptions();
      };
    },
  };
}
