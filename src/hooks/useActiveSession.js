import { createContext, useContext } from 'react';

export const ActiveSessionContext = createContext(null);

/**
 * Returns `{ session, hasLoadFailed, reload }`. `session` is undefined until it has loaded, and
 * null when no session is active.
 */
export default function useActiveSession() {
  return useContext(ActiveSessionContext);
}
