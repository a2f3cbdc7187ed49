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

  const recordUse = (pantryItemId) =>
    save(async () => {
      const usedItem = await decrementJarsLeft(serviceContext, { pantryItemId });
      if (!usedItem) return;
      setUndoStack((stack) => [usedItem, ...stack]);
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
