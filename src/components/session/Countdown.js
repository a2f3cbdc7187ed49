import { getRemainingSec } from '../../domain/session/timer';
import useClockValue from '../../hooks/useClockValue';
import useFormatters from '../../hooks/useFormatters';
import AppText from '../AppText';

/** The time left on the session's current timer. A clock tick re-renders only this text. */
export default function Countdown({ session, ...textProps }) {
  const { formatCountdown } = useFormatters();
  const remainingSec = useClockValue((nowMs) => getRemainingSec(session, nowMs));
  return (
    <AppText role="timer" variant="timer" {...textProps}>
      {formatCountdown(remainingSec)}
    </AppText>
  );
}
