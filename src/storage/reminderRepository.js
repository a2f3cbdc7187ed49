import { REMINDER_ID_PREFIX } from '../domain/notificationPlan';
import { PANTRY_ITEM_TABLE } from './pantryItemRepository';
import { selectRecord } from './rows';

const HAS_REMINDER = 'jarsLeft > 0 AND reminderOn = 1';
const REMINDER_ID = `'${REMINDER_ID_PREFIX}' || bestBy`;

// The value that reminderNotificationId must have, given the JSON array of scheduled ids in ?1.
const EXPECTED_ID = `CASE
  WHEN ${HAS_REMINDER} AND ${REMINDER_ID} IN (SELECT value FROM json_each(?1)) THEN ${REMINDER_ID}
END`;

/** Returns the item whose reminder is earliest, due or not, or null. */
export function getEarliestReminderItem(connection) {
  const sql = `SELECT * FROM pantryItem WHERE ${HAS_REMINDER} ORDER BY bestBy LIMIT 1`;
  return selectRecord(connection, PANTRY_ITEM_TABLE, sql);
}

/** Returns one `{ bestBy, names }` per best-by date after `afterDate`, soonest first. */
export async function listReminderDays(connection, { afterDate, limit }) {
  const rows = await connection.getAllAsync(
    `SELECT bestBy, json_group_array(DISTINCT name) AS names FROM pantryItem
     WHERE ${HAS_REMINDER} AND bestBy > ? GROUP BY bestBy ORDER BY bestBy LIMIT ?`,
    [afterDate, limit],
  );
  return rows.map(({ bestBy, names }) => ({ bestBy, names: JSON.parse(names) }));
}

export async function hasStaleReminderIds(connection, scheduledIds) {
  const row = await connection.getFirstAsync(
    `SELECT 1 FROM pantryItem WHERE reminderNotificationId IS NOT ${EXPECTED_ID} LIMIT 1`,
    [JSON.stringify(scheduledIds)],
  );
  return Boolean(row);
}

/** Stores each item's reminder id if it is in `scheduledIds`, and null otherwise. */
export async function updateReminderIds(connection, scheduledIds) {
  await connection.runAsync(
    `UPDATE pantryItem SET reminderNotificationId = ${EXPECTED_ID}
     WHERE reminderNotificationId IS NOT ${EXPECTED_ID}`,
    [JSON.stringify(scheduledIds)],
  );
}
