import { LinearGradient } from 'expo-linear-gradient';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { getRecipe } from '../../content';
import { getStepId } from '../../domain/session/steps';
import useAnnouncement from '../../hooks/useAnnouncement';
import useStepLabel from '../../hooks/useStepLabel';
import { columnStyle, contentStyle, radii, spacing, useTheme } from '../../theme';
import AppText from '../AppText';
import JarArtwork from '../artwork/JarArtwork';
import Button from '../Button';
import TopOverlay from '../TopOverlay';

export default function AlarmOverlay({ session, onStop }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const stepLabel = useStepLabel(session);
  const recipe = getRecipe(session.recipeId);
  // After venting, "Time complete" could be read as the end of processing.
  const title = t(`notifications.${getStepId(session)}.title`);
  const ringStyle = [
    styles.ring,
    { backgroundColor: colors.headerSurface, borderColor: colors.headerBorder },
  ];
  useAnnouncement(title);

  // An open keyboard would stay above the overlay and cover its button.
  useEffect(() => {
    Keyboard.dismiss();
  }, []);

  return (
    <TopOverlay label={title} onClose={onStop}>
      <View style={[styles.fill, { backgroundColor: colors.card, paddingBottom: insets.bottom }]}>
        <LinearGradient
          colors={colors.headerGradient}
          style={[styles.panel, { paddingTop: insets.top }]}
        >
          <ScrollView contentContainerStyle={styles.content}>
            <View style={ringStyle}>
              <View style={[ringStyle, styles.innerRing]}>
                <JarArtwork artwork={recipe.artwork} size={104} />
              </View>
            </View>
            <AppText role="heading" variant="figure" color="onHeader" isCentered>
              {title}
            </AppText>
            <View>
              <AppText variant="screenTitle" color="onHeader" isCentered>
                {t(recipe.name)}
              </AppText>
              <AppText variant="bodyMedium" color="onHeader" isCentered>
                {stepLabel}
              </AppText>
            </View>
          </ScrollView>
        </LinearGradient>
        <View style={styles.actions}>
          <Button
            icon="alarm-outline"
            label={t('alarm.stop')}
            style={styles.stop}
            onPress={onStop}
          />
        </View>
      </View>
    </TopOverlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: { flex: 1, borderBottomStartRadius: radii.header, borderBottomEndRadius: radii.header },
  content: { ...contentStyle, alignItems: 'center', justifyContent: 'center', gap: spacing.large },
  ring: { padding: spacing.large, borderRadius: radii.pill, borderWidth: 1 },
  innerRing: { width: 168, height: 168, alignItems: 'center', justifyContent: 'center' },
  actions: { ...columnStyle, padding: spacing.gutter },
  stop: { minHeight: 72 },
});
