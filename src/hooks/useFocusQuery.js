import { useIsFocused } from '@react-navigation/native';
import { useEffect, useReducer, useState } from 'react';
import useServiceContext from './useServiceContext';

/**
 * Runs the memoized `load(serviceContext)` on focus and, while focused, after each committed write
 * and each return to the foreground. `data` is undefined until the first result arrives.
 */
export default function useFocusQuery(load) {
  const serviceContext = useServiceContext();
  const isFocused = useIsFocused();
  const [result, setResult] = useState({ data: undefined, hasLoadFailed: false });
  const [reloadCount, reload] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    if (!isFocused) {
      return undefined;
    }
    let latestRunId = 0;

    async function runQuery() {
      const runId = ++latestRunId;
      try {
        const data = await load(serviceContext);
        if (runId === latestRunId) setResult({ data, hasLoadFailed: false });
      } catch (error) {
        if (runId !== latestRunId) return;
        console.warn('Query failed', error);
        setResult({ data: undefined, hasLoadFailed: true });
      }
    }

    runQuery();
    const unsubscribeFromWrites = serviceContext.database.subscribeToWrites(runQuery);
    const unsubscribeFromForeground =
      serviceContext.platform.appState.subscribeToForeground(runQuery);
    return () => {
      latestRunId += 1;
      unsubscribeFromWrites();
      unsubscribeFromForeground();
    };
  }, [isFocused, load, reloadCount, serviceContext]);

  return { ...result, reload };
}
