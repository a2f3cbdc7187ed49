import { DEFAULT_SETTINGS } from '../domain/settings';
import { getDefaultUnit } from '../i18n/deviceLocale';
import { openAppDatabase } from './database';
import { applyLanguageSetting } from './language';

/** Resolves with `{ serviceContext, settings }`, or `{ errorCode, settings }` with defaults. */
export async function initializeApp(platform) {
  const { database, storedSettings, errorCode } = await openAppDatabase(platform);
  const settings = storedSettings ?? {
    ...DEFAULT_SETTINGS,
    unit: getDefaultUnit(platform.localization.getLocales()),
  };
  applyLanguageSetting(platform, settings.locale);
  return errorCode ? { errorCode, settings } : { serviceContext: { database, platform }, settings };
}
