import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { loadSettings } from '../../src/services/settings';
import { createFakePlatform } from '../fakes/platform';
import { getRouteName, press, renderApp, withServiceContext } from '../support/renderApp';

const renderScreen = (settings) => renderApp({ settings, route: ['Settings'] });

function renderWithNotificationStatus(permissionStatus) {
  const platform = createFakePlatform();
  platform.notifier.setPermissionStatus(permissionStatus);
  return renderApp({ platform, route: ['Settings'] });
}

test.each([
  ['Meters', 'radio', { unit: 'm' }],
  ['Dark', 'radio', { theme: 'dark' }],
  ['Increase: Shelf life', 'button', { shelfLifeMonths: 13 }],
])('pressing "%s" (%s) stores %j and changes nothing else', async (name, role, expectedChange) => {
  const { platform } = await renderScreen({ altitudeFt: 3001 });
  const initialSettings = await withServiceContext(platform, loadSettings);

  await press(name, role);

  const settings = await withServiceContext(platform, loadSettings);
  expect(settings).toEqual({ ...initialSettings, ...expectedChange });
});

test('gives a screen reader the new shelf life on the pressed button', async () => {
  await renderScreen();

  await press('Increase: Shelf life');

  expect(screen.getByRole('button', { name: 'Increase: Shelf life' })).toHaveAccessibilityValue({
    text: /^13\smonths$/,
  });
});

test('reports a failed save', async () => {
  const { platform } = await renderScreen();
  platform.sqlite.setShouldFailWrites(true);

  await press('Dark', 'radio');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
});

test.each([
  ['2,297 ft, detected by GPS', { altitudeFt: 2297, altitudeSource: 'gps' }],
  ['Not chosen yet', { gauge: null }],
  ['Reads 2 psi high', { gauge: 'dial', dialErrorPsi: 2 }],
  ['Reads 1 psi low', { gauge: 'dial', dialErrorPsi: -1 }],
  ['Last backup: Jul 4, 2027', { lastBackupAt: new Date(2027, 6, 4).getTime() }],
])('shows %p', async (expectedText, settings) => {
  await renderScreen(settings);

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test.each([
  ['Altitude', 'Altitude'],
  ['Language', 'LanguagePicker'],
  ['Backup', 'Backup'],
  ['Restore from a backup', 'Restore'],
  ['About and safety', 'About'],
])('the row "%s" opens %s', async (name, expectedRouteName) => {
  await renderScreen();

  await press(name);

  expect(getRouteName()).toBe(expectedRouteName);
});

test('drops the location note after a detection is permitted', async () => {
  await renderScreen({ isLocationDenied: true });

  await press('Altitude');
  await press('Detect altitude');
  await press('Use this altitude');
  await press('Save');

  expect(getRouteName()).toBe('Settings');
  expect(screen.queryByText('Location access was denied.')).toBeNull();
});

describe('notifications', () => {
  test('requests a permission that is undetermined', async () => {
    await renderWithNotificationStatus('undetermined');

    await press('Allow notifications');

    expect(screen.getByText('Allowed')).toBeOnTheScreen();
  });

  test('opens the system settings for a denied permission', async () => {
    const { platform } = await renderWithNotificationStatus('denied');

    await press('Open phone settings');

    expect(platform.linking.hasOpenedSystemSettings()).toBe(true);
  });

  test('explains app hibernation on Android only', async () => {
    await renderScreen();

    const isNoteShown = screen.queryByText(/Pause app activity if unused/) !== null;

    expect(isNoteShown).toBe(Platform.OS === 'android');
  });
});
