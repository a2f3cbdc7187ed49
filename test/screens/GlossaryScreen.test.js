import { screen } from '@testing-library/react-native';
import { renderApp, typeText } from '../support/renderApp';

const getHeadings = () => screen.getAllByRole('heading').map((heading) => heading.props.children);

beforeEach(() => renderApp({ route: ['Glossary'] }));

test('lists terms alphabetically', () => {
  expect(getHeadings().slice(1, 4)).toEqual(['Acidification', 'Altitude', 'Band']);
});

test('finds a term by a part of its name', async () => {
  await typeText('Search', 'vent');

  expect(getHeadings()).toEqual(['Glossary', 'Venting']);
});
