import { createAppState } from '../../src/platform/appState';
import { createIds } from '../../src/platform/ids';
import { createFakeHaptics } from '../../test/fakes/haptics';
import { createFakeKeepAwake } from '../../test/fakes/keepAwake';
import { createFakeSplash } from '../../test/fakes/splash';
import { createBrowserAlarm } from './alarm';
import { createBrowserClock } from './clock';
import { createBrowserConnectivity } from './connectivity';
import { createBrowserDatePicker } from './datePicker';
import { chooseFiles } from './fileChooser';
import { createBrowserFiles } from './files';
import { createBrowserImageEncoder } from './imageEncoder';
import { createBrowserLocalization } from './localization';
import { createBrowserLocation } from './location';
import { createBrowserNotifier } from './notifier';
import { createBrowserPhotoPicker } from './photoPicker';
import { createBrowserPrinter } from './printer';
import { createBrowserQrScanner } from './qrScanner';
import { createBrowserSharing } from './sharing';
import { createBrowserSqlite } from './sqlite';

/** Uses a real adapter where it works in a browser, and a stand-in everywhere else. */
export async function createBrowserPlatform() {
  const clock = createBrowserClock();
  const files = await createBrowserFiles();

  return {
    alarm: createBrowserAlarm(),
    appState: createAppState(),
    clock,
    connectivity: createBrowserConnectivity(),
    datePicker: createBrowserDatePicker(),
    documentPicker: { pickFile: async () => (await chooseFiles(files))[0] ?? null },
    files,
    haptics: createFakeHaptics(),
    ids: createIds(),
    imageEncoder: createBrowserImageEncoder({ files }),
    keepAwake: createFakeKeepAwake(),
    linking: {
      openUrl: async (url) => window.open(url, '_blank', 'noopener'),
      openSystemSettings: async () => window.alert('A phone opens its system settings here.'),
    },
    localization: createBrowserLocalization(),
    location: createBrowserLocation(),
    notifier: createBrowserNotifier({ clock }),
    photoPicker: createBrowserPhotoPicker({ files }),
    printer: createBrowserPrinter({ files }),
    qrScanner: createBrowserQrScanner(),
    sharing: createBrowserSharing({ files }),
    splash: createFakeSplash(),
    sqlite: createBrowserSqlite({ files }),
  };
}
