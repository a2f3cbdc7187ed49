import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../theme';
import Icon from './Icon';

/** An icon on a tinted square. `tone` is success, info, warning or danger. */
export default function IconTile({ icon, tone = 'success', size = 40 }) {
  const { colors } = useTheme();
  const backgroundColor = colors[`${tone}Surface`];
  return (
    <View style={[styles.tile, { width: size, height: size, backgroundColor }]}>
      <Icon name={icon} size={size * 0.55} color={`${tone}Text`} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
});
