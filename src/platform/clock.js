const TICK_INTERVAL_MS = 250;

export function createClock() {
  return {
    getNowMs: () => Date.now(),
    subscribeToTicks(listener) {
      const intervalId = setInterval(listener, TICK_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
  };
}
