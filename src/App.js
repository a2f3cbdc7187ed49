import { StatusBar } from 'expo-status-bar';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import AppStartup from './AppStartup';
import ReducedMotionProvider from './components/providers/ReducedMotionProvider';
import { PlatformContext } from './hooks/contexts';
import i18n from './i18n';

/** `platform` is the app's only route to the device. Each entry point supplies its own. */
export default function App({ platform }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <PlatformContext value={platform}>
          <I18nextProvider i18n={i18n}>
            <ReducedMotionProvider>
              {/* The header gradient is dark in both themes. */}
              <StatusBar style="light" />
              <AppStartup />
            </ReducedMotionProvider>
          </I18nextProvider>
        </PlatformContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
