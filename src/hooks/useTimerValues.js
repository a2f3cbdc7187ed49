import { getDepressurizeMinutes, getWaterCover } from '../domain/session/preparation';
import { getTimerMinutes } from '../domain/session/timer';
import useFormatters from './useFormatters';

/** Returns the formatted placeholder values for the text of a step that has a timer. */
export default function useTimerValues(session) {
  const { formatMinutes, formatPressure, formatQuantity } = useFormatters();
  const time = formatMinutes(getTimerMinutes(session));
  if (session.method === 'waterBath') {
    return { time, depth: formatQuantity(getWaterCover(session.processMinutes)) };
  }
  return {
    time,
    pressure: formatPressure(session.psi),
    depressurizeTime: formatMinutes(getDepressurizeMinutes(session.jarSize)),
  };
}
