import { formatISO } from 'date-fns/formatISO';

/** Returns the local calendar date of `instant` (epoch milliseconds or a Date) as YYYY-MM-DD. */
export function toCalendarDate(instant) {
  return formatISO(instant, { representation: 'date' });
}
