import { deleteRecord, getRecord, insertRecord } from './rows';

const SETTINGS_ID = 1;

export const SETTINGS_TABLE = {
  name: 'settings',
  columns: [
    'unit',
    'altitudeFt',
    'altitudeSource',
    'gauge',
    'dialErrorPsi',
    'theme',
    'locale',
    'shelfLifeMonths',
    'disclaimerAcceptedAt',
    'isLocationDenied',
    'needsAltitudeConfirmation',
    'lastBackupAt',
    'pendingPhotoBatchId',
    'labelSheetId',
  ],
  booleanColumns: ['isLocationDenied', 'needsAltitudeConfirmation'],
  internalColumns: ['id'],
};

/** Returns null before onboarding. */
export function getSettings(connection) {
  return getRecord(connection, SETTINGS_TABLE, SETTINGS_ID);
}

/** Replaces the only row with `settings`. Must run in a transaction. */
export async function saveSettings(connection, settings) {
  await deleteRecord(connection, SETTINGS_TABLE, SETTINGS_ID);
  await insertRecord(connection, SETTINGS_TABLE, { ...settings, id: SETTINGS_ID });
}
