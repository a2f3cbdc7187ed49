import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

test.each([
  ['the disclaimer', /planning and timing aid/],
  ['that device backups include the data', /device backups/],
  ['the source of the dial pressure that USDA lacks', /above 8,000 ft comes from .* Bernardin/],
  ['that translations are not reviewed', /machine-translated/],
  ['the version', /^Version \d+\.\d+\.\d+$/],
])('states %s', async (_, expectedText) => {
  await renderApp({ route: ['About'] });

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

test('opens the USDA guide', async () => {
  const { platform } = await renderApp({ route: ['About'] });

  await press('Open the source', 'link');

  expect(platform.linking.openedUrls).toEqual([expect.stringContaining('https://nchfp.uga.edu/')]);
});
