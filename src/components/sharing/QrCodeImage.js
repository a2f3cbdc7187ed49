import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import useContentWidth from '../../hooks/useContentWidth';
import { radii, useTheme } from '../../theme';

const MAX_SIZE = 420;
const BORDER_WIDTH = 1;
// Scanners need a margin of 4 modules, and the smallest batch is about 70 modules wide.
const QUIET_ZONE_RATIO = 0.06;

/** Black on white in both themes, and as large as the screen allows. */
export default function QrCodeImage({ text, label }) {
  const { colors } = useTheme();
  const size = Math.min(useContentWidth(), MAX_SIZE) - 2 * BORDER_WIDTH;
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { borderColor: colors.border }]}
    >
      <QRCode
        value={text}
        size={size}
        quietZone={size * QUIET_ZONE_RATIO}
        color={colors.ink}
        backgroundColor={colors.paper}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: BORDER_WIDTH,
    borderRadius: radii.card,
  },
});
