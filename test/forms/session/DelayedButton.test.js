import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import DelayedButton from '../../../src/forms/session/DelayedButton';
import i18n from '../../../src/i18n';
import { ThemeProvider } from '../../../src/theme';

jest.useFakeTimers();

test('is disabled for the length of a double tap, and enabled within a second', () => {
  render(
    <I18nextProvider i18n={i18n}>
      <ThemeProvider themeName="light">
        <DelayedButton label="Start" />
      </ThemeProvider>
    </I18nextProvider>,
  );
  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByRole('button')).toBeDisabled();

  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByRole('button')).toBeEnabled();
});
