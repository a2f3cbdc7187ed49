import { getReminderTimeMs } from './bestBy';
import { getSealCheckTimes } from './sealCheck';
import { getStepId } from './session/steps';

// iOS keeps 64 pending notifications and drops the rest without an error.
export const MAX_NOTIFICATION_COUNT = 60;

export const REMINDER_ID_PREFIX = 'reminder-';

function planTimer(session) {
  if (!session?.timerEndsAt) return [];
  return [
    {
      // With the end time in the id, an earlier run's alarm is cancelled even if scheduling fails.
      id: `timer-${session.timerEndsAt}`,
      type: 'timer',
      fireAtMs: session.timerEndsAt,
      stepId: getStepId(session),
    },
  ];
}

function planSealCheck(batch) {
  const { opensAt, lastReminderAt, deadlineAt } = getSealCheckTimes(batch);
  const details = { batchId: batch.id, name: batch.name, deadlineAt };
  // The last reminder of a batch logged afterwards can precede the end of its cooling.
  return [
    { id: `seal-open-${batch.id}`, type: 'sealOpen', fireAtMs: opensAt, ...details },
    { id: `seal-last-${batch.id}`, type: 'sealLast', fireAtMs: lastReminderAt, ...details },
  ].filter(({ fireAtMs }) => fireAtMs >= opensAt);
}

function planReminder({ bestBy, names }) {
  const id = `${REMINDER_ID_PREFIX}${bestBy}`;
  return { id, type: 'reminder', fireAtMs: getReminderTimeMs(bestBy), bestBy, names };
}

/**
 * Returns the notifications that must be pending at `nowMs`, without their text.
 * Their order is their priority under the limit: timer, seal checks, pantry reminders.
 */
export function getNotificationPlan({ session, pendingBatches, reminderDays }, nowMs) {
  const selectUpcoming = (entries) =>
    entries.filter((entry) => entry.fireAtMs > nowMs).sort((a, b) => a.fireAtMs - b.fireAtMs);

  return [
    ...selectUpcoming(planTimer(session)),
    ...selectUpcoming(pendingBatches.flatMap(planSealCheck)),
    ...selectUpcoming(reminderDays.map(planReminder)),
  ].slice(0, MAX_NOTIFICATION_COUNT);
}
