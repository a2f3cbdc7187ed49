import { hasAnyBatch, listPendingBatches } from '../storage/pendingBatchRepository';
import { getEarliestReminderItem } from '../storage/reminderRepository';

/** Loads the candidates for Home's next step. Which one is due depends on the current time. */
export function loadNextStep({ database }) {
  return database.read(async (connection) => ({
    pendingBatches: await listPendingBatches(connection),
    reminderItem: await getEarliestReminderItem(connection),
    hasBatches: await hasAnyBatch(connection),
  }));
}
