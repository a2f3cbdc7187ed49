import { createContext, useContext, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { getLanguage } from '../i18n/languages';
import { darkColors, lightColors } from './colors';
import { createTypography } from './typography';

const ThemeContext = createContext(null);

export function ThemeProvider({ themeName = 'system', children }) {
  const systemColorScheme = useColorScheme();
  const { i18n } = useTranslation();
  const { isRtl = false, usesSystemFont = false } = getLanguage(i18n.language);
  const isDark = (themeName === 'system' ? systemColorScheme : themeName) === 'dark';

  const theme = useMemo(
    () => ({
      colors: isDark ? darkColors : lightColors,
      typography: createTypography(usesSystemFont),
      direction: isRtl ? 'rtl' : 'ltr',
      isDark,
      isRtl,
    }),
    [isDark, isRtl, usesSystemFont],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme() {
  return useContext(ThemeContext);
}
