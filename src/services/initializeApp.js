import { DEFAULT_SETTINGS } from '../domain/settings';
import { getDefaultUnit } from '../i18n/deviceLocale';
import { openAppDatabase } from './database';
import { applyLanguageSetting } from './language';
import { loadSettings } from './settings';

async function openStorage(platform) {
  const { database, errorCode } = await openAppDatabase(platform);
  if (errorCode) {
    return { errorCode };
  }
  const serviceContext = { database, platform };
  try {
    return { serviceContext, storedSettings: await loadSettings(serviceContext) };
  } catch {
    await database.close();
    return { errorCode: 'unreadable' };
  }
}

/** Resolves with `{ serviceContext, settings }`, or `{ errorCode, settings }` with defaults. */
export async function initializeApp(platform) {
  const { storedSettings, ...storage } = await openStorage(platform);
  const settings = storedSettings ?? {
    ...DEFAULT_SETTINGS,
    unit: getDefaultUnit(platform.localization.getLocales()),
  };
  applyLanguageSetting(platform, settings.locale);
  return { ...storage, settings };
}
