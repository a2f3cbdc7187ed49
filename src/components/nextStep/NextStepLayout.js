import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { getRecipe } from '../../content';
import { spacing } from '../../theme';
import AppText from '../AppText';
import JarArtwork from '../artwork/JarArtwork';
import Button from '../Button';
import Card from '../Card';

const MIN_TEXT_WIDTH = 120;

/** `figure` sits beside the text, or below it when the row is too narrow. */
export default function NextStepLayout({
  stripeColor,
  recipeId,
  title,
  detail,
  badge,
  figure,
  actionLabel,
  route,
  children,
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { fontScale } = useWindowDimensions();

  return (
    <Card stripeColor={stripeColor}>
      <AppText role="heading" aria-level={2} variant="detailStrong" color="primary">
        {t('nextStep.title')}
      </AppText>
      <View style={styles.row}>
        <JarArtwork artwork={getRecipe(recipeId)?.artwork} size={68} />
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * fontScale }]}>
          <AppText variant="cardTitle">{title}</AppText>
          <AppText variant="detail" color="secondaryText">
            {detail}
          </AppText>
          {badge && <View style={styles.badge}>{badge}</View>}
        </View>
        {figure}
      </View>
      {children}
      <Button label={actionLabel} onPress={() => navigation.navigate(route.name, route.params)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: spacing.gap,
    marginTop: -spacing.tiny,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  badge: { marginTop: spacing.tiny },
});
