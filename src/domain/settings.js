// altitudeFt has no default: assuming sea level would under-process everywhere else. The settings
// table refuses null, so the first save must carry an altitude.
export const DEFAULT_SETTINGS = {
  unit: 'ft',
  altitudeFt: null,
  altitudeSource: 'manual',
  gauge: null,
  dialErrorPsi: 0,
  theme: 'system',
  locale: null,
  shelfLifeMonths: 12,
  disclaimerAcceptedAt: null,
  isLocationDenied: false,
  needsAltitudeConfirmation: false,
  lastBackupAt: null,
  pendingPhotoBatchId: null,
  labelSheetId: null,
};
