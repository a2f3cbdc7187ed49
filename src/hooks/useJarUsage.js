import { useState } from 'react';
import { decrementJarsLeft, incrementJarsLeft } from '../services/pantry';
import useSaveAction from './useSaveAction';
import useServiceContext from './useServiceContext';

/** "Use one" with an undo stack. `lastUsedItem` is the top item, with its count after the use. */
export default function useJarUsage() {
  const serviceContext = useServiceContext();
  const [undoStack, setUndoStack] = useState([]);
  const { save, hasSaveFailed } = useSaveAction((write) => write());
  const [lastUsedItem] = undoStack;

  const recordUse = (pantryItem) =>
    save(async () => {
      const wasUsed = await decrementJarsLeft(serviceContext, { pantryItemId: pantryItem.id });
      if (!wasUsed) return;
      setUndoStack((stack) => [{ ...pantryItem, jarsLeft: pantryItem.jarsLeft - 1 }, ...stack]);
      serviceContext.platform.haptics.playSelection();
    });

  const undoLastUse = () =>
    save(async () => {
      await incrementJarsLeft(serviceContext, { pantryItemId: lastUsedItem.id });
      setUndoStack((stack) => stack.slice(1));
    });

  const clearUndoStack = () => setUndoStack([]);

  return { lastUsedItem, hasSaveFailed, recordUse, undoLastUse, clearUndoStack };
}
