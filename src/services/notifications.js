import { getLatestDueDate } from '../domain/bestBy';
import { getNotificationPlan, MAX_NOTIFICATION_COUNT } from '../domain/notificationPlan';
import { listPendingBatches } from '../storage/pendingBatchRepository';
import {
  hasStaleReminderIds,
  listReminderDays,
  updateReminderIds,
} from '../storage/reminderRepository';
import { getActiveSession, updateSession } from '../storage/sessionRepository';
import { createNotifications } from './notificationContent';

// The latest run for each database. It resolves with the plan entries that it left scheduled.
const latestRuns = new WeakMap();

function loadSources(database, nowMs) {
  return database.read(async (connection) => ({
    session: await getActiveSession(connection),
    pendingBatches: await listPendingBatches(connection),
    reminderDays: await listReminderDays(connection, {
      afterDate: getLatestDueDate(nowMs),
      limit: MAX_NOTIFICATION_COUNT,
    }),
  }));
}

async function cancelUnplanned(notifier, plan) {
  const scheduledIds = await notifier.getScheduledIds();
  const unplannedIds = scheduledIds.filter((id) => !plan.some((entry) => entry.id === id));
  await Promise.all(unplannedIds.map((id) => notifier.cancelNotification(id)));
}

/** Schedules what differs from `previousEntries`, and resolves with `plan` minus the failures. */
async function scheduleChanged(platform, plan, previousEntries) {
  const previousJson = new Set(previousEntries.map((entry) => JSON.stringify(entry)));
  const changedEntries = plan.filter((entry) => !previousJson.has(JSON.stringify(entry)));
  const results = await Promise.allSettled(
    createNotifications(platform, changedEntries).map((notification) =>
      platform.notifier.scheduleNotification(notification),
    ),
  );
  const failedEntries = changedEntries.filter((_, index) => results[index].status === 'rejected');
  return plan.filter((entry) => !failedEntries.includes(entry));
}

function getTimerId(entries) {
  return entries.find((entry) => entry.type === 'timer')?.id ?? null;
}

/** Writes only if a stored id differs, because every write starts another run. */
async function saveNotificationIds(database, session, scheduledEntries) {
  const scheduledIds = scheduledEntries.map((entry) => entry.id);
  const notificationId = getTimerId(scheduledEntries);
  const hasStaleIds =
    (session !== null && session.notificationId !== notificationId) ||
    (await database.read((connection) => hasStaleReminderIds(connection, scheduledIds)));
  if (!hasStaleIds) return;

  await database.write(async (connection) => {
    if (session) await updateSession(connection, session.id, { notificationId });
    await updateReminderIds(connection, scheduledIds);
  });
}

function logSyncError(error) {
  console.warn('A step of syncNotifications failed; the next run repeats it', error);
}

async function runSync({ database, platform }, previousEntries) {
  const nowMs = platform.clock.getNowMs();
  const sources = await loadSources(database, nowMs);
  const plan = getNotificationPlan(sources, nowMs);

  await cancelUnplanned(platform.notifier, plan).catch(logSyncError);
  const scheduledEntries = await scheduleChanged(platform, plan, previousEntries);
  await saveNotificationIds(database, sources.session, scheduledEntries).catch(logSyncError);

  return { scheduledEntries, hasTimerFailed: getTimerId(scheduledEntries) !== getTimerId(plan) };
}

/**
 * Makes the pending notifications match the database. Runs never overlap and never reject.
 * `shouldRescheduleAll` also schedules unchanged entries, which the system may have dropped.
 * Resolves with `{ scheduledEntries, hasTimerFailed }`.
 */
export function syncNotifications(serviceContext, { shouldRescheduleAll = false } = {}) {
  const previousRun = latestRuns.get(serviceContext.database) ?? { scheduledEntries: [] };
  const run = Promise.resolve(previousRun)
    .then(({ scheduledEntries }) =>
      runSync(serviceContext, shouldRescheduleAll ? [] : scheduledEntries),
    )
    .catch((error) => {
      logSyncError(error);
      return { scheduledEntries: [], hasTimerFailed: true };
    });
  latestRuns.set(serviceContext.database, run);
  return run;
}
