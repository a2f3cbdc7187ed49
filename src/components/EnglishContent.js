import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';
import useSettings from '../hooks/useSettings';
import i18n from '../i18n';
import { DEFAULT_LANGUAGE_TAG } from '../i18n/languages';
import { spacing, ThemeProvider } from '../theme';
import DirectionView from './DirectionView';
import FormattersProvider from './providers/FormattersProvider';

const englishI18n = i18n.cloneInstance({ lng: DEFAULT_LANGUAGE_TAG });

/** Renders its children with English text, formats, font and direction, in any app language. */
export default function EnglishContent({ children }) {
  const { settings } = useSettings();
  return (
    <I18nextProvider i18n={englishI18n}>
      <ThemeProvider themeName={settings.theme}>
        <FormattersProvider unit={settings.unit}>
          <DirectionView style={styles.content}>{children}</DirectionView>
        </FormattersProvider>
      </ThemeProvider>
    </I18nextProvider>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap },
});
