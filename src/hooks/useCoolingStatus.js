import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { COOLING_HOURS, getSealCheckTimes } from '../domain/sealCheck';
import useClockValue from './useClockValue';

/** Returns `{ remainingMs, progress }` until the seal check opens, updated once a minute. */
export default function useCoolingStatus(batch) {
  const { opensAt } = getSealCheckTimes(batch);
  const remainingMinutes = useClockValue((nowMs) =>
    Math.max(0, Math.ceil((opensAt - nowMs) / millisecondsInMinute)),
  );
  const remainingMs = remainingMinutes * millisecondsInMinute;
  const progress = Math.max(0, 1 - remainingMs / (COOLING_HOURS * millisecondsInHour));
  return { remainingMs, progress };
}
