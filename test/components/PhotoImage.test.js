import { fireEvent, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import PhotoImage from '../../src/components/PhotoImage';
import { ServiceContext } from '../../src/hooks/contexts';
import i18n from '../../src/i18n';
import { ThemeProvider } from '../../src/theme';
import { createFakePlatform } from '../fakes/platform';

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ServiceContext value={{ platform: createFakePlatform() }}>
        <ThemeProvider>{children}</ThemeProvider>
      </ServiceContext>
    </I18nextProvider>
  );
}

async function renderMissingPhoto() {
  render(<PhotoImage photo={{ fileUri: 'missing.jpg' }} />, { wrapper: Providers });
  fireEvent(screen.getByTestId('photo-image'), 'error');
  return screen.findByText('Photo missing');
}

test('shows a placeholder when the file cannot be loaded', async () => {
  expect(await renderMissingPhoto()).toBeOnTheScreen();
});

test('shows the next photo after one that is missing', async () => {
  await renderMissingPhoto();
  screen.rerender(<PhotoImage photo={{ fileUri: 'next.jpg' }} />);
  expect(screen.getByTestId('photo-image')).toHaveProp('source', {
    uri: 'file:///documents/photos/next.jpg',
  });
});
