import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import DirectionView from './components/DirectionView';
import ErrorBoundary from './components/ErrorBoundary';
import usePendingPhotoRecovery from './hooks/usePendingPhotoRecovery';
import useServiceContext from './hooks/useServiceContext';
import AppNavigator from './navigation/AppNavigator';
import NotificationRoot from './NotificationRoot';
import CrashScreen from './screens/CrashScreen';
import { cleanUpFiles } from './services/startup';
import SessionRoot from './SessionRoot';

export default function AppContent() {
  const serviceContext = useServiceContext();
  usePendingPhotoRecovery();

  useEffect(() => {
    cleanUpFiles(serviceContext);
  }, [serviceContext]);

  // Only the navigator is inside the error boundary, so a failed screen cannot stop the alarm.
  return (
    <DirectionView style={styles.root}>
      <NotificationRoot>
        <SessionRoot>
          <ErrorBoundary Fallback={CrashScreen}>
            <AppNavigator />
          </ErrorBoundary>
        </SessionRoot>
      </NotificationRoot>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
