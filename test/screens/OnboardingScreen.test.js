import { screen } from '@testing-library/react-native';
import { navigationRef } from '../../src/navigation/navigationRef';
import { loadSettings } from '../../src/services/settings';
import { createFakePlatform } from '../fakes/platform';
import { renderOnboardingAltitude } from '../support/onboarding';
import {
  getRouteName,
  press,
  renderApp,
  restartApp,
  typeText,
  withServiceContext,
} from '../support/renderApp';

async function submitAltitude(text) {
  await typeText('Altitude', text);
  await press('Done');
}

test.each([
  ['Language', 'LanguagePicker'],
  ['Restore from a backup', 'Restore'],
])('"%s" on the first page opens %s', async (name, expectedRouteName) => {
  await renderApp({ settings: null });

  await press(name);

  expect(getRouteName()).toBe(expectedRouteName);
});

test('does not continue until the disclaimer is acknowledged', async () => {
  await renderApp({ settings: null });

  await press('Get started');

  expect(screen.getByText('Improperly canned low-acid foods can cause botulism')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('assumes no altitude', async () => {
  await renderOnboardingAltitude();

  expect(screen.getByLabelText('Altitude')).toHaveDisplayValue('');
  expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
});

test('starts on meters in a metric region', async () => {
  const platform = createFakePlatform();
  platform.localization.setLocales([
    { languageTag: 'en-AU', languageCode: 'en', regionCode: 'AU', measurementSystem: 'metric' },
  ]);

  await renderOnboardingAltitude({ platform });

  expect(screen.getByRole('radio', { name: 'Meters' })).toBeChecked();
});

test('stores the altitude and the acknowledgment, and no gauge', async () => {
  const { platform } = await renderOnboardingAltitude();

  await submitAltitude('5,280');

  expect(await withServiceContext(platform, loadSettings)).toMatchObject({
    altitudeFt: 5280,
    gauge: null,
    disclaimerAcceptedAt: platform.clock.getNowMs(),
  });
});

test('ends on Home with no route behind it', async () => {
  await renderOnboardingAltitude();

  await submitAltitude('0');

  expect(getRouteName()).toBe('Home');
  expect(navigationRef.canGoBack()).toBe(false);
});

test('is not shown on the next start', async () => {
  const { platform } = await renderOnboardingAltitude();
  await submitAltitude('500');

  await restartApp(platform);

  expect(getRouteName()).toBe('Home');
});

test('reports a failed save and keeps the altitude', async () => {
  const { platform } = await renderOnboardingAltitude();
  platform.sqlite.setShouldFailWrites(true);

  await submitAltitude('500');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Altitude')).toHaveDisplayValue('500');
});

test('a denied location leaves a note in Settings', async () => {
  const { platform } = await renderOnboardingAltitude();
  platform.location.setPermissionStatus('denied');
  await press('Detect altitude');
  await submitAltitude('500');

  await restartApp(platform);
  await press('Settings');

  expect(screen.getByText('Location access was denied.')).toBeOnTheScreen();
});
