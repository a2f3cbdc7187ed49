import { act, render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';
import { AccessibilityInfo, Animated, Modal } from 'react-native';
import { getAnimatedStyle } from 'react-native-reanimated';
import ProgressBar from '../../../src/components/ProgressBar';
import ReducedMotionProvider from '../../../src/components/providers/ReducedMotionProvider';
import i18n from '../../../src/i18n';
import { ThemeProvider } from '../../../src/theme';
import { press, renderApp } from '../../support/renderApp';

const FRAME_MS = 17;

afterEach(() => jest.useRealTimers());

function Providers({ children }) {
  return (
    <I18nextProvider i18n={i18n}>
      <ThemeProvider>
        <ReducedMotionProvider>{children}</ReducedMotionProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

function setReduceMotion(isEnabled) {
  const [, listener] = AccessibilityInfo.addEventListener.mock.calls.findLast(
    ([eventName]) => eventName === 'reduceMotionChanged',
  );
  return act(async () => listener(isEnabled));
}

describe.each([true, false])(
  'after Reduce Motion changes to %p in the running app',
  (isEnabled) => {
    async function changeSetting() {
      await setReduceMotion(!isEnabled);
      await setReduceMotion(isEnabled);
    }
    const expectedMotion = isEnabled ? 'instant' : 'animated';

    test(`a screen transition is ${expectedMotion}`, async () => {
      await renderApp();
      await changeSetting();
      const animationSpies = [jest.spyOn(Animated, 'timing'), jest.spyOn(Animated, 'spring')];

      await press('Settings');

      const configs = animationSpies.flatMap((spy) => spy.mock.calls.map(([, config]) => config));
      animationSpies.forEach((spy) => spy.mockRestore());
      expect(configs.map(({ duration }) => duration === 0)).toEqual([isEnabled]);
    });

    test.each([
      ['dialog', 'Altitude', 'My canner has both'],
      ['picker', 'Calculator', 'Choose a food'],
    ])(`the opening of a %s is ${expectedMotion}`, async (_, routeName, buttonName) => {
      await renderApp({ route: [routeName] });
      await changeSetting();

      await press(buttonName);

      expect(screen.UNSAFE_getByType(Modal).props.animationType === 'none').toBe(isEnabled);
    });

    test(`a change of a progress bar is ${expectedMotion}`, async () => {
      jest.useFakeTimers();
      render(<ProgressBar progress={0} />, { wrapper: Providers });
      await changeSetting();

      screen.rerender(<ProgressBar progress={1} />);
      act(() => jest.advanceTimersByTime(FRAME_MS * 2));

      const [fill] = screen.getByRole('progressbar').findAllByType('View').slice(1);
      expect(getAnimatedStyle(fill).width === '100%').toBe(isEnabled);
    });
  },
);
