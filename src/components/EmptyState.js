import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';
import JarArtwork from './artwork/JarArtwork';

/** `children` are the buttons that say what to do next. `artwork` fills the jar. */
export default function EmptyState({ title, message, artwork, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.circle, { backgroundColor: colors.successSurface }]}>
        <JarArtwork artwork={artwork} isEmpty={!artwork} size={92} />
      </View>
      <AppText role="heading" aria-level={2} variant="screenTitle" isCentered>
        {title}
      </AppText>
      {message && (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: spacing.gap,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.large,
  },
  circle: {
    width: 140,
    height: 140,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});
