import { screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { loadSettings } from '../../src/services/settings';
import { createFakeLocation } from '../fakes/location';
import { createFakePlatform } from '../fakes/platform';
import {
  advanceClock,
  navigateTo,
  press,
  renderApp,
  runAndFlush,
  typeText,
  withServiceContext,
} from '../support/renderApp';

const CONFIRM_TITLE = 'Does this look right?';
const TIMEOUT_MESSAGE = 'No GPS reading arrived within 15 sec.';

async function renderForm(locationOptions) {
  const platform = createFakePlatform({ location: createFakeLocation(locationOptions) });
  await renderApp({ platform, settings: { altitudeFt: 500 }, route: ['Altitude'] });
  return platform;
}

/** Starts a detection and returns a function that delivers its fix. */
async function startPendingDetection({ location }) {
  let resolveCoords;
  location.setCoords(new Promise((resolve) => (resolveCoords = resolve)));
  await press('Detect altitude');
  return () => runAndFlush(() => resolveCoords({ altitude: 700, altitudeAccuracy: 10 }));
}

test('stores a detected altitude that the user accepts', async () => {
  const platform = await renderForm();

  await press('Detect altitude');
  await press('Use this altitude');
  await press('Save');

  expect(await withServiceContext(platform, loadSettings)).toMatchObject({
    altitudeFt: 2297,
    altitudeSource: 'gps',
  });
});

test('keeps the earlier altitude when the user rejects the detected one', async () => {
  await renderForm();

  await press('Detect altitude');
  await press('Type it instead');

  expect(screen.getByLabelText('Altitude')).toHaveDisplayValue('500');
});

test('says why an altitude just below a bracket is rounded up', async () => {
  const { location } = await renderForm();
  location.setCoords({ altitude: 295, altitudeAccuracy: 5 });

  await press('Detect altitude');

  expect(screen.getByText('1,034 ft')).toBeOnTheScreen();
  expect(screen.getByText(/rounded up for safety/)).toBeOnTheScreen();
});

test('corrects an ellipsoid height of 280 m in Atlanta to 311 m', async () => {
  const { location } = await renderForm({ verticalDatum: 'ellipsoid' });
  location.setCoords({ latitude: 33.75, longitude: -84.39, altitude: 280, altitudeAccuracy: 5 });

  await press('Detect altitude');

  expect(screen.getByText('311 m')).toBeOnTheScreen();
});

test('discards the earlier altitude when the detected one is above the limit', async () => {
  const { location } = await renderForm();
  location.setCoords({ altitude: 3600, altitudeAccuracy: 5 });

  await press('Detect altitude');

  expect(screen.getByText('No tested times for this altitude')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test.each([
  ['Location access was denied.', (location) => location.setPermissionStatus('denied')],
  [
    'Approximate location has no altitude.',
    (location) => location.setPermissionStatus('approximate'),
  ],
  [
    'Location is off or unavailable.',
    (location) => location.setError(new Error('Provider disabled')),
  ],
  [
    'Your phone reported no altitude.',
    (location) => location.setCoords({ altitude: 0, altitudeAccuracy: 0 }),
  ],
  [
    'The GPS reading is not accurate enough.',
    (location) => location.setCoords({ altitude: 700, altitudeAccuracy: 51 }),
  ],
])('falls back to manual entry with the message %p', async (expectedMessage, configureLocation) => {
  const { location } = await renderForm();
  configureLocation(location);

  await press('Detect altitude');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByText('Type your altitude instead.')).toBeOnTheScreen();
});

test('confirms a fix above an open dialog without a second Modal on iOS', async () => {
  const deliverFix = await startPendingDetection(await renderForm());
  await press('My canner has both');

  await deliverFix();

  expect(screen.getByText(CONFIRM_TITLE)).toBeOnTheScreen();
  expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 1 : 2);
});

test('times out at 15 seconds and no earlier', async () => {
  const platform = await renderForm();
  await startPendingDetection(platform);

  await advanceClock(platform, 14_999);
  expect(screen.queryByText(TIMEOUT_MESSAGE)).toBeNull();

  await advanceClock(platform, 1);
  expect(screen.getByText(TIMEOUT_MESSAGE)).toBeOnTheScreen();
});

test.each([
  ['the timeout', (platform) => advanceClock(platform, 15_000)],
  ['the user has typed', () => typeText('Altitude', '5280')],
  ['another screen has opened', () => navigateTo('About')],
])('ignores a fix that arrives after %s', async (_, interruptDetection) => {
  const platform = await renderForm();
  const deliverFix = await startPendingDetection(platform);

  await interruptDetection(platform);
  await deliverFix();

  expect(screen.queryByText(CONFIRM_TITLE, { includeHiddenElements: true })).toBeNull();
});
