import { useEffect, useState } from 'react';
import Button from '../../components/Button';

const ENABLE_DELAY_MS = 600;

/**
 * A button that is briefly disabled after it appears. It takes the position of the button just
 * pressed, so the second half of a double tap would otherwise start, pause or confirm a timer.
 */
export default function DelayedButton(buttonProps) {
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timeoutId = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);
  return <Button isDisabled={!isEnabled} {...buttonProps} />;
}
