import { DEFAULT_SETTINGS } from '../domain/settings';
import { getSettings, saveSettings } from '../storage/settingsRepository';

/** Resolves with null before onboarding. */
export function loadSettings({ database }) {
  return database.read(getSettings);
}

/** Merges inside the transaction, so that concurrent changes to other fields are kept. */
export function saveSettingsChanges({ database }, changes) {
  return database.write(async (connection) => {
    const storedSettings = await getSettings(connection);
    const settings = { ...DEFAULT_SETTINGS, ...storedSettings, ...changes };
    await saveSettings(connection, settings);
    return settings;
  });
}
