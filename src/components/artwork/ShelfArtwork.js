import { StyleSheet, View } from 'react-native';
import { getRecipe } from '../../content';
import { radii, spacing, useTheme } from '../../theme';
import JarArtwork from './JarArtwork';

/** A decorative shelf for a header. `jars` is `[{ recipeId, size }]`. */
export default function ShelfArtwork({ jars }) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.shelf}>
      <View style={styles.jars}>
        {jars.map(({ recipeId, size }) => (
          <JarArtwork key={recipeId} artwork={getRecipe(recipeId).artwork} size={size} />
        ))}
      </View>
      <View style={[styles.board, { backgroundColor: colors.headerBorder }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { width: '100%', maxWidth: 380, alignSelf: 'center', marginVertical: spacing.small },
  jars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-evenly' },
  board: { height: 7, borderRadius: radii.pill },
});
