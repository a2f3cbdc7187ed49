import { useWindowDimensions } from 'react-native';
import { sizes, spacing } from '../theme';

/** Returns the width between a screen's gutters, in dp. */
export default function useContentWidth() {
  return Math.min(useWindowDimensions().width, sizes.maxContentWidth) - 2 * spacing.gutter;
}
