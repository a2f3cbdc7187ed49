import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../theme';
import Touchable from './Touchable';

/**
 * `stripeColor` names a theme color (success, info, warning, danger). With `onPress` the whole card
 * is a button. `isFlush` removes the padding, for a group of ListRows.
 */
export default function Card({ stripeColor, isFlush = false, style, children, ...props }) {
  const { colors } = useTheme();
  const Container = props.onPress ? Touchable : View;
  const colorStyle = { backgroundColor: colors.card, borderColor: colors.border };

  return (
    <Container
      style={[
        styles.card,
        !isFlush && styles.padded,
        stripeColor && styles.striped,
        colorStyle,
        style,
      ]}
      {...props}
    >
      {stripeColor && <View style={[styles.stripe, { backgroundColor: colors[stripeColor] }]} />}
      {children}
    </Container>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radii.card, borderWidth: 1, overflow: 'hidden' },
  padded: { padding: spacing.gutter, gap: spacing.gap },
  striped: { paddingStart: spacing.gutter + spacing.tiny },
  stripe: { position: 'absolute', top: 0, bottom: 0, start: 0, width: sizes.stripe },
});
