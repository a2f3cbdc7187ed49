import ActiveSessionProvider from './components/providers/ActiveSessionProvider';
import TimerMonitor from './components/session/TimerMonitor';
import useActiveSession from './hooks/useActiveSession';
import { openRoute } from './navigation/openRoute';

const openSession = () => openRoute({ name: 'Session' });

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
