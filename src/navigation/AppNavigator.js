import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import useReducedMotion from '../hooks/useReducedMotion';
import useSettings from '../hooks/useSettings';
import { useTheme } from '../theme';
import { navigationRef } from './navigationRef';
import { routes } from './routes';

const Stack = createStackNavigator();

const INSTANT_TIMING = { animation: 'timing', config: { duration: 0 } };
const INSTANT_FADE = {
  animation: 'fade',
  transitionSpec: { open: INSTANT_TIMING, close: INSTANT_TIMING },
};

export default function AppNavigator() {
  const { settings } = useSettings();
  const { colors, direction, isDark } = useTheme();
  const isReducedMotion = useReducedMotion();

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background },
    }),
    [colors, isDark],
  );

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      direction={direction}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        initialRouteName={settings.disclaimerAcceptedAt === null ? 'Onboarding' : 'Home'}
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isReducedMotion && INSTANT_FADE),
        }}
      >
        {Object.entries(routes).map(([name, getComponent]) => (
          <Stack.Screen key={name} name={name} getComponent={getComponent} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
});
