export const sealRoutes = {
  SealCheck: () => require('../../screens/SealCheckScreen').default,
  Troubleshooting: () => require('../../screens/TroubleshootingScreen').default,
};
