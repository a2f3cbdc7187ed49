import Ionicons from '@expo/vector-icons/Ionicons';
import { StyleSheet } from 'react-native';
import { sizes, useTheme } from '../theme';

const DIRECTIONAL_NAME = /^(chevron|arrow)-(back|forward)/;

/** A decorative Ionicons glyph. `color` names a theme color. */
export default function Icon({ name, size = sizes.icon, color = 'text' }) {
  const { colors, isRtl } = useTheme();
  const isMirrored = isRtl && DIRECTIONAL_NAME.test(name);
  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={isMirrored && styles.mirrored}
    />
  );
}

const styles = StyleSheet.create({
  mirrored: { transform: [{ scaleX: -1 }] },
});
