import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { loadSettings } from '../../src/services/settings';
import { press, renderApp, typeText, withServiceContext } from '../support/renderApp';

function openCalculator(recipeId, settings) {
  return renderApp({
    settings: { altitudeFt: 2300, gauge: 'dial', ...settings },
    route: ['Calculator', { recipeId }],
  });
}

test('shows no time until a food is chosen', async () => {
  await openCalculator(undefined);

  expect(screen.queryByLabelText(/^Processing time/)).toBeNull();
});

test('calculates the food chosen in the picker', async () => {
  await openCalculator(undefined);

  await press('Choose a food');
  await press(/Applesauce/);

  expect(screen.getByLabelText('Processing time: 25 min')).toBeOnTheScreen();
});

test('starts on the pack and jar size with the longest time', async () => {
  await openCalculator('peaches');

  expect(screen.getByLabelText('Processing time: 35 min')).toBeOnTheScreen();
});

test('explains the bracket', async () => {
  await openCalculator('peaches');

  expect(screen.getByText('Your altitude 2,300 ft → bracket 1,001–3,000 ft')).toBeOnTheScreen();
});

test('disables an untested jar size and gives the reason', async () => {
  await openCalculator('tomato-salsa');

  expect(screen.getByRole('radio', { name: 'Quart' })).toBeDisabled();
  expect(screen.getByText(/Quart: no tested time for this food/)).toBeOnTheScreen();
});

test('removes the result while the altitude is invalid', async () => {
  await openCalculator('peaches');

  await typeText('Altitude', '');

  expect(screen.queryByLabelText(/^Processing time/)).toBeNull();
});

test('announces the result to a screen reader', async () => {
  await openCalculator('green-beans');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Pressure, 25\smin, 12\spsi, Dial gauge$/),
  );
});

test('saves nothing', async () => {
  const { platform } = await openCalculator('green-beans');

  await typeText('Altitude', '7000');
  await press('Weighted gauge', 'radio');

  expect(await withServiceContext(platform, loadSettings)).toMatchObject({
    altitudeFt: 2300,
    gauge: 'dial',
  });
});

test.each(['dial', null])(
  'credits Bernardin above 8,000 ft when the gauge is %s',
  async (gauge) => {
    await openCalculator('green-beans', { altitudeFt: 8001, gauge });

    expect(screen.getByText(/Bernardin/)).toBeOnTheScreen();
  },
);
