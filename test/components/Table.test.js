import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { Dimensions } from 'react-native';
import Table from '../../src/components/Table';
import i18n from '../../src/i18n';
import { ThemeProvider } from '../../src/theme';

const createCells = (...texts) => texts.map((text) => ({ text }));

function renderTable(fontScale) {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <Table
          headerCells={createCells('Hot pack', 'Pint', 'Quart')}
          rows={[{ cells: createCells('0–1,000 ft', '15 min', '20 min') }]}
        />
      </ThemeProvider>
    </I18nextProvider>,
  );
}

const ROW_DESCRIPTION = 'Hot pack: 0–1,000 ft Pint: 15 min Quart: 20 min';

test('gives a screen reader the column of each value', () => {
  renderTable(1);

  expect(screen.getByLabelText(ROW_DESCRIPTION)).toBeOnTheScreen();
});

test('shows each value in a cell of its own at the default font size', () => {
  renderTable(1);

  expect(screen.getByText('20 min')).toBeOnTheScreen();
});

test('shows each value after the name of its column at 200% font size', () => {
  renderTable(2);

  expect(screen.getByText(ROW_DESCRIPTION)).toBeOnTheScreen();
});
