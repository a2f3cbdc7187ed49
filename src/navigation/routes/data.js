export const dataRoutes = {
  Backup: () => require('../../screens/BackupScreen').default,
  Restore: () => require('../../screens/RestoreScreen').default,
  RestoreComplete: () => require('../../screens/RestoreCompleteScreen').default,
};
