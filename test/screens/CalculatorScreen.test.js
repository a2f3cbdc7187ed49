import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { loadSettings } from '../../src/services/settings';
import { press, renderApp, typeText, withServiceContext } from '../support/renderApp';

function openCalculator(settings) {
  return renderApp({
    settings: { altitudeFt: 2300, gauge: 'dial', ...settings },
    route: ['Calculator'],
  });
}

async function selectRecipe(pickerName, recipeName) {
  await press(pickerName);
  await typeText('Search foods', recipeName);
  await press(recipeName);
}

async function calculateRecipe(recipeName, settings) {
  const app = await openCalculator(settings);
  await selectRecipe('Choose a food', recipeName);
  return app;
}

test('shows no time until a food is chosen', async () => {
  await openCalculator();

  expect(screen.queryByLabelText(/^Processing time/)).toBeNull();
});

test('starts on the pack and jar size with the longest time', async () => {
  await calculateRecipe('Peaches');

  expect(screen.getByLabelText('Processing time: 35 min')).toBeOnTheScreen();
});

test('explains the bracket', async () => {
  await calculateRecipe('Peaches');

  expect(screen.getByText('Your altitude 2,300 ft → bracket 1,001–3,000 ft')).toBeOnTheScreen();
});

test('disables an untested jar size and gives the reason', async () => {
  await calculateRecipe('Tomato salsa');

  expect(screen.getByRole('radio', { name: 'Quart' })).toBeDisabled();
  expect(screen.getByText(/Quart: no tested time for this food/)).toBeOnTheScreen();
});

test('names the jar size in the result when another food changes it', async () => {
  await calculateRecipe('Peaches');
  await press('Quart', 'radio');

  await selectRecipe('Peaches', 'Tomato salsa');

  expect(within(screen.getByTestId('calculator-result')).getByText('Pint')).toBeOnTheScreen();
});

test('explains a canner that has both gauges', async () => {
  await calculateRecipe('Green beans');

  await press('My canner has both');

  expect(screen.getByText(/If the weight only closes the vent/)).toBeOnTheScreen();
});

test('removes the result while the altitude is invalid', async () => {
  await calculateRecipe('Peaches');

  await typeText('Altitude', '');

  expect(screen.queryByLabelText(/^Processing time/)).toBeNull();
});

test('announces the result to a screen reader', async () => {
  await calculateRecipe('Green beans');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    expect.stringMatching(/^Pressure, 25\smin, 12\spsi, Dial gauge$/),
  );
});

test('saves nothing', async () => {
  const { platform } = await calculateRecipe('Green beans');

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
    await calculateRecipe('Green beans', { altitudeFt: 8001, gauge });

    expect(screen.getByText(/Bernardin/)).toBeOnTheScreen();
  },
);
