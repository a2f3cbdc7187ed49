import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../theme';
import AppText from './AppText';

export default function SectionHeading({ title }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.heading, { backgroundColor: colors.muted }]}>
      <AppText role="heading" aria-level={2} variant="bodyStrong" color="primary">
        {title}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    maxWidth: '100%',
    alignSelf: 'flex-start',
    marginTop: spacing.tiny,
    paddingHorizontal: spacing.gap,
    paddingVertical: spacing.tiny,
    borderRadius: radii.badge,
  },
});
