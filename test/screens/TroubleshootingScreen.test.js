import { screen } from '@testing-library/react-native';
import { press, renderApp } from '../support/renderApp';

const RESTART_ANSWER = /start the whole processing time again/;

test('the first topic says to get emergency care, without a tap', async () => {
  await renderApp();
  await press('Something went wrong?');

  const [firstTopic] = screen.getAllByRole('button', { expanded: false });

  expect(firstTopic).toHaveTextContent(/Get emergency care now\. Mention home-canned food\./);
});

test('a topic shows its answer and source when it is tapped', async () => {
  await renderApp({ route: ['Troubleshooting'] });
  expect(screen.queryByText(RESTART_ANSWER)).toBeNull();

  await press('The pressure dropped or the boil stopped');

  expect(screen.getByText(RESTART_ANSWER)).toBeOnTheScreen();
  expect(screen.getByText(/USDA Complete Guide/)).toBeOnTheScreen();
});

test('only the requested topic starts expanded', async () => {
  await renderApp({ route: ['Troubleshooting', { topicId: 'jarBroke' }] });

  expect(screen.getByRole('button', { expanded: true })).toHaveTextContent(/A jar broke/);
});
