import { getRecord, insertRecord, selectRecord, updateRecord } from './rows';

export const SESSION_TABLE = {
  name: 'session',
  columns: [
    'id',
    'recipeId',
    'pack',
    'jarSize',
    'jarCount',
    'altitudeFt',
    'gauge',
    'dialErrorPsi',
    'method',
    'processMinutes',
    'psi',
    'stepIndex',
    'checklist',
    'state',
    'timerStartedAt',
    'timerEndsAt',
    'timerPausedRemainingSec',
    'idleSince',
    'alarmDismissedAt',
    'notificationId',
    'processEndedAt',
    'lot',
    'restartCount',
    'startedAt',
  ],
  jsonColumns: ['checklist'],
};

export function insertSession(connection, session) {
  return insertRecord(connection, SESSION_TABLE, session);
}

export function getSession(connection, sessionId) {
  return getRecord(connection, SESSION_TABLE, sessionId);
}

export function getActiveSession(connection) {
  return selectRecord(connection, SESSION_TABLE, "SELECT * FROM session WHERE state = 'active'");
}

export function updateSession(connection, sessionId, changes) {
  return updateRecord(connection, SESSION_TABLE, sessionId, changes);
}

/** Returns the id of the batch that the session created, or null. */
export async function getSessionBatchId(connection, sessionId) {
  const sql = 'SELECT id FROM batch WHERE sessionId = ?';
  const row = await connection.getFirstAsync(sql, [sessionId]);
  return row?.id ?? null;
}

export async function listLotsByDate(connection, date) {
  const rows = await connection.getAllAsync('SELECT lot FROM batch WHERE date = ?', [date]);
  return rows.map((row) => row.lot);
}
