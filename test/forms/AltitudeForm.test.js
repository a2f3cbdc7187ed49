import { screen } from '@testing-library/react-native';
import { loadSettings } from '../../src/services/settings';
import { press, renderApp, typeText, withServiceContext } from '../support/renderApp';

const renderForm = (settings) => renderApp({ settings, route: ['Altitude'] });

async function saveForm(platform) {
  await press('Save');
  return withServiceContext(platform, loadSettings);
}

describe('typing', () => {
  test('shows the altitude in the other unit', async () => {
    await renderForm();

    await typeText('Altitude', '5.280');

    expect(screen.getByText('5,280 ft = 1,609 m')).toBeOnTheScreen();
  });

  test.each([
    ['', 'Enter your altitude.'],
    ['-20', 'Below sea level? Enter 0'],
    ['52.8', 'Enter a whole number, without decimals.'],
    ['5,2800', 'A separator is misplaced. Enter digits only.'],
    ['high', 'Enter digits only, without letters or symbols.'],
    ['10001', 'No tested times for this altitude'],
  ])('refuses %p with the message %p', async (text, expectedMessage) => {
    await renderForm();

    await typeText('Altitude', text);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('stores "600 m", typed while Feet is selected, as 1,969 ft', async () => {
    const { platform } = await renderForm({ unit: 'ft' });

    await typeText('Altitude', '600 m');

    expect(await saveForm(platform)).toMatchObject({ altitudeFt: 1969, unit: 'm' });
  });

  test('keeps a typed unit selected after its letters are deleted', async () => {
    await renderForm({ unit: 'ft' });

    await typeText('Altitude', '600 m');
    await typeText('Altitude', '600');

    expect(screen.getByText('600 m = 1,969 ft')).toBeOnTheScreen();
  });

  test('replaces a detected altitude with a manual one', async () => {
    const { platform } = await renderForm({ altitudeSource: 'gps' });

    await typeText('Altitude', '900');

    expect(await saveForm(platform)).toMatchObject({ altitudeFt: 900, altitudeSource: 'manual' });
  });
});

describe('switching the unit', () => {
  test('converts a stored altitude', async () => {
    await renderForm({ altitudeFt: 1969 });

    await press('Meters', 'radio');

    expect(screen.getByLabelText('Altitude')).toHaveDisplayValue('600');
  });

  test('keeps a stored 3,001 ft, although its 914 m would parse as 2,999 ft', async () => {
    const { platform } = await renderForm({ altitudeFt: 3001 });

    await press('Meters', 'radio');

    expect(await saveForm(platform)).toMatchObject({ altitudeFt: 3001, unit: 'm' });
  });

  test('reads 600 as meters when Meters is pressed after typing it', async () => {
    const { platform } = await renderForm();

    await typeText('Altitude', '600');
    await press('Meters', 'radio');

    expect(await saveForm(platform)).toMatchObject({ altitudeFt: 1969, unit: 'm' });
  });

  test.each([
    ['600 m', 1969],
    ['600 ft', 600],
  ])('asks before it reads typed meters as feet: %s gives %d ft', async (answer, altitudeFt) => {
    const { platform } = await renderForm({ unit: 'm' });

    await typeText('Altitude', '600');
    await press('Feet', 'radio');
    await press(answer);

    expect(await saveForm(platform)).toMatchObject({ altitudeFt, unit: 'ft' });
  });

  test('replaces a typed unit', async () => {
    await renderForm();

    await typeText('Altitude', '600 ft');
    await press('Meters', 'radio');

    expect(screen.getByText('600 m = 1,969 ft')).toBeOnTheScreen();
  });

  test('still refuses 3,600 m after a switch to feet', async () => {
    await renderForm({ unit: 'm' });

    await typeText('Altitude', '3600');
    await press('Feet', 'radio');
    await press('3600 m');

    expect(screen.getByText('No tested times for this altitude')).toBeOnTheScreen();
  });
});

test('saving an unchanged field in meters keeps altitudeFt', async () => {
  const { platform } = await renderForm({ altitudeFt: 3001, unit: 'm' });

  expect(await saveForm(platform)).toMatchObject({ altitudeFt: 3001 });
});
