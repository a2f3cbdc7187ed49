import ActiveSessionProvider from './components/ActiveSessionProvider';
import TimerMonitor from './components/TimerMonitor';
import useActiveSession from './hooks/useActiveSession';
import { navigationRef } from './navigation/navigationRef';

function openSession() {
  // The navigator is not mounted while the crash screen shows.
  if (navigationRef.isReady()) navigationRef.navigate('Session', undefined, { pop: true });
}

function ActiveTimerMonitor() {
  const { session } = useActiveSession();
  return session ? <TimerMonitor session={session} onAlarmStop={openSession} /> : null;
}

/** Provides the active session, and runs its keep-awake and its alarm on every screen. */
export default function SessionRoot({ children }) {
  return (
    <ActiveSessionProvider>
      {children}
      <ActiveTimerMonitor />
    </ActiveSessionProvider>
  );
}
