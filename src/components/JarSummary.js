import { StyleSheet, View } from 'react-native';
import { getRecipe } from '../content';
import { spacing } from '../theme';
import AppText from './AppText';
import JarArtwork from './artwork/JarArtwork';

/** The jar of `recipeId` beside a title, a line of detail and `children`. */
export default function JarSummary({ recipeId, artworkSize, title, detail, style, children }) {
  return (
    <View style={[styles.row, style]}>
      <JarArtwork artwork={getRecipe(recipeId)?.artwork} size={artworkSize} />
      <View style={styles.text}>
        <View>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.gap },
  text: { flex: 1, gap: spacing.tiny },
});
