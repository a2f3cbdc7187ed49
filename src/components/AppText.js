import { Text } from 'react-native';
import { useTheme } from '../theme';

// These variants are already large; at 200% they would not fit a 320 dp screen.
const MAX_FONT_SCALES = { screenTitle: 1.5, headline: 1.3, figure: 1.4, result: 1.2, timer: 1 };

/** `variant` names a text style of the theme, and `color` one of its colors. */
export default function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  style,
  ...textProps
}) {
  const { colors, typography, direction } = useTheme();
  const themeStyle = {
    color: colors[color],
    // iOS mirrors only an explicit alignment in a right-to-left layout.
    textAlign: isCentered ? 'center' : 'left',
    writingDirection: direction,
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[typography[variant], themeStyle, style]}
      {...textProps}
    />
  );
}
