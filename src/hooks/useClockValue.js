import { useSyncExternalStore } from 'react';
import usePlatform from './usePlatform';

/**
 * Returns `selectValue(nowMs)` and re-renders only when a clock tick changes it. The value must be
 * a primitive that is coarser than a millisecond, such as remaining seconds or a phase.
 */
export default function useClockValue(selectValue) {
  const { clock } = usePlatform();
  return useSyncExternalStore(clock.subscribeToTicks, () => selectValue(clock.getNowMs()));
}
