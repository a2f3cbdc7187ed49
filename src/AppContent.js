import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import DirectionView from './components/DirectionView';
import ErrorBoundary from './components/ErrorBoundary';
import useServiceContext from './hooks/useServiceContext';
import AppNavigator from './navigation/AppNavigator';
import CrashScreen from './screens/CrashScreen';
import { cleanUpFiles } from './services/startup';

export default function AppContent() {
  const serviceContext = useServiceContext();

  useEffect(() => {
    cleanUpFiles(serviceContext);
  }, [serviceContext]);

  // Only the navigator is inside the error boundary, so a failed screen cannot stop the alarm.
  return (
    <DirectionView style={styles.root}>
      <ErrorBoundary Fallback={CrashScreen}>
        <AppNavigator />
      </ErrorBoundary>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
