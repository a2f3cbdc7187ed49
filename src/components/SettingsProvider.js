import { useCallback, useEffect, useMemo, useState } from 'react';
import { SettingsContext } from '../hooks/contexts';
import useServiceContext from '../hooks/useServiceContext';
import { applyLanguageSetting } from '../services/language';
import { loadSettings, saveSettingsChanges } from '../services/settings';
import { ThemeProvider } from '../theme';
import FormattersProvider from './FormattersProvider';

const areSettingsEqual = (first, second) =>
  Object.keys(first).every((key) => first[key] === second[key]);

/** Provides the settings, and the theme and formatters that follow from them. */
export default function SettingsProvider({ initialSettings, children }) {
  const serviceContext = useServiceContext();
  const { database, platform } = serviceContext;
  const [settings, setSettings] = useState(initialSettings);

  const applySettings = useCallback(
    (newSettings) => {
      applyLanguageSetting(platform, newSettings.locale);
      setSettings((current) => (areSettingsEqual(current, newSettings) ? current : newSettings));
    },
    [platform],
  );

  // Services and a restore also write settings.
  useEffect(() => {
    async function reloadSettings() {
      try {
        const storedSettings = await loadSettings(serviceContext);
        if (storedSettings) applySettings(storedSettings);
      } catch (error) {
        console.warn('Reloading settings failed', error);
      }
    }
    return database.subscribeToWrites(reloadSettings);
  }, [applySettings, database, serviceContext]);

  // Android keeps the app running when the phone's language changes.
  useEffect(
    () =>
      platform.appState.subscribeToForeground(() =>
        applyLanguageSetting(platform, settings.locale),
      ),
    [platform, settings.locale],
  );

  // The settings row requires an altitude, so earlier choices stay in memory until one is given.
  const unsavedSettings = settings.altitudeFt === null ? settings : null;
  const updateSettings = useCallback(
    async (changes) => {
      const allChanges = { ...unsavedSettings, ...changes };
      const isStorable = !unsavedSettings || allChanges.altitudeFt !== null;
      applySettings(
        isStorable ? await saveSettingsChanges(serviceContext, allChanges) : allChanges,
      );
    },
    [applySettings, serviceContext, unsavedSettings],
  );

  const value = useMemo(() => ({ settings, updateSettings }), [settings, updateSettings]);

  return (
    <SettingsContext value={value}>
      <ThemeProvider themeName={settings.theme}>
        <FormattersProvider unit={settings.unit}>{children}</FormattersProvider>
      </ThemeProvider>
    </SettingsContext>
  );
}
