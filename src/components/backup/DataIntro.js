import { StyleSheet, View } from 'react-native';
import { getRecipe } from '../../content';
import { radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import JarArtwork from '../artwork/JarArtwork';
import Icon from '../Icon';

const JARS = [
  { recipeId: 'green-beans', size: 70 },
  { recipeId: 'peaches', size: 92 },
  { recipeId: 'strawberry-jam', size: 58 },
];

/** A shelf of jars with an `icon` badge in the color of `tone`, above a heading. */
export default function DataIntro({ icon, tone = 'success', title, message }) {
  const { colors } = useTheme();
  const badgeColors = { backgroundColor: colors[tone], borderColor: colors.background };

  return (
    <View style={styles.container}>
      <View style={[styles.artwork, { backgroundColor: colors[`${tone}Surface`] }]}>
        <View style={styles.jars}>
          {JARS.map(({ recipeId, size }) => (
            <JarArtwork key={recipeId} artwork={getRecipe(recipeId).artwork} size={size} />
          ))}
        </View>
        <View style={[styles.shelf, { backgroundColor: colors[`${tone}Text`] }]} />
        <View style={[styles.badge, badgeColors]}>
          <Icon name={icon} size={24} color="onFill" />
        </View>
      </View>
      <AppText role="heading" aria-level={2} variant="screenTitle" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small, padding: spacing.small },
  artwork: {
    alignSelf: 'center',
    marginVertical: spacing.small,
    padding: 20,
    borderRadius: radii.header,
  },
  jars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
  },
  shelf: { height: 5, borderRadius: radii.pill },
  badge: {
    position: 'absolute',
    top: -spacing.gap,
    end: -spacing.gap,
    width: 54,
    height: 54,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 4,
  },
});
