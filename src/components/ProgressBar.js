import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import useReducedMotion from '../hooks/useReducedMotion';
import { radii, useTheme } from '../theme';

/** `progress` is from 0 to 1. `label` is the accessible name. */
export default function ProgressBar({ progress, label }) {
  const { colors } = useTheme();
  const isReducedMotion = useReducedMotion();
  const percent = Math.round(progress * 100);
  const width = `${percent}%`;
  const widthStyle = useAnimatedStyle(() => ({
    width: isReducedMotion ? width : withTiming(width),
  }));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colors.muted }]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, borderRadius: radii.pill, overflow: 'hidden' },
});
