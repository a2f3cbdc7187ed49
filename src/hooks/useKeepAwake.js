import { useEffect } from 'react';
import usePlatform from './usePlatform';

/** Keeps the screen on while `isActive` is true. */
export default function useKeepAwake(isActive) {
  const { keepAwake } = usePlatform();
  useEffect(() => {
    if (!isActive) return undefined;
    keepAwake.activate().catch((error) => console.warn('keepAwake.activate failed', error));
    return () => {
      keepAwake.deactivate().catch((error) => console.warn('keepAwake.deactivate failed', error));
    };
  }, [isActive, keepAwake]);
}
