import { screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

test('shows the altitude in the chosen unit', async () => {
  await renderApp({ settings: { altitudeFt: 1969, unit: 'm' } });

  expect(screen.getByText('600 m')).toBeOnTheScreen();
});

test('asks to confirm a restored altitude', async () => {
  await renderApp({ settings: { needsAltitudeConfirmation: true } });

  expect(screen.getByRole('button', { name: 'Confirm altitude' })).toBeOnTheScreen();
});
