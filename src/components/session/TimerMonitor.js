import { useState } from 'react';
import { getTimerPhase, isAlarmDue } from '../../domain/session/timer';
import useAlarmSound from '../../hooks/useAlarmSound';
import useClockValue from '../../hooks/useClockValue';
import useKeepAwake from '../../hooks/useKeepAwake';
import useSessionAction from '../../hooks/useSessionAction';
import AlarmOverlay from './AlarmOverlay';

/** Keeps the screen on while the session's timer runs, and sounds the alarm when it ends. */
export default function TimerMonitor({ session, onAlarmStop }) {
  const { dispatch } = useSessionAction(session);
  // Also held in memory, so that the alarm stops even if the dismissal cannot be saved.
  const [dismissedEndsAt, setDismissedEndsAt] = useState(null);
  const isRunning = useClockValue((nowMs) => getTimerPhase(session, nowMs) === 'running');
  const isDue = useClockValue((nowMs) => isAlarmDue(session, nowMs));
  const isRinging = isDue && dismissedEndsAt !== session.timerEndsAt;

  // A screen that locked would suspend the app and silence the alarm.
  useKeepAwake(isRunning || isRinging);
  useAlarmSound(isRinging);

  function handleStop() {
    setDismissedEndsAt(session.timerEndsAt);
    dispatch('dismissAlarm');
    onAlarmStop();
  }

  return isRinging ? <AlarmOverlay session={session} onStop={handleStop} /> : null;
}
