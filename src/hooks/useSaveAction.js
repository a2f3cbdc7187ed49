import { useRef, useState } from 'react';

/**
 * Wraps a write. `save(...args)` runs `action` and resolves to its result. It resolves to
 * undefined when `action` throws, and when it is ignored because an earlier call is still running.
 */
export default function useSaveAction(action) {
  // State updates are deferred, so only a ref blocks a second tap in the same frame.
  const isRunningRef = useRef(false);
  const [isSaving, setIsSaving] = useState(false);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  async function save(...args) {
    if (isRunningRef.current) {
      return undefined;
    }
    isRunningRef.current = true;
    setIsSaving(true);
    setHasSaveFailed(false);
    try {
      return await action(...args);
    } catch (error) {
      console.warn('Save action failed', error);
      setHasSaveFailed(true);
      return undefined;
    } finally {
      isRunningRef.current = false;
      setIsSaving(false);
    }
  }

  return { save, isSaving, hasSaveFailed };
}
