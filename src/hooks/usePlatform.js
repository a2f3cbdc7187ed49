import { useContext } from 'react';
import { PlatformContext } from './contexts';

/** Returns the device adapters that the entry point passed to App. */
export default function usePlatform() {
  return useContext(PlatformContext);
}
