import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ReducedMotionContext } from '../../hooks/contexts';

/** Follows the system setting while the app runs. Reanimated's own hook reads it only at start. */
export default function ReducedMotionProvider({ children }) {
  const [isReducedMotion, setIsReducedMotion] = useState(false);

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReducedMotion);
    const subscription = AccessibilityInfo.addEventListener(
      'reduceMotionChanged',
      setIsReducedMotion,
    );
    return () => subscription.remove();
  }, []);

  return <ReducedMotionContext value={isReducedMotion}>{children}</ReducedMotionContext>;
}
