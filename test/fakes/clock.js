import { createEmitter } from './emitter';

// 2027-08-14 10:00 local time.
export const INITIAL_NOW_MS = new Date(2027, 7, 14, 10).getTime();

/** A frozen clock. It ticks only when `advance` is called. */
export function createFakeClock() {
  const ticks = createEmitter();
  let nowMs = INITIAL_NOW_MS;

  return {
    getNowMs: () => nowMs,
    subscribeToTicks: ticks.subscribe,

    advance(durationMs) {
      nowMs += durationMs;
      ticks.emit();
    },
  };
}
