import { screen } from '@testing-library/react-native';
import { loadSettings } from '../../src/services/settings';
import { renderOnboardingAltitude } from '../support/onboarding';
import { press, typeText, withServiceContext } from '../support/renderApp';

async function completeOnboarding(altitudeText, unitName = 'Feet') {
  const app = await renderOnboardingAltitude();
  await press(unitName, 'radio');
  await typeText('Altitude', altitudeText);
  await press('Done');
  return app;
}

async function openInCalculator(recipeName) {
  await press(/Calculator/);
  await press('Choose a food');
  await typeText('Search foods', recipeName);
  await press(recipeName);
}

test('low-acid lock: green beans use pressure, and no water bath is offered', async () => {
  await completeOnboarding('500');

  await openInCalculator('Green beans');

  expect(screen.getByText('Pressure')).toBeOnTheScreen();
  expect(screen.queryByText('Water bath')).toBeNull();
});

test('water bath bracket: 1,200 ft takes the time of 1,001–3,000 ft', async () => {
  await completeOnboarding('1,200');

  await openInCalculator('Applesauce');
  await press('Pint', 'radio');

  expect(screen.getByLabelText('Processing time: 20 min')).toBeOnTheScreen();
  expect(screen.getByText('Your altitude 1,200 ft → bracket 1,001–3,000 ft')).toBeOnTheScreen();
});

test('dial gauge pressure: 2,500 ft gives 12 psi', async () => {
  await completeOnboarding('2,500');

  await openInCalculator('Green beans');
  await press('Dial gauge', 'radio');

  expect(screen.getByLabelText('Dial gauge: 12 psi')).toBeOnTheScreen();
});

describe('metric entry: 600 m', () => {
  test('is stored as 1,969 ft', async () => {
    const { platform } = await completeOnboarding('600', 'Meters');

    expect(await withServiceContext(platform, loadSettings)).toMatchObject({ altitudeFt: 1969 });
  });

  test('gives 15 psi on a weighted gauge', async () => {
    await completeOnboarding('600', 'Meters');

    await openInCalculator('Green beans');
    await press('Weighted gauge', 'radio');

    expect(screen.getByLabelText('Weighted gauge: 15 psi (103 kPa)')).toBeOnTheScreen();
  });
});

describe('altitude limit: 11,000 ft', () => {
  test('is refused during onboarding', async () => {
    await renderOnboardingAltitude();

    await typeText('Altitude', '11,000');

    expect(screen.getByText('No tested times for this altitude')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });

  test('replaces the earlier result of the calculator with the refusal', async () => {
    await completeOnboarding('500');
    await openInCalculator('Green beans');

    await typeText('Altitude', '11,000');

    expect(screen.getByText('No tested times for this altitude')).toBeOnTheScreen();
    expect(screen.queryAllByLabelText(/\d (min|psi)/)).toEqual([]);
  });
});
