export const lookupRoutes = {
  Onboarding: () => require('../../screens/OnboardingScreen').default,
  OnboardingSafety: () => require('../../screens/OnboardingSafetyScreen').default,
  OnboardingAltitude: () => require('../../screens/OnboardingAltitudeScreen').default,
  Settings: () => require('../../screens/SettingsScreen').default,
  Altitude: () => require('../../screens/AltitudeScreen').default,
  About: () => require('../../screens/AboutScreen').default,
};
