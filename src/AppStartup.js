import { useFonts } from 'expo-font';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppContent from './AppContent';
import DirectionView from './components/DirectionView';
import FormattersProvider from './components/providers/FormattersProvider';
import SettingsProvider from './components/providers/SettingsProvider';
import { ServiceContext } from './hooks/contexts';
import usePlatform from './hooks/usePlatform';
import DatabaseErrorScreen from './screens/DatabaseErrorScreen';
import { initializeApp } from './services/initializeApp';
import { ThemeProvider } from './theme';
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
    return (
      <ThemeProvider>
        <FormattersProvider unit={startup.settings.unit}>
          <DirectionView style={StyleSheet.absoluteFill}>
            <DatabaseErrorScreen errorCode={startup.errorCode} onRetry={initialize} />
          </DirectionView>
        </FormattersProvider>
      </ThemeProvider>
    );
  }
  return (
    <ServiceContext value={startup.serviceContext}>
      <SettingsProvider initialSettings={startup.settings}>
        <AppContent />
      </SettingsProvider>
    </ServiceContext>
  );
}
