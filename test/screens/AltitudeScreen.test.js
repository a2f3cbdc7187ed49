import { screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { loadSettings } from '../../src/services/settings';
import { getRouteName, press, renderApp, typeText, withServiceContext } from '../support/renderApp';

const renderScreen = (settings) => renderApp({ settings, route: ['Altitude'] });

test('returns to Home, which shows the saved altitude and gauge', async () => {
  await renderApp();

  await press(/Change/);
  await typeText('Altitude', '2500');
  await press('Weighted gauge', 'radio');
  await press('Save');

  expect(getRouteName()).toBe('Home');
  expect(screen.getByText('2,500 ft')).toBeOnTheScreen();
  expect(screen.getByText('Weighted gauge')).toBeOnTheScreen();
});

test('saving confirms a restored altitude', async () => {
  const { platform } = await renderScreen({ needsAltitudeConfirmation: true });

  await press('Save');

  const settings = await withServiceContext(platform, loadSettings);
  expect(settings.needsAltitudeConfirmation).toBe(false);
});

test.each([
  ['Reads high', '1 psi', 1],
  ['Reads high', '2 psi', 2],
  ['Reads low', '2 psi', -2],
  ['Reads low', 'More', -3],
])('stores "%s" by "%s" as a dial error of %d', async (direction, magnitude, dialErrorPsi) => {
  const { platform } = await renderScreen({ gauge: 'dial' });

  await press(direction, 'radio');
  await press(magnitude, 'radio');
  await press('Save');

  expect(await withServiceContext(platform, loadSettings)).toMatchObject({ dialErrorPsi });
});

test('advises replacing a dial that is more than 2 psi off', async () => {
  await renderScreen({ gauge: 'dial', dialErrorPsi: 3 });

  expect(screen.getByText(/Replace the gauge/)).toBeOnTheScreen();
});

test('has no dial test for a weighted gauge', async () => {
  await renderScreen({ gauge: 'weighted' });

  expect(screen.queryByText('Dial test result')).toBeNull();
});

test('asks before it discards a change', async () => {
  await renderScreen();

  await typeText('Altitude', '2500');
  await press('Back');

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
});

test('closes the keyboard before it asks about a change', async () => {
  await renderScreen();
  await typeText('Altitude', '2500');
  const dismissSpy = jest.spyOn(Keyboard, 'dismiss');

  await press('Back');

  expect(dismissSpy).toHaveBeenCalled();
});

test('goes back without a question when nothing changed', async () => {
  await renderScreen();

  await press('Back');

  expect(getRouteName()).toBe('Home');
});

test('reports a failed save and keeps the form', async () => {
  const { platform } = await renderScreen();
  platform.sqlite.setShouldFailWrites(true);

  await typeText('Altitude', '2500');
  await press('Save');

  expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  expect(screen.getByLabelText('Altitude')).toHaveDisplayValue('2500');
});
