import { useContext } from 'react';
import { ReducedMotionContext } from './contexts';

/** Returns the current value of the system Reduce Motion setting. */
export default function useReducedMotion() {
  return useContext(ReducedMotionContext);
}
