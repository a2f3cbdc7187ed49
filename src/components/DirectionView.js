import { View } from 'react-native';
import { useTheme } from '../theme';

/** Applies the language's layout direction. A Modal does not inherit it, so each needs its own. */
export default function DirectionView({ style, ...viewProps }) {
  const { direction } = useTheme();
  return <View dir={direction} style={[{ direction }, style]} {...viewProps} />;
}
