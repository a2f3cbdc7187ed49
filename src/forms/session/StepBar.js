import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import { getStepIds, getStepPosition } from '../../domain/session/steps';
import useAnnouncement from '../../hooks/useAnnouncement';
import useStepLabel from '../../hooks/useStepLabel';
import { radii, spacing, useTheme } from '../../theme';

export default function StepBar({ session }) {
  const { colors } = useTheme();
  const { stepNumber } = getStepPosition(session);
  const stepLabel = useStepLabel(session);
  useAnnouncement(stepLabel);

  return (
    <View style={styles.container}>
      <View aria-hidden style={styles.segments}>
        {getStepIds(session).map((stepId, index) => {
          const backgroundColor = index < stepNumber ? colors.onHeader : colors.headerBorder;
          return <View key={stepId} style={[styles.segment, { backgroundColor }]} />;
        })}
      </View>
      <AppText variant="label" color="onHeader" maxFontSizeMultiplier={1.5}>
        {stepLabel}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
  segments: { flexDirection: 'row', gap: spacing.tiny },
  segment: { flex: 1, height: 6, borderRadius: radii.pill },
});
