import { useCallback, useEffect, useMemo, useState } from 'react';
import { ActiveSessionContext } from '../../hooks/useActiveSession';
import useServiceContext from '../../hooks/useServiceContext';
import { loadActiveSession } from '../../services/sessions';

/** Provides the stored session only, so no screen shows a transition before it is saved. */
export default function ActiveSessionProvider({ children }) {
  const serviceContext = useServiceContext();
  const [state, setState] = useState({ session: undefined, hasLoadFailed: false });

  const reload = useCallback(
    () =>
      loadActiveSession(serviceContext).then(
        (session) => {
          const next = { session, hasLoadFailed: false };
          // Most writes do not concern the session, and must not re-render its consumers.
          setState((current) =>
            JSON.stringify(current) === JSON.stringify(next) ? current : next,
          );
        },
        (error) => {
          console.warn('Loading the active session failed', error);
          setState((current) => ({ ...current, hasLoadFailed: true }));
        },
      ),
    [serviceContext],
  );

  useEffect(() => {
    reload();
    return serviceContext.database.subscribeToWrites(reload);
  }, [reload, serviceContext]);

  const value = useMemo(() => ({ ...state, reload }), [state, reload]);
  return <ActiveSessionContext value={value}>{children}</ActiveSessionContext>;
}
