import { endOfDay } from 'date-fns/endOfDay';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { parseISO } from 'date-fns/parseISO';

export const COOLING_HOURS = 12;
const LAST_REMINDER_HOURS = 22;
export const UNSEALED_JAR_LIMIT_HOURS = 24;

function getTimesAfterProcess({ processEndedAt, finishedAt }) {
  return {
    processEndedAt,
    opensAt: finishedAt + hoursToMilliseconds(COOLING_HOURS),
    lastReminderAt: processEndedAt + hoursToMilliseconds(LAST_REMINDER_HOURS),
    deadlineAt: processEndedAt + hoursToMilliseconds(UNSEALED_JAR_LIMIT_HOURS),
  };
}

/**
 * Returns the instants of the seal check of `batch`, in epoch milliseconds.
 * A batch logged afterwards has no `processEndedAt`; its deadline counts from the start of its date.
 */
export function getSealCheckTimes(batch) {
  if (batch.processEndedAt !== null) return getTimesAfterProcess(batch);

  const dayStartMs = parseISO(batch.date).getTime();
  const times = getTimesAfterProcess({ ...batch, processEndedAt: dayStartMs });
  // Shown as "Aug 14, 11:59 PM", because "Aug 15, 12:00 AM" can be read as the end of Aug 15.
  return { ...times, deadlineAt: Math.min(times.deadlineAt, endOfDay(dayStartMs).getTime()) };
}

export function isSealCheckOpen(batch, nowMs) {
  return nowMs >= getSealCheckTimes(batch).opensAt;
}

/** Returns 'refrigerateOrReprocess' up to 24 hours after `processEndedAt`, otherwise 'discard'. */
export function getUnsealedJarAdvice({ processEndedAt, nowMs }) {
  const isWithinLimit = nowMs - processEndedAt <= hoursToMilliseconds(UNSEALED_JAR_LIMIT_HOURS);
  return isWithinLimit ? 'refrigerateOrReprocess' : 'discard';
}

/**
 * Returns the pending batch to check next, or undefined: first one whose unsealed jars can still
 * be saved, then an overdue one, then one that is still cooling. The oldest wins a tie.
 */
export function selectBatchToCheck(pendingBatches, nowMs) {
  const candidates = pendingBatches
    .map((batch) => ({ batch, ...getSealCheckTimes(batch) }))
    .sort((a, b) => a.opensAt - b.opensAt);
  const urgent = candidates.find(
    ({ opensAt, deadlineAt }) => opensAt <= nowMs && nowMs <= deadlineAt,
  );
  return (urgent ?? candidates[0])?.batch;
}

// `seals` has one entry per jar: true (sealed), false (not sealed) or null (unmarked).

/** Marks an unmarked jar as sealed, and inverts a marked one. */
export function toggleSeal(seals, jarIndex) {
  return seals.map((sealed, index) => (index === jarIndex ? !sealed : sealed));
}

export function markRemainingSealed(seals) {
  return seals.map((sealed) => sealed ?? true);
}

export function countSeals(seals) {
  const countValue = (value) => seals.filter((sealed) => sealed === value).length;
  return {
    sealedCount: countValue(true),
    unsealedCount: countValue(false),
    unmarkedCount: countValue(null),
  };
}
