import { createAlarm } from './alarm';
import { createAppState } from './appState';
import { createClock } from './clock';
import { createConnectivity } from './connectivity';
import { createDatePicker } from './datePicker';
import { createDocumentPicker } from './documentPicker';
import { createFiles } from './files';
import { createHaptics } from './haptics';
import { createIds } from './ids';
import { createImageEncoder } from './imageEncoder';
import { createKeepAwake } from './keepAwake';
import { createLinking } from './linking';
import { createLocalization } from './localization';
import { createLocation } from './location';
import { createNotifier } from './notifier';
import { createPhotoPicker } from './photoPicker';
import { createPrinter } from './printer';
import { createQrScanner } from './qrScanner';
import { createSharing } from './sharing';
import { createSplash } from './splash';
import { createSqlite } from './sqlite';

/** Creates the platform object, the app's only route to the device. */
export function createPlatform() {
  return {
    alarm: createAlarm(),
    appState: createAppState(),
    clock: createClock(),
    connectivity: createConnectivity(),
    datePicker: createDatePicker(),
    documentPicker: createDocumentPicker(),
    files: createFiles(),
    haptics: createHaptics(),
    ids: createIds(),
    imageEncoder: createImageEncoder(),
    keepAwake: createKeepAwake(),
    linking: createLinking(),
    localization: createLocalization(),
    location: createLocation(),
    notifier: createNotifier(),
    photoPicker: createPhotoPicker(),
    printer: createPrinter(),
    qrScanner: createQrScanner(),
    sharing: createSharing(),
    splash: createSplash(),
    sqlite: createSqlite(),
  };
}
