import { parseISO } from 'date-fns/parseISO';

/** Returns a formatter of epoch milliseconds or a local YYYY-MM-DD date. */
function createDateFormatter(locale, options) {
  // Thai and Persian default to other calendars.
  const dateTimeFormat = new Intl.DateTimeFormat(locale, { calendar: 'gregory', ...options });
  return (value) => dateTimeFormat.format(typeof value === 'string' ? parseISO(value) : value);
}

export function createTimeFormatters({ locale, t }) {
  const integerFormat = new Intl.NumberFormat(locale);
  const twoDigitFormat = new Intl.NumberFormat(locale, { minimumIntegerDigits: 2 });
  const timeOptions = { hour: 'numeric', minute: '2-digit' };

  return {
    formatDate: createDateFormatter(locale, { year: 'numeric', month: 'short', day: 'numeric' }),
    /** Spells the month in every language; some languages number the short month. */
    formatLongDate: createDateFormatter(locale, { year: 'numeric', month: 'long', day: 'numeric' }),
    formatMonthDay: createDateFormatter(locale, { month: 'short', day: 'numeric' }),
    formatMonth: createDateFormatter(locale, { year: 'numeric', month: 'long' }),
    formatTime: createDateFormatter(locale, timeOptions),
    formatDateTime: createDateFormatter(locale, { month: 'short', day: 'numeric', ...timeOptions }),

    /** Keeps whole minutes past an hour ("90:00"), as the tables publish them. */
    formatCountdown: (seconds) =>
      `${integerFormat.format(Math.floor(seconds / 60))}:${twoDigitFormat.format(seconds % 60)}`,

    formatDuration(durationMs) {
      const totalMinutes = Math.ceil(durationMs / 60_000);
      const hours = integerFormat.format(Math.floor(totalMinutes / 60));
      const minutes = integerFormat.format(totalMinutes % 60);
      return totalMinutes < 60
        ? t('units.min', { amount: minutes })
        : t('units.hoursAndMinutes', { hours, minutes });
    },
  };
}
