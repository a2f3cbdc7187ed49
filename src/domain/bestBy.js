import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import { setHours } from 'date-fns/setHours';
import { toCalendarDate } from './calendarDate';

export const REMINDER_LEAD_DAYS = 30;
const REMINDER_HOUR = 9;

/** Returns `batchDate` plus `shelfLifeMonths`, clamped to the last day of a shorter month. */
export function getBestByDate(batchDate, shelfLifeMonths) {
  return toCalendarDate(addMonths(parseISO(batchDate), shelfLifeMonths));
}

/** Returns 09:00 local time, 30 calendar days before `bestBy`, in epoch milliseconds. */
export function getReminderTimeMs(bestBy) {
  return addDays(setHours(parseISO(bestBy), REMINDER_HOUR), -REMINDER_LEAD_DAYS).getTime();
}

/** Returns the latest best-by date that has the status 'soon' at `nowMs`. */
export function getLatestSoonDate(nowMs) {
  return toCalendarDate(addDays(nowMs, REMINDER_LEAD_DAYS));
}

/** Returns the latest best-by date whose reminder time is at or before `nowMs`. */
export function getLatestDueDate(nowMs) {
  const latestSoonDate = getLatestSoonDate(nowMs);
  if (getReminderTimeMs(latestSoonDate) <= nowMs) return latestSoonDate;
  return toCalendarDate(addDays(nowMs, REMINDER_LEAD_DAYS - 1));
}

/** Returns 'past' from the day after `bestBy`, 'soon' within 30 days of it, otherwise 'fresh'. */
export function getBestByStatus(bestBy, nowMs) {
  if (bestBy < toCalendarDate(nowMs)) return 'past';
  return bestBy <= getLatestSoonDate(nowMs) ? 'soon' : 'fresh';
}
