import { createFakeAlarm } from './alarm';
import { createFakeAppState } from './appState';
import { createFakeClock } from './clock';
import { createFakeConnectivity } from './connectivity';
import { createFakeDatePicker } from './datePicker';
import { createFakeDocumentPicker } from './documentPicker';
import { createFakeFiles } from './files';
import { createFakeHaptics } from './haptics';
import { createFakeIds } from './ids';
import { createFakeImageEncoder } from './imageEncoder';
import { createFakeKeepAwake } from './keepAwake';
import { createFakeLinking } from './linking';
import { createFakeLocalization } from './localization';
import { createFakeLocation } from './location';
import { createFakeNotifier } from './notifier';
import { createFakePhotoPicker } from './photoPicker';
import { createFakePrinter } from './printer';
import { createFakeQrScanner } from './qrScanner';
import { createFakeSharing } from './sharing';
import { createFakeSplash } from './splash';
import { createFakeSqlite } from './sqlite';

/**
 * Creates a platform object of fakes. Each fake lists the adapter's members first and, after a
 * blank line, the members with which a test controls or inspects it.
 */
export function createFakePlatform({
  clock = createFakeClock(),
  files = createFakeFiles(),
  ...overrides
} = {}) {
  return {
    alarm: createFakeAlarm(),
    appState: createFakeAppState(),
    clock,
    connectivity: createFakeConnectivity(),
    datePicker: createFakeDatePicker(),
    documentPicker: createFakeDocumentPicker({ files }),
    files,
    haptics: createFakeHaptics(),
    ids: createFakeIds(),
    imageEncoder: createFakeImageEncoder({ files }),
    keepAwake: createFakeKeepAwake(),
    linking: createFakeLinking(),
    localization: createFakeLocalization(),
    location: createFakeLocation(),
    notifier: createFakeNotifier({ clock }),
    photoPicker: createFakePhotoPicker({ files }),
    printer: createFakePrinter({ files }),
    qrScanner: createFakeQrScanner(),
    sharing: createFakeSharing({ files }),
    splash: createFakeSplash(),
    sqlite: createFakeSqlite({ files }),
    ...overrides,
  };
}
