import { useCallback, useEffect, useMemo, useRef, useState } from 'react';
import { SettingsContext } from '../../hooks/contexts';
import useServiceContext from '../../hooks/useServiceContext';
import { applyLanguageSetting } from '../../services/language';
import { loadSettings, saveSettingsChanges } from '../../services/settings';
import { ThemeProvider } from '../../theme';
import FormattersProvider from './FormattersProvider';

const areSettingsEqual = (first, second) =>
  Object.keys(first).every((key) => first[key] === second[key]);

/** Provides the settings, and the theme and formatters that follow from them. */
export default function SettingsProvider({ initialSettings, children }) {
  const serviceContext = useServiceContext();
  const { database, platform } = serviceContext;
  const [settings, setSettings] = useState(initialSettings);
  const latestSettingsRef = useRef(initialSettings);

  const applySettings = useCallback(
    (newSettings) => {
      latestSettingsRef.current = newSettings;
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

  const updateSettings = useCallback(
    async (changes) => {
      // The settings row requires an altitude, so earlier choices stay in memory until one is given.
      const isStored = latestSettingsRef.current.altitudeFt !== null;
      const allChanges = isStored ? changes : { ...latestSettingsRef.current, ...changes };
      const isStorable = isStored || allChanges.altitudeFt !== null;
      applySettings(
        isStorable ? await saveSettingsChanges(serviceContext, allChanges) : allChanges,
      );
    },
    [applySettings, serviceContext],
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
