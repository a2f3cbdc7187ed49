import { getReminderTimeMs } from '../../domain/bestBy';
import { selectBatchToCheck } from '../../domain/sealCheck';
import useClockValue from '../../hooks/useClockValue';
import QueryStatus from '../QueryStatus';
import NewBatchCard from './NewBatchCard';
import ReminderCard from './ReminderCard';
import SealCheckCard from './SealCheckCard';
import SessionCard from './SessionCard';

/** Shows the first of: the active session, a seal check, a due pantry reminder, a new batch. */
export default function NextStepCard({ sessionQuery, nextStepQuery }) {
  const { data, hasLoadFailed, reload } = nextStepQuery;
  const { pendingBatches = [], reminderItem = null, hasBatches } = data ?? {};

  const batchId = useClockValue((nowMs) => selectBatchToCheck(pendingBatches, nowMs)?.id);
  const isReminderDue = useClockValue(
    (nowMs) => reminderItem !== null && getReminderTimeMs(reminderItem.bestBy) <= nowMs,
  );

  if (sessionQuery.session === undefined) {
    return <QueryStatus hasLoadFailed={sessionQuery.hasLoadFailed} onRetry={sessionQuery.reload} />;
  }
  if (sessionQuery.session) {
    return <SessionCard session={sessionQuery.session} />;
  }
  if (!data) {
    return <QueryStatus hasLoadFailed={hasLoadFailed} onRetry={reload} />;
  }
  if (batchId) {
    return <SealCheckCard batch={pendingBatches.find((batch) => batch.id === batchId)} />;
  }
  if (isReminderDue) {
    return <ReminderCard pantryItem={reminderItem} />;
  }
  return <NewBatchCard isFirstBatch={!hasBatches} />;
}
