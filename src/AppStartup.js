import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import AppContent from './AppContent';
import SettingsProvider from './components/SettingsProvider';
import { ServiceContext } from './hooks/contexts';
import usePlatform from './hooks/usePlatform';
import { initializeApp } from './services/initializeApp';
import { fontAssets } from './theme/fonts';

/** Keeps the splash screen up until the fonts, the database and the settings are ready. */
export default function AppStartup() {
  const platform = usePlatform();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const [startup, setStartup] = useState(null);
  const isReady = startup !== null && (areFontsLoaded || fontError !== null);

  const initialize = useCallback(() => initializeApp(platform).then(setStartup), [platform]);

  useEffect(() => {
    initialize();
  }, [initialize]);

  useEffect(() => {
    if (isReady) platform.splash.hide();
  }, [isReady, platform]);

  if (!isReady) {
    return null;
  }
  if (startup.errorCode) {
    // The database error screen needs ThemeProvider, FormattersProvider and DirectionView above it.
    throw new Error(`Cannot open the database: ${startup.errorCode}`);
  }
  return (
    <ServiceContext value={startup.serviceContext}>
      <SettingsProvider initialSettings={startup.settings}>
        <AppContent />
      </SettingsProvider>
    </ServiceContext>
  );
}
