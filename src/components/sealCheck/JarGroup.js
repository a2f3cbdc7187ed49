import { StyleSheet, View } from 'react-native';
import { getRecipe } from '../../content';
import { radii, spacing, useTheme } from '../../theme';
import JarArtwork from '../artwork/JarArtwork';
import Icon from '../Icon';

const JAR_HEIGHTS = [72, 96, 72];

/** A decorative group of a recipe's jars on a tinted panel, with `icon` in its corner. */
export default function JarGroup({ recipeId, tone, icon }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.panel, { backgroundColor: colors[`${tone}Surface`] }]}>
      {JAR_HEIGHTS.map((height, index) => (
        <JarArtwork key={index} artwork={getRecipe(recipeId)?.artwork} size={height} />
      ))}
      <View style={styles.icon}>
        <Icon name={icon} size={28} color={`${tone}Text`} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    gap: spacing.tiny,
    padding: spacing.gutter,
    borderRadius: radii.control,
  },
  icon: { position: 'absolute', top: spacing.small, end: spacing.small },
});
