import i18n from '../i18n';
import { getFormatLocale } from '../i18n/deviceLocale';
import { createFormatters } from '../i18n/formatters';

const getSealCheckRoute = (batchId) => ({ name: 'SealCheck', params: { batchId } });

const CONTENT_GETTERS = {
  timer: ({ stepId }) => ({
    title: i18n.t(`notifications.${stepId}.title`),
    body: i18n.t(`notifications.${stepId}.body`),
    route: { name: 'Session' },
  }),
  sealOpen: ({ batchId, name }) => ({
    title: name,
    body: i18n.t('notifications.sealOpen'),
    route: getSealCheckRoute(batchId),
  }),
  sealLast: ({ batchId, name, deadlineAt }, { formatDateTime }) => ({
    title: name,
    body: i18n.t('sealCheck.deadline', { deadline: formatDateTime(deadlineAt) }),
    route: getSealCheckRoute(batchId),
  }),
  reminder: ({ bestBy, names }, { formatDate, joinDetails }) => ({
    title: i18n.t('notifications.reminder', { date: formatDate(bestBy) }),
    body: joinDetails(names),
    route: { name: 'Pantry', params: { filter: 'useSoon' } },
  }),
};

/** Converts entries of the notification plan to the notifier's shape, in the active language. */
export function createNotifications({ localization }, entries) {
  // Most writes change no notification, and Intl objects are slow to construct.
  if (entries.length === 0) return [];
  const locale = getFormatLocale(i18n.language, localization.getLocales());
  const formatters = createFormatters({ locale });

  return entries.map((entry) => ({
    id: entry.id,
    fireAtMs: entry.fireAtMs,
    channel: entry.type === 'timer' ? 'timer' : 'pantry',
    ...CONTENT_GETTERS[entry.type](entry, formatters),
  }));
}
